import type { IconName } from '../../components/ui/Icon';
import type { NotificationKind, UserNotification } from '../../contract/notification';
import type { Tone } from '../theme';
import { markLeftToRight } from './textDirection';

export type MutableCategory =
    'status' | 'handover' | 'plans' | 'bus' | 'messages' | 'notices' | 'office';

type NotificationLabel = {
    title: string;
    icon: IconName;
    tone: Tone;
    /** `emergency` has high priority and cannot be muted. */
    category: MutableCategory | 'emergency';
};

function buildLabel(
    category: NotificationLabel['category'],
    title: string,
    icon: IconName,
    tone: Tone,
): NotificationLabel {
    return { category, title, icon, tone };
}

export const NOTIFICATION_LABELS: Record<NotificationKind, NotificationLabel> = {
    status_change: buildLabel('status', 'Pickup update', 'clock-check', 'info'),
    release: buildLabel('handover', 'Left school', 'account-check', 'success'),
    boarding: buildLabel('handover', 'On board', 'bus-school', 'info'),
    drop_off: buildLabel('handover', 'Dropped off', 'home-map-marker', 'success'),
    correction: buildLabel('handover', 'Correction', 'undo-variant', 'warning'),
    late_pickup: buildLabel('handover', 'Not collected yet', 'clock-alert', 'warning'),
    plan_change: buildLabel('plans', 'Change of plan', 'calendar-edit', 'info'),
    approval_request: buildLabel('office', 'Late change', 'calendar-question', 'warning'),
    emergency: buildLabel('emergency', 'Emergency pickup', 'alert-octagon', 'danger'),
    emergency_objection: buildLabel('emergency', 'A guardian objects', 'hand-back-right', 'danger'),
    emergency_unseen: buildLabel('emergency', 'Emergency not seen', 'phone-alert', 'danger'),
    pass_rejected: buildLabel('emergency', 'Pass rejected', 'account-cancel', 'danger'),
    restricted_release: buildLabel(
        'emergency',
        'Left without permission',
        'shield-alert',
        'danger',
    ),
    pin_locked: buildLabel('handover', 'PIN locked', 'lock-alert', 'danger'),
    bus_near: buildLabel('bus', 'Bus nearly there', 'bus-marker', 'info'),
    bus_delay: buildLabel('bus', 'Bus delayed', 'bus-clock', 'warning'),
    bus_change: buildLabel('bus', 'Bus change', 'bus', 'info'),
    bus_problem: buildLabel('emergency', 'Bus problem', 'bus-alert', 'danger'),
    message: buildLabel('messages', 'New message', 'message-text', 'info'),
    notice: buildLabel('notices', 'School notice', 'bullhorn', 'info'),
    day_unresolved: buildLabel('office', 'Day not closed', 'flag-checkered', 'danger'),
    join_request: buildLabel('office', 'Request to join', 'account-question', 'info'),
    deletion_request: buildLabel('office', 'Deletion request', 'delete-clock', 'neutral'),
};

export function formatNotificationBody({ kind, body }: UserNotification): string {
    const isUserText = kind === 'notice';
    return isUserText ? body : markLeftToRight(body);
}

export function isHighPriority(kind: NotificationKind): boolean {
    return NOTIFICATION_LABELS[kind].category === 'emergency';
}
