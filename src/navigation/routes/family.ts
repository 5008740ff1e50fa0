import ApprovalsScreen from '../../../app/admin/approvals';
import FamilyRequestScreen from '../../../app/admin/family-request';
import ArrangePickupScreen from '../../../app/guardian/arrange-pickup';
import FetcherFormScreen from '../../../app/guardian/fetcher-form';
import FetchersScreen from '../../../app/guardian/fetchers';
import GuardianHomeScreen from '../../../app/guardian/home';
import PlanHistoryScreen from '../../../app/guardian/plan-history';
import ReportAbsenceScreen from '../../../app/guardian/report-absence';
import UpcomingPickupsScreen from '../../../app/guardian/upcoming-pickups';
import WardDetailScreen from '../../../app/guardian/ward-detail';
import WeeklyPlanScreen from '../../../app/guardian/weekly-plan';
import LateChangeBadge from '../../../components/plans/LateChangeBadge';
import WardUpdatesEffect from '../../../components/wards/WardUpdatesEffect';
import { FAMILY_ROLES } from '../../../contract/family';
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
    PlanHistory: WardParams;
    Fetchers: { guardianId?: string } | undefined;
    FetcherForm:
        { guardianId?: string; fetcherId?: string; studentId?: string; kind?: string } | undefined;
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
        {
            name: 'ArrangePickup',
            title: 'Arrange pickup',
            path: 'wards/:studentId/arrange',
            roles: FAMILY_ROLES,
            component: ArrangePickupScreen,
        },
        {
            name: 'UpcomingPickups',
            title: 'Upcoming pickups',
            path: 'wards/:studentId/upcoming',
            roles: FAMILY_ROLES,
            component: UpcomingPickupsScreen,
        },
        {
            name: 'WeeklyPlan',
            title: 'Weekly plan',
            path: 'wards/:studentId/weekly-plan',
            roles: FAMILY_ROLES,
            component: WeeklyPlanScreen,
        },
        {
            name: 'ReportAbsence',
            title: 'Report an absence',
            path: 'wards/:studentId/absence',
            roles: FAMILY_ROLES,
            component: ReportAbsenceScreen,
        },
        {
            name: 'PlanHistory',
            title: 'Change history',
            path: 'wards/:studentId/history',
            roles: FAMILY_ROLES,
            component: PlanHistoryScreen,
        },
        {
            name: 'Fetchers',
            title: 'Approved fetchers',
            path: 'fetchers',
            roles: FAMILY_ROLES,
            component: FetchersScreen,
        },
        {
            name: 'FetcherForm',
            title: 'Fetcher',
            path: 'fetchers/form',
            roles: FAMILY_ROLES,
            component: FetcherFormScreen,
        },
        {
            name: 'FamilyRequest',
            title: 'Family phoned in',
            path: 'family-request',
            roles: ['admin'],
            component: FamilyRequestScreen,
        },
        {
            name: 'Approvals',
            title: 'Late changes',
            path: 'late-changes',
            roles: ['admin'],
            component: ApprovalsScreen,
            Badge: LateChangeBadge,
        },
    ],
    SessionEffect: WardUpdatesEffect,
};
