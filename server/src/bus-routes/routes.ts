import { busRouteEndpoints } from '../../../contract/bus-routes';
import { omitRestricted } from '../access/restricted-employees';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { findRoute, listRoutes, listSubstitutions } from './queries';
import { listAssignedRiders } from './rider-queries';
import { assignRiders, deleteRoute, removeRider, saveRoute, withRoute } from './rules';
import { setSubstitution } from './substitutions';

export const busRouteRoutes = [
    defineRoute(busRouteEndpoints.listRoutes, ({ context, actor }) =>
        listRoutes(context, actor.schoolId),
    ),
    defineRoute(busRouteEndpoints.getRoute, async ({ context, actor, input }) => ({
        ...requireFound(await findRoute(context, actor.schoolId, input.routeId), 'route'),
        riders: omitRestricted(actor, await listAssignedRiders(context, input.routeId)),
        substitutions: await listSubstitutions(context, input.routeId, actor.today),
    })),
    defineRoute(busRouteEndpoints.saveRoute, ({ context, actor, input }) =>
        saveRoute(context, actor, input),
    ),
    defineRoute(busRouteEndpoints.deleteRoute, (request) =>
        withRoute(request, (transaction, route) =>
            deleteRoute(transaction, route, request.actor.today),
        ),
    ),
    defineRoute(busRouteEndpoints.assignRiders, (request) =>
        withRoute(request, (transaction, route) =>
            assignRiders(transaction, request.actor, route, request.input),
        ),
    ),
    defineRoute(busRouteEndpoints.removeRider, (request) =>
        withRoute(request, (transaction, route) =>
            removeRider(transaction, route, request.input.studentId),
        ),
    ),
    defineRoute(busRouteEndpoints.setSubstitution, (request) =>
        withRoute(request, (transaction, route) =>
            setSubstitution(transaction, route, request.input, request.actor.today),
        ),
    ),
];
