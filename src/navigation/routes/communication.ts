import type { RouteGroup } from '../types';

export type CommunicationParams = {
    Messages: undefined;
    Alerts: undefined;
    AlertParents: { studentId?: string } | undefined;
};

export const communicationRoutes: RouteGroup = { screens: [] };
