import CalendarScreen from '../../../app/admin/calendar';
import CalendarPeriodScreen from '../../../app/admin/calendar-period';
import PlatformConnectionScreen from '../../../app/admin/platform-connection';
import RosterChangesScreen from '../../../app/admin/roster-changes';
import RosterColumnsScreen from '../../../app/admin/roster-columns';
import RosterImportScreen from '../../../app/admin/roster-import';
import SchoolDetailsScreen from '../../../app/admin/school-details';
import SetupChecklistScreen from '../../../app/admin/setup-checklist';
import type { EntryKind } from '../../../contract/roster-import';
import type { RouteGroup } from '../types';

export type SetupParams = {
    SetupChecklist: undefined;
    SchoolDetails: undefined;
    Calendar: undefined;
    CalendarPeriod: { date: string };
    RosterImport: undefined;
    RosterChanges: { previewId: string; kind: EntryKind };
    RosterColumns: undefined;
    PlatformConnection: undefined;
};

const roles = ['admin'] as const;

export const setupRoutes: RouteGroup = {
    screens: [
        {
            name: 'SetupChecklist',
            title: 'Set-up checklist',
            path: 'setup',
            roles,
            component: SetupChecklistScreen,
        },
        {
            name: 'SchoolDetails',
            title: 'School details',
            path: 'school',
            roles,
            component: SchoolDetailsScreen,
        },
        { name: 'Calendar', title: 'Calendar', path: 'calendar', roles, component: CalendarScreen },
        {
            name: 'CalendarPeriod',
            title: 'Holiday or half day',
            path: 'calendar/:date',
            roles,
            component: CalendarPeriodScreen,
        },
        {
            name: 'RosterImport',
            title: 'Import roster',
            path: 'import',
            roles,
            component: RosterImportScreen,
        },
        {
            name: 'RosterChanges',
            title: 'Import preview',
            path: 'import/previews/:previewId/:kind',
            roles,
            component: RosterChangesScreen,
        },
        {
            name: 'RosterColumns',
            title: 'Match columns',
            path: 'import/columns',
            roles,
            component: RosterColumnsScreen,
        },
        {
            name: 'PlatformConnection',
            title: 'School platform',
            path: 'import/platform',
            roles,
            component: PlatformConnectionScreen,
        },
    ],
};
