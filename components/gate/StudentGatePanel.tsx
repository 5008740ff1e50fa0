import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { useGateStudent } from '../../hooks/use-gate-student';
import { useIdentity } from '../../hooks/use-identity';
import { liftPinLock } from '../../src/services/verificationApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import EmergencyLink from '../emergency/EmergencyLink';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

type Props = { studentId: string };

/** A student's emergency pickup and PIN lock today. Draws nothing when there is neither. */
export default function StudentGatePanel({ studentId }: Props): ReactNode {
    const isAdmin = useIdentity().user.role === 'admin';
    const { formatTime } = useFormatters();
    const student = useGateStudent(studentId);
    const lift = useApiMutation(liftPinLock);

    async function confirmLift(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Lift the PIN lock?',
            message: 'Do this once you know who gave the wrong PINs.',
            confirmLabel: 'Lift the lock',
        });
        if (isConfirmed) lift.run({ studentId });
    }

    return (
        <>
            {student?.emergencyId ? <EmergencyLink emergencyId={student.emergencyId} /> : null}
            {student?.pinLockedAt ? (
                <Callout
                    tone="warning"
                    icon="lock-alert"
                    title={`PIN locked since ${formatTime(student.pinLockedAt)}`}
                    message="Five wrong PINs were given. A QR still works, and the office can lift the lock."
                >
                    {isAdmin && (
                        <AppButton
                            label="Lift PIN lock"
                            icon="lock-open"
                            variant="outline"
                            isBusy={lift.isPending}
                            onPress={confirmLift}
                        />
                    )}
                </Callout>
            ) : null}
        </>
    );
}
