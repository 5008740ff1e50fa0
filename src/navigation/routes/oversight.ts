import CloseDayScreen from '../../../app/admin/close-day';
import OfficeScreen from '../../../app/admin/office';
import PaperReleaseScreen from '../../../app/admin/paper-release';
import PaperSheetScreen from '../../../app/admin/paper-sheet';
import PickupRecordScreen from '../../../app/admin/pickup-record';
import ReportsScreen from '../../../app/admin/reports';
import StillHereScreen from '../../../app/admin/still-here';
import StudentRecordScreen from '../../../app/admin/student-record';
import StaffHomeScreen from '../../../app/staff/home';
import PaperSheetEffect from '../../../components/paper/PaperSheetEffect';
import { STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type OversightParams = {
    StaffHome: undefined;
    Office: undefined;
    StillHere: undefined;
    CloseDay: { date?: string } | undefined;
    PickupRecord: { date?: string } | undefined;
    StudentRecord: { studentId: string; date?: string };
    Reports: { date?: string } | undefined;
    PaperSheet: undefined;
    PaperRelease: { pickupId: string };
};

const roles = ['admin'] as const;

export const oversightRoutes: RouteGroup = {
    SessionEffect: PaperSheetEffect,
    screens: [
        {
            name: 'StaffHome',
            title: 'Home',
            path: '',
            roles: STAFF_ROLES,
            component: StaffHomeScreen,
        },
        { name: 'Office', title: 'Office', path: 'office', roles, component: OfficeScreen },
        {
            name: 'StillHere',
            title: 'Who is still here',
            path: 'still-here',
            roles,
            component: StillHereScreen,
        },
        {
            name: 'CloseDay',
            title: 'Close the day',
            path: 'close-day',
            roles,
            component: CloseDayScreen,
        },
        {
            name: 'PickupRecord',
            title: 'Pickup record',
            path: 'record',
            roles,
            component: PickupRecordScreen,
        },
        {
            name: 'StudentRecord',
            title: 'Pickup record',
            path: 'record/:studentId',
            roles,
            component: StudentRecordScreen,
        },
        { name: 'Reports', title: 'Reports', path: 'reports', roles, component: ReportsScreen },
        {
            name: 'PaperSheet',
            title: 'Paper sheet',
            path: 'paper',
            roles,
            component: PaperSheetScreen,
        },
        {
            name: 'PaperRelease',
            title: 'Record from paper',
            path: 'paper/:pickupId',
            roles,
            component: PaperReleaseScreen,
        },
    ],
};
