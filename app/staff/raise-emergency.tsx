import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import EmergencyFormFields from '../../components/emergency/EmergencyFormFields';
import EmergencyLink from '../../components/emergency/EmergencyLink';
import EmergencyOfflineCallout from '../../components/emergency/EmergencyOfflineCallout';
import FormScreen from '../../components/layout/FormScreen';
import StudentChooser from '../../components/roster/StudentChooser';
import Panel from '../../components/ui/Panel';
import PickerField from '../../components/ui/PickerField';
import { emergencyFormSchema } from '../../contract/emergencies';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { useApiForm } from '../../hooks/use-api-form';
import { useGateStudent } from '../../hooks/use-gate-student';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useRosterRow } from '../../hooks/use-roster';
import { replaceScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { raiseEmergency } from '../../src/services/emergenciesApi';

/** A child who was marked absent may be at school after all. */
const STATUSES_BEFORE_RELEASE = [...OPEN_STATUSES, 'cancelled'] as const;

export default function RaiseEmergencyScreen({ route }: ScreenProps<'RaiseEmergency'>): ReactNode {
    const [emergencyId] = useState(() => randomUUID());
    const form = useApiForm({
        schema: emergencyFormSchema,
        defaultValues: {
            studentId: route.params?.studentId ?? '',
            reason: '',
            fetcherName: '',
            fetcherRelation: '',
            excludedGuardianIds: [],
        },
        save: (values) => raiseEmergency({ ...values, emergencyId }),
        onSaved: () => replaceScreen('Emergency', { emergencyId }),
    });
    const { field, fieldState } = useController({ control: form.control, name: 'studentId' });
    const student = useGateStudent(field.value);
    const row = useRosterRow(field.value);
    const isOffline = useIsOffline();
    const studentName = (row ?? student)?.studentName;
    // A link can set `studentId` before the roster loads, and staff must see which child it is.
    const isNamePending = field.value !== '' && studentName === undefined;

    function chooseStudent({ studentId }: { studentId: string }): void {
        field.onChange(studentId);
        form.setValue('excludedGuardianIds', []);
    }

    return (
        <FormScreen
            title="Emergency pickup"
            form={form}
            submitLabel="Raise and alert guardians"
            isSubmitDisabled={isNamePending}
        >
            {isOffline && <EmergencyOfflineCallout title="Connect to alert the guardians" />}
            {student?.emergencyId ? <EmergencyLink emergencyId={student.emergencyId} /> : null}
            <Panel>
                <PickerField
                    label="Child"
                    valueText={isNamePending ? 'Name not loaded yet' : (studentName ?? 'Choose')}
                    error={fieldState.error && 'Choose a child.'}
                    renderDialog={(close) => (
                        <StudentChooser
                            title="Which child?"
                            statuses={STATUSES_BEFORE_RELEASE}
                            onChoose={chooseStudent}
                            onClose={close}
                        />
                    )}
                />
                <EmergencyFormFields control={form.control} guardians={student?.guardians ?? []} />
            </Panel>
        </FormScreen>
    );
}
