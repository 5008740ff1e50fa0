import GuardianHomeScreen from '../../../app/guardian/home';
import WardDetailScreen from '../../../app/guardian/ward-detail';
import WardUpdatesEffect from '../../../components/wards/WardUpdatesEffect';
import type { RouteGroup } from '../types';

/** `guardianId` is set when the office acts for that guardian. */
export type WardParams = { studentId: string; guardianId?: string };

export type FamilyParams = {
    GuardianHome: undefined;
    WardDetail: { studentId: string };
    ArrangePickup: WardParams & { date?: string };
    UpcomingPickups: WardParams;
    WeeklyPlan: WardParams;
    ReportAbsence: WardParams;
    Fetchers: { guardianId?: string } | undefined;
    FetcherForm: { guardianId?: string; fetcherId?: string; studentId?: string; kind?: string };
    FamilyRequest: { studentId?: string; guardianId?: string } | undefined;
    Approvals: undefined;
};

export const familyRoutes: RouteGroup = {
    screens: [
        {
            name: 'GuardianHome',
            title: 'Home',
            path: '',
            roles: ['guardian'],
            component: GuardianHomeScreen,
        },
        {
            name: 'WardDetail',
            title: 'Today’s pickup',
            path: 'wards/:studentId',
            roles: ['guardian'],
            component: WardDetailScreen,
        },
    ],
    SessionEffect: WardUpdatesEffect,
};
