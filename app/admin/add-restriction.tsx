import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import RestrictedPersonPanel from '../../components/custody/RestrictedPersonPanel';
import RestrictionPreview from '../../components/custody/RestrictionPreview';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import FormMultiSelectField from '../../components/ui/FormMultiSelectField';
import FormTextField from '../../components/ui/FormTextField';
import Panel from '../../components/ui/Panel';
import { custodyTargetSchema, newRestrictionSchema } from '../../contract/custody';
import type { StudentRecord } from '../../contract/students';
import { formatNames } from '../../contract/text';
import { useApiForm } from '../../hooks/use-api-form';
import { useStudentRecord } from '../../hooks/use-school-records';
import { closeScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { addRestriction } from '../../src/services/custodyApi';
import { toStudentChoice } from '../../src/utils/recordLabels';

const TITLE = 'Custody restriction';

function RestrictionForm({ student }: { student: StudentRecord }): ReactNode {
    const form = useApiForm({
        schema: newRestrictionSchema,
        defaultValues: {
            studentIds: [student.id],
            guardianId: null,
            personName: '',
            kind: 'barred',
            note: '',
        },
        save: addRestriction,
        onSaved: closeScreen,
    });
    const { control } = form;
    const { data: target } = custodyTargetSchema.safeParse(useWatch({ control }));

    return (
        <FormScreen
            title={TITLE}
            overline={student.name}
            form={form}
            submitLabel="Save restriction"
        >
            <RestrictedPersonPanel form={form} guardians={student.guardians} />
            {target && <RestrictionPreview target={target} />}
            <Panel>
                {student.siblings.length > 0 && (
                    <FormMultiSelectField
                        control={control}
                        name="studentIds"
                        label="Applies to"
                        hint={`Check whether it also applies to ${formatNames(student.siblings)}.`}
                        choices={[student, ...student.siblings].map(toStudentChoice)}
                    />
                )}
                <FormTextField
                    control={control}
                    name="note"
                    label="Note for staff"
                    hint="Optional. Staff see it at the gate. Guardians never see it."
                    multiline
                />
            </Panel>
        </FormScreen>
    );
}

export default function AddRestrictionScreen({ route }: ScreenProps<'AddRestriction'>): ReactNode {
    const query = useStudentRecord(route.params.studentId);
    return (
        <QueryScreen title={TITLE} query={query} subject="the student">
            {(student) => <RestrictionForm student={student} />}
        </QueryScreen>
    );
}
