import { isDeepStrictEqual } from 'node:util';
import type { AssignedRider, BusRoute } from '../../../contract/bus-routes';
import { ApiError } from '../../../contract/errors';
import type { Coordinates } from '../../../contract/geo';
import { invalidateStudents } from '../access/guardians';
import { assertUnrestricted } from '../access/restricted-employees';
import { requireSchoolRecords, requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { notifyGuardians, notifyRecipients } from '../notifications/send';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { announceAssignment, announceDriverChange } from './announcements';
import {
    deleteRunLocations,
    isRunActive,
    lockRoute,
    markRouteDeleted,
    replaceStops,
    upsertRoute,
    type RouteFields,
} from './queries';
import {
    clearAssignments,
    listAssignedRiders,
    listRouteRecipients,
    updateAssignments,
    updateDefaultModes,
    type Assignment,
} from './rider-queries';

/** Whoever edits a route decides who drives its riders, and where they get off. */
async function assertRidersUnrestricted(
    context: Context,
    actor: Actor,
    routeId: string,
): Promise<void> {
    const riders = await listAssignedRiders(context, routeId);
    const studentIds = riders.map(({ studentId }) => studentId);
    assertUnrestricted(actor, studentIds);
}

/** Runs `work` under the lock of one of the actor's school's routes. */
export function withRoute(
    { context, actor, input }: { context: Context; actor: Actor; input: { routeId: string } },
    work: (transaction: Context, route: BusRoute) => Promise<void>,
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const route = await lockRoute(transaction, actor.schoolId, input.routeId);
        await assertRidersUnrestricted(transaction, actor, input.routeId);
        await work(transaction, requireFound(route, 'route'));
    });
}

async function publishRouteChange(
    transaction: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<void> {
    await syncPickups(transaction, schoolId, studentIds);
    await invalidateStudents(transaction, schoolId, studentIds, [
        'pickups',
        'plans',
        'people',
        'runs',
    ]);
    transaction.realtime.invalidate(
        [rooms.forStaff(schoolId), rooms.forDrivers(schoolId)],
        ['runs'],
    );
}

function assertRemovedStopsUnused(
    route: BusRoute,
    fields: RouteFields,
    riders: readonly AssignedRider[],
): void {
    const usedStop = route.stops
        .filter(({ id }) => !fields.stops.some(({ stopId }) => stopId === id))
        .find(({ id }) => riders.some(({ stopId }) => stopId === id));
    if (usedStop) {
        throw new ApiError(
            'conflict',
            `${usedStop.label} still has riders. Move them to another stop before you remove it.`,
        );
    }
}

function listPositions(stops: readonly Coordinates[]): Coordinates[] {
    return stops.map(({ lat, lng }) => ({ lat, lng }));
}

export function saveRoute(context: Context, actor: Actor, fields: RouteFields): Promise<void> {
    const { schoolId } = actor;
    return runTransaction(context, async (transaction) => {
        const previous = await lockRoute(transaction, schoolId, fields.routeId);
        await assertRidersUnrestricted(transaction, actor, fields.routeId);
        await requireSchoolUsers(transaction, schoolId, ['driver'], [fields.driverId]);
        if (!(await upsertRoute(transaction, schoolId, fields))) {
            throw new ApiError('not_found', 'This route was not found.');
        }
        const riders = await listAssignedRiders(transaction, fields.routeId);
        if (previous) assertRemovedStopsUnused(previous, fields, riders);
        if (!(await replaceStops(transaction, fields))) {
            throw new ApiError('not_found', 'This stop was not found.');
        }
        if (
            previous &&
            !isDeepStrictEqual(listPositions(previous.stops), listPositions(fields.stops))
        ) {
            await deleteRunLocations(transaction, fields.routeId);
        }
        if (previous && previous.driverId !== fields.driverId)
            await announceDriverChange(transaction, previous);
        await updateDefaultModes(transaction, fields.routeId, fields.kind);
        const studentIds = riders.map(({ studentId }) => studentId);
        await publishRouteChange(transaction, schoolId, studentIds);
    });
}

export async function deleteRoute(
    transaction: Context,
    route: BusRoute,
    today: string,
): Promise<void> {
    if (await isRunActive(transaction, route.id, today)) {
        throw new ApiError(
            'conflict',
            `${route.name} is under way. Delete it after the run has ended.`,
        );
    }
    await notifyRecipients(transaction, await listRouteRecipients(transaction, route.id), {
        kind: 'bus_change',
        body: `${route.name} no longer runs. Please collect your child, or arrange another way home.`,
    });
    const studentIds = await clearAssignments(transaction, route.id);
    await markRouteDeleted(transaction, route.id);
    await publishRouteChange(transaction, route.schoolId, studentIds);
}

export async function assignRiders(
    transaction: Context,
    actor: Actor,
    route: BusRoute,
    assignment: Assignment,
): Promise<void> {
    assertUnrestricted(actor, assignment.studentIds);
    const stop = requireFound(
        route.stops.find(({ id }) => id === assignment.stopId),
        'stop',
    );
    await requireSchoolRecords(transaction, route.schoolId, 'students', assignment.studentIds);
    const previousRiders = await listAssignedRiders(transaction, route.id);
    await updateAssignments(transaction, route, assignment);
    await announceAssignment(transaction, route, stop, previousRiders);
    await publishRouteChange(transaction, route.schoolId, assignment.studentIds);
}

export async function removeRider(
    transaction: Context,
    route: BusRoute,
    studentId: string,
): Promise<void> {
    await requireSchoolRecords(transaction, route.schoolId, 'students', [studentId]);
    const riders = await listAssignedRiders(transaction, route.id);
    const rider = riders.find((candidate) => candidate.studentId === studentId);
    if (!rider) return;
    await clearAssignments(transaction, route.id, studentId);
    await notifyGuardians(transaction, {
        kind: 'bus_change',
        body: `${rider.name} no longer rides ${route.name}. Please collect them, or arrange another way home.`,
        studentId,
    });
    await publishRouteChange(transaction, route.schoolId, [studentId]);
}
