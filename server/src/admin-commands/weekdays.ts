import { WEEKDAY_NAMES } from '../../../contract/school';

const DAYS_PER_WEEK = 7;

function parseWeekday(token: string): number {
    if (/^[0-7]$/.test(token)) return Number(token) || DAYS_PER_WEEK;
    const index = WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(token));
    if (token.length >= 2 && index >= 0) return index + 1;
    throw new Error(`--weekdays has no day "${token}". Use a list or range such as mon-fri.`);
}

/** A range may wrap around the end of the week, as in `sun-thu`. */
function parseWeekdayRange(range: string): number[] {
    const days = range.split('-').map(parseWeekday);
    const [first, last] = days;
    if (!first || !last || days.length > 2) return days;
    const length = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
    return Array.from({ length }, (_, offset) => ((first - 1 + offset) % DAYS_PER_WEEK) + 1);
}

/** Parses `mon-fri`, `Sunday to Thursday`, `Mon, Tue, Thu` or `1-5` into sorted ISO weekdays. */
export function parseWeekdays(text: string): number[] {
    const ranges = text
        .trim()
        .toLowerCase()
        .replace(/\s*(-|–|\.\.|\bto\b)\s*/g, '-')
        .split(/[\s,;/]+/);
    return [...new Set(ranges.flatMap(parseWeekdayRange))].toSorted();
}
