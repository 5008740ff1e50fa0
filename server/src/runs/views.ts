import { groupBy } from '../../../contract/collections';
import type { RunDetail, WardRide } from '../../../contract/runs';
import { requireGuardianAccess } from '../access/guardians';
import { isRestricted, listWithheldUserIds } from '../access/restricted-employees';
import type { Context } from '../context';
import { emptySql, sql } from '../database/database';
import type { Actor } from '../session/authenticate';
import { isOnOtherDevice } from './lifecycle';
import { findBoarding, listRiders } from './rider-queries';
import { insertMissingRuns, listRuns } from './run-queries';

/** A restricted student still counts as a rider, without custody details or whereabouts. */
function redactRestrictedRiders(actor: Actor, run: RunDetail): RunDetail {
    if (!run.riders.some(({ studentId }) => isRestricted(actor, studentId))) return run;
    return {
        ...run,
        location: actor.role === 'driver' ? run.location : null,
        riders: run.riders.map((rider) =>
            isRestricted(actor, rider.studentId)
                ? { ...rider, stopId: null, restrictedNames: [] }
                : rider,
        ),
    };
}

/** A driver gets only the runs that they drive. */
export async function listTodayRuns(context: Context, actor: Actor): Promise<RunDetail[]> {
    const { schoolId, today } = actor;
    await insertMissingRuns(context, schoolId, today);
    const driverFilter = actor.role === 'driver' ? sql`AND drivers.id = ${actor.userId}` : emptySql;
    const runs = await listRuns(
        context,
        sql`routes.school_id = ${schoolId} AND runs.date = ${today} ${driverFilter}`,
    );
    const routeIds = runs.map(({ routeId }) => routeId);
    const ridersByRouteId = groupBy(
        await listRiders(context, routeIds, today),
        ({ routeId }) => routeId,
    );
    const withheldIds = await listWithheldUserIds(context, actor);
    return runs.map((run) =>
        redactRestrictedRiders(actor, {
            ...run,
            driverPhone: withheldIds.includes(run.driverId) ? null : run.driverPhone,
            isOnOtherDevice: isOnOtherDevice(run, actor),
            riders: ridersByRouteId.get(run.routeId) ?? [],
        }),
    );
}

export async function findWardRide(
    context: Context,
    actor: Actor,
    studentId: string,
): Promise<WardRide | null> {
    const access = await requireGuardianAccess(context, actor.userId, studentId);
    const boarding = access.mayCollect && (await findBoarding(context, studentId, actor.today));
    if (!boarding) return null;
    const [run] = await listRuns(
        context,
        sql`runs.route_id = ${boarding.routeId} AND runs.date = ${actor.today}`,
    );
    return run ? { ...boarding, run } : null;
}
