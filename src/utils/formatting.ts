import { getLocales } from 'expo-localization';
import { getSupportedTimezoneName } from '../../contract/timezone-names';

/** Formats in the device's locale and one school's time zone. */
export type Formatters = {
    /** An ISO timestamp as "3:05 PM". */
    formatTime: (timestamp: string) => string;
    /** An ISO timestamp as "Feb 3, 3:05 PM". */
    formatDateTime: (timestamp: string) => string;
    /** `YYYY-MM-DD` as "Feb 3". */
    formatShortDate: (date: string) => string;
    /** `YYYY-MM-DD` as "Wed, Feb 3". */
    formatDate: (date: string) => string;
    /** `YYYY-MM-DD` as "Wednesday, February 3, 2027". */
    formatLongDate: (date: string) => string;
    /** `YYYY-MM-DD` as "February 2027". */
    formatMonth: (date: string) => string;
    /** `YYYY-MM-DD` as "Wed". */
    formatWeekday: (date: string) => string;
    /** `HH:mm` as "3:05 PM". */
    formatTimeOfDay: (timeOfDay: string) => string;
};

const TIME_PARTS = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_PARTS = { month: 'short', day: 'numeric' } as const;

// Constructing an Intl.DateTimeFormat is slow enough to show in a long list.
const formattersByTimezone = new Map<string, Formatters>();

function createFormatter(
    timeZone: string,
    parts: Intl.DateTimeFormatOptions,
): (isoText: string) => string {
    const format = new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...parts, timeZone });
    return (isoText) => format.format(new Date(isoText));
}

function createFormatters(timezone: string): Formatters {
    // A bare date or time has no zone. It is parsed as UTC, so it is formatted as UTC.
    const formatUtcTime = createFormatter('UTC', TIME_PARTS);
    return {
        formatTime: createFormatter(timezone, TIME_PARTS),
        formatDateTime: createFormatter(timezone, { ...DAY_PARTS, ...TIME_PARTS }),
        formatShortDate: createFormatter('UTC', DAY_PARTS),
        formatDate: createFormatter('UTC', { ...DAY_PARTS, weekday: 'short' }),
        formatLongDate: createFormatter('UTC', { dateStyle: 'full' }),
        formatMonth: createFormatter('UTC', { month: 'long', year: 'numeric' }),
        formatWeekday: createFormatter('UTC', { weekday: 'short' }),
        formatTimeOfDay: (timeOfDay) => formatUtcTime(`2000-01-01T${timeOfDay}:00Z`),
    };
}

export function getFormatters(timezone: string): Formatters {
    const formatters =
        formattersByTimezone.get(timezone) ?? createFormatters(getSupportedTimezoneName(timezone));
    formattersByTimezone.set(timezone, formatters);
    return formatters;
}
