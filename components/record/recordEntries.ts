import {
    HAND_OVER_METHOD_LABELS,
    type FailedAttempt,
    type PickupRecord,
    type RecordedEmergency,
} from '../../contract/record';
import { REFUSAL_TITLES } from '../../contract/refusals';
import { joinDetails } from '../../contract/text';
import {
    formatEventDetail,
    getEventAppearance,
    type StatusAppearance,
} from '../../src/utils/pickupLabels';

/** `recordedAt` orders the entries. `occurredAt` is earlier for an offline or paper action. */
export type RecordEntry = StatusAppearance & {
    key: string;
    recordedAt: string;
    occurredAt: string;
    detail: string;
};

export function toAttemptEntry({ id, at, refusal, method, staffName }: FailedAttempt): RecordEntry {
    const detail = `${HAND_OVER_METHOD_LABELS[method]} checked by ${staffName}`;
    return {
        key: id,
        recordedAt: at,
        occurredAt: at,
        label: REFUSAL_TITLES[refusal],
        detail,
        icon: 'shield-remove',
        tone: 'danger',
    };
}

function toEmergencyEntry({
    id,
    raisedAt,
    fetcherName,
    reason,
    raisedByName,
    withdrawnAt,
}: RecordedEmergency): RecordEntry {
    const detail = joinDetails(
        `named ${fetcherName}`,
        reason,
        `by ${raisedByName}`,
        withdrawnAt && 'later changed or withdrawn',
    );
    return {
        key: id,
        recordedAt: raisedAt,
        occurredAt: raisedAt,
        label: 'Emergency pickup',
        detail,
        icon: 'alert-octagon',
        tone: 'danger',
    };
}

export function listRecordEntries({
    events,
    failedAttempts,
    emergencies,
}: PickupRecord): RecordEntry[] {
    const eventEntries = events.map((event) => ({
        ...getEventAppearance(event),
        key: String(event.id),
        recordedAt: event.serverTime,
        occurredAt: event.deviceTime ?? event.serverTime,
        detail: formatEventDetail(event),
    }));
    return [
        ...eventEntries,
        ...failedAttempts.map(toAttemptEntry),
        ...emergencies.map(toEmergencyEntry),
    ].sort((first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt));
}
