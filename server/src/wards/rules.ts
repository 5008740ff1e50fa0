import { ApiError } from '../../../contract/errors';
import type { PickupEvent } from '../../../contract/pickups';
import { requireGuardianAccess } from '../access/guardians';
import type { Context } from '../context';
import { movePickups } from '../pickups/move';
import { listPickupEvents } from '../pickups/queries';
import { assertMayCollect } from '../plans/authority';
import type { Actor } from '../session/authenticate';
import { listStudentPickups } from './queries';

/** The actor is hidden too, since whoever confirms an arrival is usually the one who collected. */
const VIEW_ONLY_REDACTIONS = { detail: null, actorId: null, actorName: null };

export async function listWardEvents(
    context: Context,
    actor: Actor,
    studentId: string,
): Promise<PickupEvent[]> {
    const { mayCollect } = await requireGuardianAccess(context, actor.userId, studentId);
    const [pickup] = await listStudentPickups(context, [studentId], actor.today);
    if (!pickup) return [];
    const events = await listPickupEvents(context, [pickup.id]);
    const redactions = mayCollect ? {} : VIEW_ONLY_REDACTIONS;
    return events.map((event) => ({ ...event, ...redactions, reason: null }));
}

export async function confirmArrival(
    context: Context,
    actor: Actor,
    studentId: string,
): Promise<void> {
    assertMayCollect(await requireGuardianAccess(context, actor.userId, studentId));
    const [pickup] = await listStudentPickups(context, [studentId], actor.today);
    if (pickup?.status === 'arrived_home') return;
    const moved = await movePickups(context, {
        move: 'confirm_arrival',
        schoolId: actor.schoolId,
        date: actor.today,
        pickupIds: pickup ? [pickup.id] : [],
        actorId: actor.userId,
    });
    if (moved.length === 0) {
        throw new ApiError(
            'conflict',
            'An arrival can be confirmed only after a release at the gate.',
        );
    }
}
