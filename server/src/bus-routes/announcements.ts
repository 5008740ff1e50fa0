import type { AssignedRider, BusRoute, Stop } from '../../../contract/bus-routes';
import type { Context } from '../context';
import { requireFound } from '../http/errors';
import { notifyGuardians, notifyRecipients, notifyUsers } from '../notifications/send';
import { findRoute } from './queries';
import { listAssignedRiders, listRouteRecipients } from './rider-queries';

/** Tells the guardians of each student whose route or stop differs from that in `previousRiders`. */
export async function announceAssignment(
    transaction: Context,
    route: BusRoute,
    stop: Stop,
    previousRiders: readonly AssignedRider[],
): Promise<void> {
    const isAtStop = ({ stopId }: AssignedRider): boolean => stopId === stop.id;
    const previousIds = new Set(previousRiders.filter(isAtStop).map(({ studentId }) => studentId));
    const riders = await listAssignedRiders(transaction, route.id);
    for (const { studentId, name } of riders.filter(isAtStop)) {
        if (previousIds.has(studentId)) continue;
        const body = `${name} now rides ${route.name} and gets off at ${stop.label}.`;
        await notifyGuardians(transaction, { kind: 'plan_change', body, studentId });
    }
}

/** Tells the riders' guardians and both drivers. `previous` is the route before it was saved. */
export async function announceDriverChange(
    transaction: Context,
    previous: BusRoute,
): Promise<void> {
    const route = requireFound(
        await findRoute(transaction, previous.schoolId, previous.id),
        'route',
    );
    const content = {
        kind: 'bus_change',
        body: `From now on, ${route.driverName} drives ${route.name} in ${route.vehicle}.`,
    } as const;
    await notifyRecipients(transaction, await listRouteRecipients(transaction, route.id), content);
    await notifyUsers(transaction, [previous.driverId, route.driverId], content);
}
