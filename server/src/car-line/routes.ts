import { carLineEndpoints } from '../../../contract/car-line';
import { ApiError } from '../../../contract/errors';
import { listGuardianAccess } from '../access/guardians';
import { requireSchoolRecords } from '../access/school-records';
import type { Context } from '../context';
import { sql } from '../database/database';
import { defineRoute } from '../http/route';
import { identifyScannedPass } from '../verification/identify';
import { findLinePosition, listCallablePickups, listEntries, listGates } from './queries';
import { joinCarLine, removeEntries } from './rules';

async function requireWards(
    context: Context,
    guardianId: string,
    studentIds: string[],
): Promise<void> {
    const links = await listGuardianAccess(context, studentIds);
    const wardCount = links.filter((link) => link.guardianId === guardianId).length;
    if (wardCount < new Set(studentIds).size)
        throw new ApiError('not_found', 'This student was not found.');
}

export const carLineRoutes = [
    defineRoute(carLineEndpoints.getOwnLineStatus, async ({ context, actor }) => ({
        gates: await listGates(context, actor),
        children: await listCallablePickups(context, actor, actor.userId),
        entry: await findLinePosition(context, actor.userId, actor.today),
    })),

    defineRoute(carLineEndpoints.joinCarLine, async ({ context, actor, input }) => {
        await requireWards(context, actor.userId, input.studentIds ?? []);
        const includesDefaults = input.studentIds === undefined;
        return joinCarLine(context, actor, { ...input, holderId: actor.userId, includesDefaults });
    }),

    defineRoute(carLineEndpoints.leaveCarLine, async ({ context, actor }) => {
        await removeEntries(context, sql`holder_id = ${actor.userId}`);
    }),

    defineRoute(carLineEndpoints.getCarLine, async ({ context, actor }) => ({
        gates: await listGates(context, actor),
        entries: await listEntries(context, actor),
    })),

    defineRoute(carLineEndpoints.addToCarLine, async ({ context, actor, input }) => {
        const studentIds = [input.studentId];
        await requireSchoolRecords(context, actor.schoolId, 'students', studentIds);
        return joinCarLine(context, actor, { ...input, studentIds, includesDefaults: true });
    }),

    defineRoute(carLineEndpoints.scanIntoCarLine, async ({ context, actor, input }) => {
        const { holderId } = await identifyScannedPass(context, actor, input.code);
        return joinCarLine(context, actor, { gate: input.gate, holderId, includesDefaults: true });
    }),

    defineRoute(carLineEndpoints.removeFromCarLine, async ({ context, actor, input }) => {
        const filter = sql`id = ${input.entryId} AND school_id = ${actor.schoolId}`;
        const removedCount = await removeEntries(context, filter);
        if (removedCount === 0)
            throw new ApiError('not_found', 'This car is no longer in the line.');
    }),
];
