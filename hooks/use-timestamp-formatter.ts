import { getLocalDate } from '../contract/school-time';
import { getFormatters } from '../src/utils/formatting';
import { useIdentity } from './use-identity';
import { useServerTime } from './use-server-time';

/** Every time zone's midnight falls on a quarter of an hour. */
const REFRESH_INTERVAL_MS = 15 * 60_000;

/**
 * Formats as "3:05 PM" today and "Feb 3, 3:05 PM" on another day. The time zone is that of the
 * school of `userId`, one of the account's users, and by default that of the acting user's.
 */
export function useTimestampFormatter(userId?: string): (timestamp: string) => string {
    const { account, school: actingSchool } = useIdentity();
    const schoolId = account.users.find(({ id }) => id === userId)?.schoolId;
    const { timezone } = account.schools.find(({ id }) => id === schoolId) ?? actingSchool;
    const today = getLocalDate(new Date(useServerTime(REFRESH_INTERVAL_MS)), timezone);
    const { formatTime, formatDateTime } = getFormatters(timezone);
    return (timestamp) =>
        getLocalDate(new Date(timestamp), timezone) === today
            ? formatTime(timestamp)
            : formatDateTime(timestamp);
}
