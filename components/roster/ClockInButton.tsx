import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { useWaitingKind } from '../../hooks/use-offline-queue';
import { announceMessage } from '../../src/device/screen-reader';
import { enqueueClockIn } from '../../src/services/clockIn';
import AppButton from '../ui/AppButton';

type Props = { row: RosterRow; size?: 'compact' | 'regular' };

/** Draws nothing once the child is clocked in, on the server or in the offline queue. */
export default function ClockInButton({ row, size = 'compact' }: Props): ReactNode {
    const waitingKind = useWaitingKind(row.id);

    function clockInStudent(): void {
        void enqueueClockIn([row]);
        announceMessage(`${row.studentName} is clocked in`);
    }

    if (row.status !== 'scheduled' || waitingKind) return null;
    return (
        <AppButton
            label="Clock in"
            accessibilityLabel={`Clock in ${row.studentName}`}
            size={size}
            onPress={clockInStudent}
        />
    );
}
