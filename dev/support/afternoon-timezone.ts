import { getLocalTime } from '../../contract/school-time';

/** A zone where it is early afternoon, so that a dismissal can run on the real clock at any hour. */
export function findAfternoonTimezone(now: Date): string {
    const timezones = Intl.supportedValuesOf('timeZone');
    const timezone = timezones.find((zone) => getLocalTime(now, zone).startsWith('14:'));
    if (!timezone) throw new Error(`No time zone is in hour 14 at ${now.toISOString()}`);
    return timezone;
}
