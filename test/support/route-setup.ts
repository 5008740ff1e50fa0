import { randomUUID } from 'node:crypto';
import { busRouteEndpoints } from '../../contract/bus-routes';
import { runEndpoints } from '../../contract/runs';
import type { ApiCaller } from '../../dev/support/api-client';

/** Puts one student on a new route by API calls alone, so that it works on the stand-in too. */
export async function addRouteWithRider(
    callAsAdmin: ApiCaller,
    driverId: string,
    studentId: string,
) {
    const routeId = randomUUID();
    const stopId = randomUUID();
    await callAsAdmin(busRouteEndpoints.saveRoute, {
        routeId,
        name: 'Route 7',
        kind: 'bus',
        driverId,
        vehicle: 'Bus 12',
        stops: [{ stopId, label: 'Oak Street', lat: 40.71, lng: -74 }],
    });
    await callAsAdmin(busRouteEndpoints.assignRiders, { routeId, stopId, studentIds: [studentId] });
    const [run] = await callAsAdmin(runEndpoints.listRuns);
    return { routeId, runId: run!.id, pickupId: run!.riders[0]!.pickupId };
}
