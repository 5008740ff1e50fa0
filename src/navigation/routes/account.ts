import type { RouteGroup } from '../types';

export type AccountParams = {
    Settings: undefined;
    Invites: undefined;
    DeletionRequests: undefined;
};

export const accountRoutes: RouteGroup = { screens: [] };
