import type { CancelOutcome, PickupStatus } from '../../../contract/pickup-status';
import type { NamedPickup } from '../pickups/queries';

const PREDICATE_BY_STATE: Record<PickupStatus | CancelOutcome, string> = {
    scheduled: 'is not clocked in',
    clocked_in: 'is already clocked in',
    awaiting: 'is already awaiting pickup',
    verified: 'is being collected at the gate',
    released: 'was already released',
    on_bus: 'is already on the bus',
    arrived_home: 'has already arrived home',
    cancelled: 'has had their pickup cancelled',
    absent: 'is marked absent',
    walked_home: 'was already signed out to walk home',
    other: 'has had their pickup cancelled',
};

/** Tells staff why the state of `pickup` refuses their action. */
export function describeConflict(pickup: NamedPickup, today: string): string {
    if (pickup.date !== today) return `This pickup of ${pickup.studentName} was for another day.`;
    return `${pickup.studentName} ${PREDICATE_BY_STATE[pickup.outcome ?? pickup.status]}.`;
}
