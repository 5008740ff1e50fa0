import OfficeScreen from '../../../app/admin/office';
import StaffHomeScreen from '../../../app/staff/home';
import { STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type OversightParams = {
    StaffHome: undefined;
    Office: undefined;
    StillHere: undefined;
    CloseDay: { date?: string } | undefined;
    PickupRecord: { studentId?: string; date?: string } | undefined;
    Reports: undefined;
    PaperSheet: undefined;
};

export const oversightRoutes: RouteGroup = {
    screens: [
        {
            name: 'StaffHome',
            title: 'Home',
            path: '',
            roles: STAFF_ROLES,
            component: StaffHomeScreen,
        },
        {
            name: 'Office',
            title: 'Office',
            path: 'office',
            roles: ['admin'],
            component: OfficeScreen,
        },
    ],
};
