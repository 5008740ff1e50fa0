import { busRouteEndpoints, type RouteDetail } from '../../../contract/bus-routes';
import type { MemoryApi } from './memory-api';

/** Returns the stored routes: none until `saveRoute` creates one, and never more. */
export function registerRouteHandlers(api: MemoryApi) {
    const { school, people, students } = api.state;
    const routes: RouteDetail[] = [];
    const getStudent = (studentId: string) => students.find(({ id }) => id === studentId)!;

    api.handle(busRouteEndpoints.listRoutes, () => routes);
    api.handle(busRouteEndpoints.getRoute, () => routes[0]!);
    api.handle(busRouteEndpoints.saveRoute, ({ routeId, stops, ...fields }) => {
        routes[0] = {
            ...fields,
            id: routeId,
            schoolId: school.id,
            driverName: people.driver.user.name,
            isDriverActive: true,
            stops: stops.map(({ stopId, ...stop }, order) => ({ ...stop, id: stopId, order })),
            riderCount: routes[0]?.riderCount ?? 0,
            riders: routes[0]?.riders ?? [],
            substitutions: [],
        };
    });
    api.handle(
        busRouteEndpoints.assignRiders,
        ({ routeId, stopId, studentIds, mustBeMet = false }) => {
            const route = routes[0]!;
            for (const { id, name, classLabel, photoUrl, pickup } of studentIds.map(getStudent)) {
                Object.assign(pickup, { mode: route.kind, routeId, collectorName: route.name });
                route.riderCount = route.riders.push({
                    studentId: id,
                    name,
                    classLabel,
                    photoUrl,
                    stopId,
                    mustBeMet,
                });
            }
        },
    );

    return routes;
}
