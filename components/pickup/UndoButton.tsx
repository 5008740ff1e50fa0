import { useState, type ReactNode } from 'react';
import type { Correction } from '../../contract/corrections';
import type { CancelOutcome, PickupMove } from '../../contract/pickup-status';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { useWaitingKind } from '../../hooks/use-offline-queue';
import { useServerTime } from '../../hooks/use-server-time';
import { listCorrections, undoMove } from '../../src/services/attendanceApi';
import AppButton from '../ui/AppButton';
import ReasonDialog from '../ui/ReasonDialog';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

const STEP_NAMES: Partial<Record<PickupMove | CancelOutcome, string>> = {
    clock_in: 'clock-in',
    release: 'release',
    emergency_release: 'release',
    restricted_release: 'release',
    confirm_arrival: 'arrival',
    board: 'boarding',
    drop: 'drop-off',
    absent: 'absence',
    walked_home: 'sign-out',
    other: 'cancellation',
};

type Props = {
    pickupId: string;
    studentName: string;
    /** Sizes the button for a list row. */
    isCompact?: boolean;
};

function formatUndoLabel({ move, outcome }: Correction): string {
    return `Undo ${STEP_NAMES[outcome ?? move] ?? 'last step'}`;
}

/** Steps back the pickup's last move. Draws nothing unless the user may do so. */
export default function UndoButton({ pickupId, studentName, isCompact }: Props): ReactNode {
    // A driver has a button on every rider's row, and without `pickupId` they share one query.
    const input = useIdentity().user.role === 'driver' ? {} : { pickupId };
    const { data: corrections } = useApiQuery(listCorrections, input, {
        topics: ['pickup_status', 'runs'],
    });
    const now = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
    const waitingKind = useWaitingKind(pickupId);
    // Copied on opening, so that a later move cannot change what the open dialog undoes.
    const [chosen, setChosen] = useState<(Correction & { studentName: string }) | null>(null);

    const correction = corrections?.find((candidate) => candidate.pickupId === pickupId);
    const isExpired = !!correction?.expiresAt && Date.parse(correction.expiresAt) <= now;
    return (
        <>
            {correction && !isExpired && !waitingKind && (
                <AppButton
                    label={isCompact ? 'Undo' : formatUndoLabel(correction)}
                    accessibilityLabel={`${formatUndoLabel(correction)} for ${studentName}`}
                    icon={isCompact ? undefined : 'undo'}
                    variant="outline"
                    size={isCompact ? 'compact' : 'regular'}
                    onPress={() => setChosen({ ...correction, studentName })}
                />
            )}
            {chosen && (
                <ReasonDialog
                    title={`${formatUndoLabel(chosen)} for ${chosen.studentName}?`}
                    message="The correction goes on the record, and the guardians are told."
                    suggestions={['Tapped by mistake', 'Wrong child']}
                    submitLabel="Undo"
                    save={(reason) =>
                        undoMove({ pickupId: chosen.pickupId, eventId: chosen.eventId, reason })
                    }
                    onClose={() => setChosen(null)}
                />
            )}
        </>
    );
}
