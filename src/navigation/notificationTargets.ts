import type { NotificationKind, UserNotification } from '../../contract/notification';
import type { Role } from '../../contract/roles';
import type { MenuScreenName } from './menus';
import { navigationRef, openScreen } from './navigate';

const OFFICE_SCREEN_BY_KIND: Partial<Record<NotificationKind, MenuScreenName>> = {
    approval_request: 'Approvals',
    late_pickup: 'StillHere',
    // Home links to the unresolved date, where CloseDay would open today's.
    day_unresolved: 'StaffHome',
    join_request: 'Invites',
    deletion_request: 'DeletionRequests',
    // With no run as its subject, the problem is a route that has lost its driver.
    bus_problem: 'Routes',
};

const EMERGENCY_KINDS: NotificationKind[] = [
    'emergency',
    'emergency_objection',
    'emergency_unseen',
];

function openGuardianTarget({ kind, studentId }: UserNotification): void {
    // An emergency, with "I object", is at the top of the home screen.
    if (studentId && kind !== 'emergency') openScreen('WardDetail', { studentId });
    else openScreen('GuardianHome');
}

function openStaffTarget({ kind, studentId, subjectId }: UserNotification, role: Role): void {
    const officeScreen = role === 'admin' && OFFICE_SCREEN_BY_KIND[kind];
    const emergencyId = EMERGENCY_KINDS.includes(kind) && subjectId;
    if (subjectId && kind === 'bus_problem') openScreen('Run', { runId: subjectId });
    else if (officeScreen) openScreen(officeScreen);
    else if (emergencyId) openScreen('Emergency', { emergencyId });
    else if (studentId) openScreen('StudentDay', { studentId });
    else openScreen('Alerts');
}

/** Opens the screen on which a user in `role` can act on `notification`. */
export function openNotificationTarget(notification: UserNotification, role: Role): void {
    const { kind, subjectId } = notification;
    if (subjectId && kind === 'message') openScreen('Thread', { threadId: subjectId });
    else if (role === 'driver') openScreen('DriverRun');
    else if (subjectId && kind === 'notice') openScreen('Notice', { noticeId: subjectId });
    else if (role === 'guardian') openGuardianTarget(notification);
    else openStaffTarget(notification, role);
}

export function isThreadOpen(threadId: string | null): boolean {
    const params: object | undefined = navigationRef.current?.getCurrentRoute()?.params;
    return !!params && 'threadId' in params && params.threadId === threadId;
}

export function isPassOpen(): boolean {
    const screenName: string | undefined = navigationRef.current?.getCurrentRoute()?.name;
    return screenName === 'MyPass';
}
