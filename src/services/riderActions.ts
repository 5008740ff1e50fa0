import type { Rider } from '../../contract/runs';
import { enqueueAction } from './offlineQueue';

export function enqueueRiderAction(
    kind: 'board' | 'drop' | 'unmet',
    runId: string,
    { pickupId, name }: Rider,
): void {
    void enqueueAction({ kind, runId, targets: [{ pickupId, studentName: name }] });
}
