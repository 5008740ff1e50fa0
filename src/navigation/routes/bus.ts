import type { RouteGroup } from '../types';

export type BusParams = {
    DriverHome: undefined;
    DriverRun: undefined;
    Routes: undefined;
    Runs: undefined;
};

export const busRoutes: RouteGroup = { screens: [] };
