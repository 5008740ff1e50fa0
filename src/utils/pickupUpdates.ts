import type { Pickup } from '../../contract/pickups';
import type { PickupUpdate } from '../../contract/realtime';

type LivePickup = Pick<Pickup, 'id' | 'status' | 'outcome' | 'updatedAt'>;

/** Returns `pickup` itself when `update` is about another pickup or is not newer. */
export function applyPickupUpdate<Target extends LivePickup>(
    pickup: Target,
    update: PickupUpdate,
): Target {
    const { pickupId, status, outcome, updatedAt } = update;
    // The roster applies every known update again for each event, so most end here, unparsed.
    if (pickup.id !== pickupId || updatedAt === pickup.updatedAt) return pickup;
    const isNewer = Date.parse(updatedAt) > Date.parse(pickup.updatedAt);
    return isNewer ? { ...pickup, status, outcome, updatedAt } : pickup;
}
