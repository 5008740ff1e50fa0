import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { DefaultMode, StudentForm, StudentRecord } from '../../contract/students';
import type { ApiForm } from '../../hooks/use-api-form';
import { useClasses, useTeams } from '../../hooks/use-school-records';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { toClassChoice } from '../../src/utils/recordLabels';
import ClassDialog from '../classes/ClassDialog';
import FormSelectField from '../ui/FormSelectField';
import PhotoField from '../photo/PhotoField';
import AppButton from '../ui/AppButton';
import type { Choice } from '../ui/ChoiceList';
import FormTextField from '../ui/FormTextField';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

type Props = { form: ApiForm<StudentForm>; savedStudent?: StudentRecord };

function toModeChoice(mode: DefaultMode): Choice {
    const { label, icon } = MODE_APPEARANCES[mode];
    return { value: mode, title: label, icon };
}

export default function StudentFields({ form, savedStudent }: Props): ReactNode {
    const { control } = form;
    const { data: classes = [] } = useClasses();
    const { data: teams = [] } = useTeams();
    const [isAddingClass, setIsAddingClass] = useState(false);
    const name = useWatch({ control, name: 'name' });
    const routeName = savedStudent?.routeName;
    const modes: DefaultMode[] = routeName ? ['guardian', 'bus', 'cab'] : ['guardian', 'cab'];

    return (
        <>
            <Panel>
                <FormTextField
                    control={control}
                    name="name"
                    label="Full name"
                    autoCapitalize="words"
                    autoCorrect={false}
                    autoFocus={!savedStudent}
                />
                <FormSelectField
                    control={control}
                    name="classId"
                    label="Class"
                    noneTitle="No class"
                    choices={classes.map(toClassChoice)}
                />
                <WrapRow>
                    <AppButton
                        label="New class"
                        icon="plus"
                        variant="text"
                        size="compact"
                        onPress={() => setIsAddingClass(true)}
                    />
                </WrapRow>
                <FormTextField
                    control={control}
                    name="platformStudentId"
                    label="Student ID"
                    hint="Optional. Roster imports and photo uploads find the student by it."
                    autoCapitalize="none"
                    autoCorrect={false}
                    isNullable
                />
                <Controller
                    control={control}
                    name="photoId"
                    render={({ field }) => (
                        <PhotoField
                            name={name}
                            savedPhotoUrl={savedStudent?.photoUrl}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </Panel>
            <Panel title="Dismissal">
                <FormSelectField
                    control={control}
                    name="defaultMode"
                    label="Usual way home"
                    hint={
                        routeName
                            ? `Has a seat on ${routeName}.`
                            : 'For the bus, assign a stop under Routes.'
                    }
                    choices={modes.map(toModeChoice)}
                />
                <FormSelectField
                    control={control}
                    name="teamId"
                    label="Pickup team"
                    noneTitle="Same as the class"
                    choices={teams.map((team) => ({
                        value: team.id,
                        title: team.name,
                        subtitle: team.gate,
                    }))}
                />
            </Panel>
            {isAddingClass && (
                <ClassDialog
                    onSaved={(classId) => form.setValue('classId', classId, { shouldDirty: true })}
                    onClose={() => setIsAddingClass(false)}
                />
            )}
        </>
    );
}
