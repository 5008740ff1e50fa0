import type { UserNotification } from '../../contract/notification';
import { sortNewestFirst } from '../../contract/paging';
import { isHighPriority } from './notificationLabels';

const MINUTE_MS = 60_000;
const MAX_AGE_MS = 15 * MINUTE_MS;
const MAX_HIGH_PRIORITY_AGE_MS = 6 * 60 * MINUTE_MS;

export const MAX_MISSED_BANNER_COUNT = 3;

function getSubjectKey({ pickupId, subjectId, id }: UserNotification): string {
    return pickupId ?? subjectId ?? id;
}

function selectLatest(newestFirst: UserNotification[], sinceTime: number): UserNotification[] {
    const subjectKeys = newestFirst.map(getSubjectKey);
    return newestFirst
        .filter((notification, index) => subjectKeys.indexOf(getSubjectKey(notification)) === index)
        .filter(({ sentAt }) => Date.parse(sentAt) >= sinceTime)
        .slice(0, MAX_MISSED_BANNER_COUNT);
}

/**
 * Of the notifications missed while disconnected, those that still get a banner: for each priority,
 * the latest of a few recent subjects. High priority comes last, so that it ends up on top.
 */
export function selectMissedBanners(
    missed: readonly UserNotification[],
    now: Date,
): UserNotification[] {
    const newestFirst = sortNewestFirst(missed);
    const highPriority = newestFirst.filter(({ kind }) => isHighPriority(kind));
    const normalPriority = newestFirst.filter(({ kind }) => !isHighPriority(kind));
    return [
        ...selectLatest(highPriority, now.getTime() - MAX_HIGH_PRIORITY_AGE_MS),
        ...selectLatest(normalPriority, now.getTime() - MAX_AGE_MS),
    ].reverse();
}
