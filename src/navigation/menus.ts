import type { IconName } from '../../components/ui/Icon';
import type { Role } from '../../contract/roles';
import type { ScreenName, ScreenParams } from './types';

/** A screen that opens with no parameters. */
export type MenuScreenName = {
    [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

export type MenuEntry = { screen: MenuScreenName; label: string; icon: IconName };
export type MenuSection = { title: string; entries: MenuEntry[] };

const MESSAGES: MenuEntry = { screen: 'Messages', label: 'Messages', icon: 'message-text' };
const ALERTS: MenuEntry = { screen: 'Alerts', label: 'Alerts', icon: 'bell' };
const SETTINGS: MenuEntry = { screen: 'Settings', label: 'Settings', icon: 'cog' };

const STAFF_TABS: MenuEntry[] = [
    { screen: 'StaffHome', label: 'Home', icon: 'home' },
    { screen: 'Roster', label: 'Roster', icon: 'clipboard-list' },
    { screen: 'Verify', label: 'Verify', icon: 'qrcode-scan' },
    MESSAGES,
];

export const TABS_BY_ROLE: Record<Role, MenuEntry[]> = {
    guardian: [
        { screen: 'GuardianHome', label: 'Home', icon: 'home' },
        { screen: 'MyPass', label: 'My pass', icon: 'qrcode' },
        MESSAGES,
        ALERTS,
        SETTINGS,
    ],
    staff: [...STAFF_TABS, SETTINGS],
    admin: [...STAFF_TABS, { screen: 'Office', label: 'Office', icon: 'office-building' }],
    driver: [
        { screen: 'DriverHome', label: 'Home', icon: 'home' },
        { screen: 'DriverRun', label: 'Run', icon: 'bus-school' },
        MESSAGES,
        ALERTS,
        SETTINGS,
    ],
};

export const DISMISSAL_SECTION: MenuSection = {
    title: 'Dismissal',
    entries: [
        { screen: 'CarLine', label: 'Car line', icon: 'car-multiple' },
        { screen: 'ClassroomBoard', label: 'Classroom board', icon: 'human-male-board' },
        { screen: 'RaiseEmergency', label: 'Emergency pickup', icon: 'alert-octagon' },
        { screen: 'AlertParents', label: 'Alert parents', icon: 'bullhorn' },
        { screen: 'Runs', label: 'Bus runs', icon: 'bus-clock' },
        { screen: 'Teams', label: 'Teams', icon: 'account-group' },
    ],
};

export const OFFICE_SECTIONS: MenuSection[] = [
    {
        title: 'Today',
        entries: [
            { screen: 'StillHere', label: 'Who is still here', icon: 'account-search' },
            { screen: 'FamilyRequest', label: 'Family phoned in', icon: 'phone-in-talk' },
            { screen: 'Approvals', label: 'Late changes', icon: 'clock-alert' },
            { screen: 'PaperSheet', label: 'Paper sheet', icon: 'printer' },
            { screen: 'CloseDay', label: 'Close the day', icon: 'flag-checkered' },
        ],
    },
    {
        title: 'Records',
        entries: [
            { screen: 'PickupRecord', label: 'Pickup record', icon: 'book-search' },
            { screen: 'Reports', label: 'Reports', icon: 'chart-bar' },
        ],
    },
    {
        title: 'School',
        entries: [
            { screen: 'Students', label: 'Students', icon: 'account-school' },
            { screen: 'Classes', label: 'Classes', icon: 'table-chair' },
            { screen: 'People', label: 'People', icon: 'account-multiple' },
            { screen: 'Invites', label: 'Invites', icon: 'email-fast' },
            { screen: 'Routes', label: 'Routes', icon: 'routes' },
            { screen: 'Calendar', label: 'Calendar', icon: 'calendar-month' },
        ],
    },
    {
        title: 'Set-up',
        entries: [
            { screen: 'SetupChecklist', label: 'Set-up checklist', icon: 'format-list-checks' },
            { screen: 'RosterImport', label: 'Import roster', icon: 'database-import' },
            { screen: 'SchoolDetails', label: 'School details', icon: 'school' },
            { screen: 'DeletionRequests', label: 'Deletion requests', icon: 'delete-clock' },
            SETTINGS,
        ],
    },
];

/** What the side rail lists under the role's tabs. */
export const RAIL_SECTIONS_BY_ROLE: Record<Role, MenuSection[]> = {
    guardian: [],
    staff: [DISMISSAL_SECTION],
    admin: [DISMISSAL_SECTION, ...OFFICE_SECTIONS],
    driver: [],
};
