import { getLocalDate } from '../contract/school-time';
import { getFormatters } from '../src/utils/formatting';
import { useIdentity } from './use-identity';
import { useServerTime } from './use-server-time';

/** Every time zone's midnight falls on a quarter of an hour. */
const REFRESH_INTERVAL_MS = 15 * 60_000;

/** "3:05 PM" today and "Feb 3, 3:05 PM" on another day, in `timezone` or the acting school's. */
export function useTimestampLabel(timestamp: string, timezone?: string): string {
    const { school } = useIdentity();
    const now = new Date(useServerTime(REFRESH_INTERVAL_MS));
    const zone = timezone ?? school.timezone;
    const { formatTime, formatDateTime } = getFormatters(zone);
    const isToday = getLocalDate(new Date(timestamp), zone) === getLocalDate(now, zone);
    return isToday ? formatTime(timestamp) : formatDateTime(timestamp);
}
