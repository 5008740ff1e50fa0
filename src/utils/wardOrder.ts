import type { PickupStatus } from '../../contract/pickup-status';
import type { Ward } from '../../contract/wards';

const LAST_RANK = 3;

/** Statuses share ranks, so that cards change order as seldom as possible. */
const RANK_BY_STATUS: Record<PickupStatus, number> = {
    on_bus: 0,
    awaiting: 1,
    verified: 1,
    released: 1,
    scheduled: 2,
    clocked_in: 2,
    arrived_home: LAST_RANK,
    cancelled: LAST_RANK,
};

function getRank({ pickup }: Ward): number {
    return pickup ? RANK_BY_STATUS[pickup.status] : LAST_RANK;
}

/** Wards on their way home come first, then those in class, then those whose day is over. */
export function sortWardsByUrgency(wards: readonly Ward[]): Ward[] {
    return [...wards].sort((first, second) => getRank(first) - getRank(second));
}
