import type { RouteGroup } from '../types';

export type OfficeParams = {
    Students: undefined;
    Student: { studentId: string };
    Classes: undefined;
    People: undefined;
    Teams: undefined;
};

export const officeRoutes: RouteGroup = { screens: [] };
