import type { RouteGroup } from '../types';

export type SetupParams = {
    SetupChecklist: undefined;
    SchoolDetails: undefined;
    Calendar: undefined;
    RosterImport: undefined;
};

export const setupRoutes: RouteGroup = { screens: [] };
