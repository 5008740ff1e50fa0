import type { IconName } from '../../components/ui/Icon';
import type { CancelOutcome, PickupStatus } from '../../contract/pickup-status';
import {
    PAPER_RELEASE_REASON,
    type Pickup,
    type PickupEvent,
    type PickupMode,
} from '../../contract/pickups';
import { getEventLabel, getPickupStatusLabel } from '../../contract/status-labels';
import { joinDetails } from '../../contract/text';
import type { Tone } from '../theme';

type StatusStyle = { icon: IconName; tone: Tone };
export type StatusAppearance = StatusStyle & { label: string };

const STYLE_BY_STATUS: Record<PickupStatus, StatusStyle> = {
    scheduled: { icon: 'calendar-clock', tone: 'neutral' },
    clocked_in: { icon: 'school', tone: 'info' },
    awaiting: { icon: 'bell-ring', tone: 'warning' },
    verified: { icon: 'shield-check', tone: 'info' },
    released: { icon: 'check-circle', tone: 'success' },
    on_bus: { icon: 'bus-school', tone: 'info' },
    arrived_home: { icon: 'home-heart', tone: 'success' },
    cancelled: { icon: 'close-circle', tone: 'neutral' },
};

const STYLE_BY_OUTCOME: Record<CancelOutcome, StatusStyle> = {
    absent: { icon: 'account-off', tone: 'neutral' },
    walked_home: { icon: 'walk', tone: 'success' },
    other: STYLE_BY_STATUS.cancelled,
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
    const style = outcome ? STYLE_BY_OUTCOME[outcome] : STYLE_BY_STATUS[status];
    return { ...style, label: getPickupStatusLabel(status, outcome) };
}

export function getEventAppearance(
    event: Pick<PickupEvent, 'move' | 'toStatus' | 'outcome'>,
): StatusAppearance {
    const label = getEventLabel(event);
    if (event.move === 'restricted_release') return { icon: 'shield-alert', tone: 'danger', label };
    return { ...getStatusAppearance(event.toStatus, event.outcome), label };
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
    return joinDetails(detail, reason, actorName && `by ${actorName}`);
}
