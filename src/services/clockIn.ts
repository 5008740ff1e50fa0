import type { RosterRow } from '../../contract/attendance';
import { enqueueAction } from './offlineQueue';

export function enqueueClockIn(rows: RosterRow[]): Promise<void> {
    const targets = rows.map(({ id, studentName }) => ({ pickupId: id, studentName }));
    return enqueueAction({ kind: 'clock_in', targets });
}
