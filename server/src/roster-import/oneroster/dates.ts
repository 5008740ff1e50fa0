import { DateTime } from 'luxon';
import { addDays } from '../../../../contract/school-time';
import { RowError, truncateText } from '../roster/values';
import type { DateRange } from './document';

/** The forms that an ISO date takes once a spreadsheet program has saved the file. */
const LOCAL_DATE_FORMATS = ['d/M/yy', 'M/d/yy', 'yyyy/M/d', 'd/MMM/yy', 'yyyyMMdd'];
const SPREADSHEET_EPOCH = '1899-12-30';

/** Returns every ISO date that `text` may mean. */
function listInterpretations(text: string): string[] {
    const isoDate = /^\d{4}-\d\d-\d\d/.exec(text)?.[0];
    if (isoDate) return [isoDate];
    if (/^\d{5}$/.test(text)) return [addDays(SPREADSHEET_EPOCH, Number(text))];
    const dateText = text.replace(/ \d+:.*/, '').replace(/[-. ]/g, '/');
    return LOCAL_DATE_FORMATS.flatMap(
        (format) =>
            DateTime.fromFormat(dateText, format, { zone: 'utc', locale: 'en-US' }).toISODate() ??
            [],
    );
}

/** A date such as 03/06/2024 is accepted whenever both of its meanings give the same answer. */
function testDate(text: string, predicate: (date: string) => boolean): boolean {
    if (/^(null)?$/i.test(text)) return true;
    const answers = new Set(listInterpretations(text).map(predicate));
    if (answers.size === 1) return answers.has(true);
    const problem = answers.size === 0 ? 'cannot be read' : 'could be day first or month first';
    throw new RowError(`The date “${truncateText(text)}” ${problem}. Write it as YYYY-MM-DD.`);
}

/** Both ends are inclusive, and a blank one is open. Throws a `RowError` if the answer is unclear. */
export function includesDate({ beginDate, endDate }: DateRange, date: string): boolean {
    return testDate(beginDate, (begin) => begin <= date) && testDate(endDate, (end) => date <= end);
}
