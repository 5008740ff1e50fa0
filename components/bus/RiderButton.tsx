import { useEffect, useState, type ReactNode } from 'react';
import { isAboard, type Rider } from '../../contract/runs';
import { enqueueRiderAction } from '../../src/services/riderActions';
import UndoButton from '../pickup/UndoButton';
import AppButton from '../ui/AppButton';

/** Drop appears where Board was, so a double tap would otherwise report the child as home. */
const DOUBLE_TAP_GUARD_MS = 1500;

type Props = { runId: string; rider: Rider };

export default function RiderButton({ runId, rider }: Props): ReactNode {
    const [isDropBlocked, setIsDropBlocked] = useState(false);

    useEffect(() => {
        if (!isDropBlocked) return;
        const timer = setTimeout(() => setIsDropBlocked(false), DOUBLE_TAP_GUARD_MS);
        return () => clearTimeout(timer);
    }, [isDropBlocked]);

    function boardRider(): void {
        setIsDropBlocked(true);
        enqueueRiderAction('board', runId, rider);
    }

    if (rider.state === 'expected') {
        return (
            <AppButton
                label="Board"
                accessibilityLabel={`Board ${rider.name}`}
                size="gate"
                onPress={boardRider}
            />
        );
    }
    if (isAboard(rider)) {
        return (
            <AppButton
                label="Drop"
                accessibilityLabel={`Drop ${rider.name}`}
                size="gate"
                variant="success"
                isDisabled={isDropBlocked}
                onPress={() => enqueueRiderAction('drop', runId, rider)}
            />
        );
    }
    return <UndoButton pickupId={rider.pickupId} studentName={rider.name} isCompact />;
}
