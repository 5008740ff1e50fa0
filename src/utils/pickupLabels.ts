import type { IconName } from '../../components/ui/Icon';
import type { CancelOutcome, PickupMove, PickupStatus } from '../../contract/pickup-status';
import {
    PAPER_RELEASE_REASON,
    type Pickup,
    type PickupEvent,
    type PickupMode,
} from '../../contract/pickups';
import type { Tone } from '../theme';

export type StatusAppearance = { label: string; icon: IconName; tone: Tone };

const APPEARANCE_BY_STATUS: Record<PickupStatus, StatusAppearance> = {
    scheduled: { label: 'Scheduled', icon: 'calendar-clock', tone: 'neutral' },
    clocked_in: { label: 'Clocked in', icon: 'school', tone: 'info' },
    awaiting: { label: 'Awaiting pickup', icon: 'bell-ring', tone: 'warning' },
    verified: { label: 'Verified', icon: 'shield-check', tone: 'info' },
    released: { label: 'Released', icon: 'check-circle', tone: 'success' },
    on_bus: { label: 'On the bus', icon: 'bus-school', tone: 'info' },
    arrived_home: { label: 'Arrived home', icon: 'home-heart', tone: 'success' },
    cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
};

const APPEARANCE_BY_OUTCOME: Record<CancelOutcome, StatusAppearance> = {
    absent: { label: 'Absent', icon: 'account-off', tone: 'neutral' },
    walked_home: { label: 'Walked home', icon: 'walk', tone: 'success' },
    other: APPEARANCE_BY_STATUS.cancelled,
};

/** Moves that the name of their new status would not explain. */
const LABEL_BY_MOVE: Partial<Record<PickupMove, string>> = {
    revoke_verification: 'Not released',
    emergency_release: 'Released without a code',
    drop: 'Dropped off',
    return_to_school: 'Taken back to school',
    reinstate: 'Found at school',
    undo_clock_in: 'Clock-in undone',
    undo_release: 'Release undone',
    undo_arrival: 'Arrival undone',
    undo_board: 'Boarding undone',
    undo_drop: 'Drop-off undone',
    undo_cancel_to_scheduled: 'Cancellation undone',
    undo_cancel_to_clocked_in: 'Cancellation undone',
    undo_cancel_to_awaiting: 'Cancellation undone',
};

export const MODE_APPEARANCES: Record<PickupMode, { label: string; icon: IconName }> = {
    guardian: { label: 'Guardian', icon: 'account-heart' },
    fetcher: { label: 'Approved fetcher', icon: 'account-check' },
    bus: { label: 'Bus', icon: 'bus-school' },
    cab: { label: 'Cab', icon: 'taxi' },
    one_time: { label: 'One-time picker', icon: 'account-clock' },
    walk: { label: 'Walks home', icon: 'walk' },
};

export function getStatusAppearance(
    status: PickupStatus,
    outcome: CancelOutcome | null = null,
): StatusAppearance {
    return outcome ? APPEARANCE_BY_OUTCOME[outcome] : APPEARANCE_BY_STATUS[status];
}

export function getEventAppearance(
    event: Pick<PickupEvent, 'move' | 'toStatus' | 'outcome'>,
): StatusAppearance {
    const appearance = getStatusAppearance(event.toStatus, event.outcome);
    return { ...appearance, label: LABEL_BY_MOVE[event.move] ?? appearance.label };
}

type PlanSummary = Pick<Pickup, 'mode' | 'collectorName'> &
    Partial<Pick<Pickup, 'emergency' | 'emergencyReason'>>;

function getPlanLabel({ mode, emergency, emergencyReason }: PlanSummary): string {
    if (!emergency) return MODE_APPEARANCES[mode].label;
    return emergencyReason === PAPER_RELEASE_REASON ? emergencyReason : 'Emergency pickup';
}

/** "Ana Ruiz · Approved fetcher", or only the mode when the plan names nobody. */
export function formatPlan(plan: PlanSummary): string {
    const label = getPlanLabel(plan);
    return plan.collectorName ? `${plan.collectorName} · ${label}` : label;
}

export function formatEventDetail({ detail, reason, actorName }: PickupEvent): string {
    return [detail, reason, actorName && `by ${actorName}`].filter(Boolean).join(' · ');
}
