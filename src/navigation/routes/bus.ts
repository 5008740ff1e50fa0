import EditRouteScreen from '../../../app/admin/edit-route';
import NewRouteScreen from '../../../app/admin/new-route';
import RouteScreen from '../../../app/admin/route';
import RoutesScreen from '../../../app/admin/routes';
import DriverHomeScreen from '../../../app/driver/home';
import DriverRunScreen from '../../../app/driver/run';
import RunScreen from '../../../app/staff/run';
import RunsScreen from '../../../app/staff/runs';
import DriverSessionEffect from '../../../components/bus/DriverSessionEffect';
import { STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type BusParams = {
    DriverHome: undefined;
    DriverRun: { runId?: string } | undefined;
    Routes: undefined;
    Route: { routeId: string };
    NewRoute: undefined;
    EditRoute: { routeId: string };
    Runs: undefined;
    Run: { runId: string };
};

export const busRoutes: RouteGroup = {
    SessionEffect: DriverSessionEffect,
    screens: [
        {
            name: 'DriverHome',
            title: 'Home',
            path: '',
            roles: ['driver'],
            component: DriverHomeScreen,
        },
        {
            name: 'DriverRun',
            title: 'Run',
            path: 'run',
            roles: ['driver'],
            component: DriverRunScreen,
        },
        {
            name: 'Routes',
            title: 'Routes',
            path: 'routes',
            roles: ['admin'],
            component: RoutesScreen,
        },
        {
            name: 'Route',
            title: 'Route',
            path: 'routes/:routeId',
            roles: ['admin'],
            component: RouteScreen,
        },
        {
            name: 'NewRoute',
            title: 'New route',
            path: 'routes/new',
            roles: ['admin'],
            component: NewRouteScreen,
        },
        {
            name: 'EditRoute',
            title: 'Edit route',
            path: 'routes/:routeId/edit',
            roles: ['admin'],
            component: EditRouteScreen,
        },
        {
            name: 'Runs',
            title: 'Bus runs',
            path: 'runs',
            roles: STAFF_ROLES,
            component: RunsScreen,
        },
        {
            name: 'Run',
            title: 'Bus run',
            path: 'runs/:runId',
            roles: STAFF_ROLES,
            component: RunScreen,
        },
    ],
};
