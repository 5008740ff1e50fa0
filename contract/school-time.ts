import { DateTime } from 'luxon';
import { getSupportedTimezoneName } from './timezone-names';

/** Caches one format for each zone, because every request needs its school's date. */
function createZonedFormatter(
    parts: Intl.DateTimeFormatOptions,
): (instant: Date, timeZone: string) => string {
    const formatsByTimezone = new Map<string, Intl.DateTimeFormat>();
    return (instant, timeZone) => {
        const format =
            formatsByTimezone.get(timeZone) ??
            new Intl.DateTimeFormat('en-US', {
                ...parts,
                timeZone: getSupportedTimezoneName(timeZone),
            });
        formatsByTimezone.set(timeZone, format);
        return format.format(instant);
    };
}

const formatZonedDate = createZonedFormatter({ year: 'numeric', month: '2-digit', day: '2-digit' });

/** The calendar date in `timezone` at `instant`. */
export function getLocalDate(instant: Date, timezone: string): string {
    const [month, day, year] = formatZonedDate(instant, timezone).split('/');
    return `${year}-${month}-${day}`;
}

/** The wall-clock time in a time zone at an instant, as `HH:mm`. */
export const getLocalTime = createZonedFormatter({
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
});

export function toInstant(date: string, timeOfDay: string, timezone: string): Date {
    return DateTime.fromISO(`${date}T${timeOfDay}`, { zone: timezone }).toJSDate();
}

export function addDays(date: string, dayCount: number): string {
    return DateTime.fromISO(date, { zone: 'utc' })
        .plus({ days: dayCount })
        .toFormat('yyyy-MM-dd', { locale: 'en-US' });
}

/** "Wednesday 3 February", for text that the server writes and no device's locale can reformat. */
export function formatDateInText(date: string): string {
    return DateTime.fromISO(date, { zone: 'utc' }).toFormat('cccc d LLLL', { locale: 'en-US' });
}

export function addMinutes(instant: Date, minuteCount: number): Date {
    return new Date(instant.getTime() + minuteCount * 60_000);
}

/** Reads a time as people type it (`15:00`, `15.00`, `1500`, `3pm`, `3:05 p.m.`) into `HH:mm`. */
export function parseTimeOfDay(text: string): string | null {
    const match = /^(\d{1,2})(?:[:.h ]?([0-5]\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/i.exec(text.trim());
    if (!match) return null;
    const [, hourText, minuteText = '00', meridiem] = match;
    const typedHour = Number(hourText);
    if (meridiem ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;
    // "3:15" could be either half of the day, and nothing at a school happens at 03:15.
    if (!meridiem && hourText?.length === 1 && typedHour < 7) return null;
    const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
    const hour = meridiem ? (typedHour % 12) + afternoonOffset : typedHour;
    return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
