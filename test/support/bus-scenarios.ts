import { randomUUID } from 'node:crypto';
import { busRouteEndpoints, type RouteKind } from '../../contract/bus-routes';
import type { Coordinates } from '../../contract/geo';
import { runEndpoints } from '../../contract/runs';
import type { BuiltStudent, Person, SchoolBuilder } from '../../dev/support/school-builder';

/** The route runs north along one meridian. A thousandth of a degree is 111 metres. */
export const STOPS = [
    { label: 'School gate', lat: 40.7, lng: -74 },
    { label: 'Oak Street', lat: 40.71, lng: -74 },
    { label: 'Mill Pond', lat: 40.75, lng: -74 },
] as const;

export const NEAR_LAST_STOP = { lat: 40.745, lng: -74 };

type BusOptions = {
    name?: string;
    kind?: RouteKind;
    driver?: Person;
    stops?: readonly (Coordinates & { label: string })[];
};
type RiderOptions = {
    name?: string;
    guardians?: Person[];
    classId?: string;
    stopIndex?: number;
    mustBeMet?: boolean;
};

export type Bus = Awaited<ReturnType<typeof addBus>>;
export type BusRider = BuiltStudent & { pickupId: string; guardian: Person };

/** A route with today's run, not yet started, and its driver's actions through the public API. */
export async function addBus(school: SchoolBuilder, options: BusOptions = {}) {
    const admin = await school.addPerson('admin');
    const driver = options.driver ?? (await school.addPerson('driver'));
    const routeId = randomUUID();
    const fields = {
        routeId,
        name: options.name ?? 'Route 7',
        kind: options.kind ?? 'bus',
        driverId: driver.id,
        vehicle: 'Bus 12',
        stops: (options.stops ?? STOPS).map((stop) => ({ ...stop, stopId: randomUUID() })),
    };
    await admin.call(busRouteEndpoints.saveRoute, fields);
    const getRun = async () =>
        (await admin.call(runEndpoints.listRuns)).find((run) => run.routeId === routeId)!;
    const { id: runId } = await getRun();
    const getTimestamp = () => school.context.clock.now().toISOString();
    const buildAction = ({ pickupId }: { pickupId: string }) => ({
        runId,
        pickupId,
        actionId: randomUUID(),
        deviceTime: getTimestamp(),
    });

    return {
        admin,
        driver,
        routeId,
        runId,
        fields,
        getRun,
        buildAction,
        /** Gets off at the last stop unless `stopIndex` is given. */
        async addRider({
            stopIndex = -1,
            mustBeMet,
            ...studentOptions
        }: RiderOptions = {}): Promise<BusRider> {
            const guardians = studentOptions.guardians ?? [await school.addPerson('guardian')];
            const student = await school.addStudent({ ...studentOptions, guardians });
            const { stopId } = fields.stops.at(stopIndex)!;
            await admin.call(busRouteEndpoints.assignRiders, {
                routeId,
                stopId,
                studentIds: [student.id],
                mustBeMet,
            });
            return {
                ...student,
                pickupId: (await school.getPickup(student)).id,
                guardian: guardians[0]!,
            };
        },
        startRun: () => driver.call(runEndpoints.startRun, { runId }),
        endRun: () => driver.call(runEndpoints.endRun, { runId, isVehicleChecked: true }),
        boardRider: (rider: { pickupId: string }) =>
            driver.call(runEndpoints.boardRider, buildAction(rider)),
        dropRider: (rider: BusRider) => driver.call(runEndpoints.dropRider, buildAction(rider)),
        reportUnmet: (rider: BusRider) => driver.call(runEndpoints.reportUnmet, buildAction(rider)),
        sendPing: ({ lat, lng }: Coordinates, at = getTimestamp()) =>
            driver.call(runEndpoints.sendPing, { runId, lat, lng, at }),
    };
}

/** An active run with Maya Okafor aboard, bound for the last stop. */
export async function addBusWithRiderAboard(school: SchoolBuilder) {
    const bus = await addBus(school);
    const rider = await bus.addRider();
    await bus.boardRider(rider);
    return { bus, rider };
}

export async function getWardRide(rider: BusRider, guardian = rider.guardian) {
    const { ride } = await guardian.call(runEndpoints.getWardRide, { studentId: rider.id });
    return ride;
}
