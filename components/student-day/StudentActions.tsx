import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openScreen } from '../../src/navigation/navigate';
import { signOutWalker } from '../../src/services/attendanceApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import UndoButton from '../pickup/UndoButton';
import ClockInButton from '../roster/ClockInButton';
import AppButton from '../ui/AppButton';
import OutcomeDialog from './OutcomeDialog';

type Props = { row: RosterRow };

/** The next steps of the child's day, and the way back from the last one. */
export default function StudentActions({ row }: Props): ReactNode {
    const { id: pickupId, studentId, studentName, status } = row;
    const [isReinstating, setIsReinstating] = useState(false);
    const signOut = useApiMutation(signOutWalker);
    const isWalkerReady = row.mode === 'walk' && status === 'awaiting';

    async function confirmSignOut(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Let ${studentName} walk home?`,
            message:
                'A guardian has given consent. The guardians are told that the child has left.',
            confirmLabel: 'Sign out',
        });
        if (isConfirmed) signOut.run({ pickupId, actionId: randomUUID() });
    }

    return (
        <>
            <ClockInButton row={row} size="regular" />
            {isWalkerReady && (
                <AppButton
                    label="Sign out to walk home"
                    icon="walk"
                    isBusy={signOut.isPending}
                    onPress={confirmSignOut}
                />
            )}
            {OPEN_STATUSES.includes(status) && (
                <AppButton
                    label="Verify a fetcher"
                    icon="qrcode-scan"
                    variant={status === 'scheduled' || isWalkerReady ? 'outline' : 'solid'}
                    onPress={() => openScreen('StudentVerify', { studentId })}
                />
            )}
            {status === 'cancelled' && (
                <AppButton
                    label="Found at school"
                    icon="account-check"
                    onPress={() => setIsReinstating(true)}
                />
            )}
            <UndoButton pickupId={pickupId} studentName={studentName} />
            {isReinstating && (
                <OutcomeDialog kind="found" row={row} onClose={() => setIsReinstating(false)} />
            )}
        </>
    );
}
