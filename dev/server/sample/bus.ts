import { randomUUID } from 'node:crypto';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import type { Coordinates } from '../../../contract/geo';
import type { BuiltStudent, Person } from '../../support/school-builder';
import type { NewSample } from './types';

export const SIMULATED_DRIVER_EMAIL = 'rosa.medina@example.org';

type SampleStop = Coordinates & { label: string; rider?: BuiltStudent; mustBeMet?: boolean };
type SampleRoute = { name: string; driverId: string; vehicle: string; stops: SampleStop[] };

const SCHOOL_STOP = { label: 'School gate', lat: 44.05, lng: -123.09 };

async function addRoute(admin: Person, route: SampleRoute): Promise<void> {
    const routeId = randomUUID();
    const stops = route.stops.map((stop) => ({ ...stop, stopId: randomUUID() }));
    await admin.call(busRouteEndpoints.saveRoute, { ...route, routeId, kind: 'bus', stops });
    for (const { stopId, rider, mustBeMet } of stops) {
        if (!rider) continue;
        await admin.call(busRouteEndpoints.assignRiders, {
            routeId,
            stopId,
            studentIds: [rider.id],
            mustBeMet,
        });
    }
}

export async function seedBus({
    school,
    logins,
    wards,
    awaitingFamilies,
    hints,
}: NewSample): Promise<void> {
    const riders = awaitingFamilies.slice(-5).map(({ student }) => student);
    const simulatedDriver = await school.addPerson('driver', {
        name: 'Rosa Medina',
        email: SIMULATED_DRIVER_EMAIL,
    });
    await addRoute(logins.admin, {
        name: 'Riverside route',
        driverId: simulatedDriver.id,
        vehicle: 'Bus 12',
        stops: [
            SCHOOL_STOP,
            { label: 'Public library', lat: 44.0562, lng: -123.0851, rider: riders[0] },
            { label: 'Mill Pond', lat: 44.0548, lng: -123.0729 },
            { label: 'Ferry Bridge', lat: 44.0627, lng: -123.0678, rider: riders[1] },
            {
                label: 'Willow Lane',
                lat: 44.0641,
                lng: -123.0542,
                rider: wards.tobi,
                mustBeMet: true,
            },
        ],
    });
    await addRoute(logins.admin, {
        name: 'Hillcrest route',
        driverId: logins.driver.id,
        vehicle: 'Bus 7',
        stops: [
            SCHOOL_STOP,
            { label: 'Orchard Road', lat: 44.0441, lng: -123.0987, rider: riders[2] },
            {
                label: 'Fire station',
                lat: 44.0372,
                lng: -123.0958,
                rider: riders[3],
                mustBeMet: true,
            },
            { label: 'Summit Park', lat: 44.0319, lng: -123.1083, rider: riders[4] },
        ],
    });
    hints.push(
        `Bus         Open ${wards.tobi.name}'s card as the guardian to watch it move. The driver has a run to start.`,
    );
}
