import type { RouteGroup } from '../types';

export type GateParams = {
    MyPass: undefined;
    SharedPass: { fetcherId: string; date: string };
    Verify: { studentId?: string } | undefined;
    RaiseEmergency: { studentId?: string } | undefined;
    Emergency: { emergencyId: string };
};

export const gateRoutes: RouteGroup = { screens: [] };
