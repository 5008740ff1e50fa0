import type { RouteGroup } from '../types';

export type FamilyParams = {
    GuardianHome: undefined;
    WardDetail: { studentId: string };
    ArrangePickup: { studentId: string };
    FamilyRequest: { studentId?: string } | undefined;
    Approvals: undefined;
};

export const familyRoutes: RouteGroup = { screens: [] };
