import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { classFormSchema, type SchoolClass } from '../../contract/classes';
import { useApiForm } from '../../hooks/use-api-form';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useStaff } from '../../hooks/use-school-records';
import { deleteClass, saveClass } from '../../src/services/classesApi';
import { toStaffChoice } from '../../src/utils/recordLabels';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import FormMultiSelectField from '../ui/FormMultiSelectField';
import FormDialog from '../ui/FormDialog';
import FormTextField from '../ui/FormTextField';
import TimeField from '../ui/TimeField';

type Props = {
    /** Left out for a new class. */
    schoolClass?: SchoolClass;
    onSaved?: (classId: string) => void;
    onClose: () => void;
};

export default function ClassDialog({ schoolClass, onSaved, onClose }: Props): ReactNode {
    const { school } = useIdentity();
    const { formatTimeOfDay } = useFormatters();
    const { data: staff = [] } = useStaff();
    const [classId] = useState(() => schoolClass?.id ?? randomUUID());
    const form = useApiForm({
        schema: classFormSchema,
        defaultValues: {
            classId,
            label: schoolClass?.label ?? '',
            teacherIds: schoolClass?.teachers.map(({ id }) => id) ?? [],
            dismissalTime: schoolClass?.dismissalTime ?? null,
        },
        save: saveClass,
        onSaved: () => {
            onSaved?.(classId);
            onClose();
        },
    });

    return (
        <FormDialog
            title={schoolClass ? 'Edit class' : 'New class'}
            form={form}
            submitLabel="Save class"
            onClose={onClose}
        >
            <FormTextField
                control={form.control}
                name="label"
                label="Class name"
                autoFocus={!schoolClass}
            />
            <FormMultiSelectField
                control={form.control}
                name="teacherIds"
                label="Teachers"
                hint="Guardians' messages and calls reach them, or the office if there are none."
                choices={staff.map(toStaffChoice)}
            />
            <Controller
                control={form.control}
                name="dismissalTime"
                render={({ field, fieldState }) => (
                    <TimeField
                        label="Own dismissal time"
                        hint={`Leave empty for the school’s time, ${formatTimeOfDay(school.dismissalTime)}.`}
                        value={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                    />
                )}
            />
            {schoolClass && (
                <ConfirmedActionButton
                    label="Delete class"
                    icon="delete"
                    size="compact"
                    confirmation={{
                        title: `Delete ${schoolClass.label}?`,
                        message:
                            'Its students stay enrolled with no class, and are dismissed at the school’s time.',
                        confirmLabel: 'Delete',
                        isDestructive: true,
                    }}
                    action={() => deleteClass({ classId })}
                    onSuccess={onClose}
                />
            )}
        </FormDialog>
    );
}
