import { classroomEndpoints } from '../../../contract/classroom';
import { ApiError } from '../../../contract/errors';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { listPickups, type NamedPickup } from '../pickups/queries';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { findClass, listBoardEntries, saveSeenPlanChange, saveSentTo } from './classroom-queries';

async function requirePickup(
    context: Context,
    actor: Actor,
    pickupId: string,
): Promise<NamedPickup> {
    const filter = sql`id = ${pickupId} AND school_id = ${actor.schoolId}`;
    const [schoolPickup] = await listPickups(context, filter);
    const pickup = requireFound(schoolPickup, 'pickup');
    assertUnrestricted(actor, [pickup.studentId]);
    return pickup;
}

export const classroomRoutes = [
    defineRoute(classroomEndpoints.getClassroomBoard, async ({ context, actor, input }) => {
        const { id, clubsStartAt } = requireFound(
            await findClass(context, actor, input.classLabel),
            'class',
        );
        return { clubsStartAt, entries: await listBoardEntries(context, id, actor.today) };
    }),

    defineRoute(classroomEndpoints.markSent, async ({ context, actor, input }) => {
        const { id, studentId } = await requirePickup(context, actor, input.pickupId);
        await saveSentTo(context, id, input.sentTo);
        context.realtime.invalidate([rooms.forStaff(actor.schoolId)], ['car_line'], [studentId]);
    }),

    defineRoute(classroomEndpoints.markPlanSeen, async ({ context, actor, input }) => {
        const { id, studentId, planChangedAt } = await requirePickup(
            context,
            actor,
            input.pickupId,
        );
        if (!planChangedAt || Date.parse(planChangedAt) !== Date.parse(input.planChangedAt)) {
            throw new ApiError('conflict', 'The plan has changed again. Check the new one.');
        }
        await saveSeenPlanChange(context, id, planChangedAt);
        context.realtime.invalidate([rooms.forStaff(actor.schoolId)], ['car_line'], [studentId]);
    }),
];
