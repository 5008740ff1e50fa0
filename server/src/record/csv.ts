import { stringify } from 'csv-stringify/sync';
import { groupBy } from '../../../contract/collections';
import { CORRECTION_MOVES } from '../../../contract/pickup-status';
import type { PickupEvent } from '../../../contract/pickups';
import {
    formatAuthority,
    HAND_OVER_METHOD_LABELS,
    type FailedAttempt,
} from '../../../contract/record';
import { REFUSAL_TITLES } from '../../../contract/refusals';
import { addDays, getLocalTime } from '../../../contract/school-time';
import { getEventLabel, getPickupStatusLabel } from '../../../contract/status-labels';
import type { Context } from '../context';
import { listPickupEvents } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { listFailedAttempts, listRecordRows, type RecordFilter } from './queries';

const COLUMN_TITLES = [
    'Date',
    'Student',
    'Class',
    'Status',
    'Collected by',
    'Relation or route',
    'On the authority of',
    'Method',
    'Gate',
    'Released by',
    'Released at',
    'Failed attempts',
    'Corrections',
];

/** `escape_formulas` keeps a name that starts with `=`, `+`, `-` or `@` as text in a spreadsheet. */
const CSV_OPTIONS = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' };

function formatAttempt({ at, refusal, staffName }: FailedAttempt, timezone: string): string {
    return `${REFUSAL_TITLES[refusal]} at ${getLocalTime(new Date(at), timezone)} (${staffName})`;
}

function formatCorrection(event: PickupEvent, timezone: string): string {
    const time = getLocalTime(new Date(event.serverTime), timezone);
    return `${getEventLabel(event)} at ${time} (${event.actorName}): ${event.reason}`;
}

async function buildDayLines(
    context: Context,
    { schoolId, timezone }: Actor,
    filter: RecordFilter,
): Promise<string> {
    const rows = await listRecordRows(context, schoolId, filter);
    if (rows.length === 0) return '';
    const pickupIds = rows.map(({ id }) => id);
    const attemptsByPickupId = groupBy(
        await listFailedAttempts(context, pickupIds),
        ({ pickupId }) => pickupId,
    );
    const correctionsByPickupId = groupBy(
        await listPickupEvents(context, pickupIds, CORRECTION_MOVES),
        ({ pickupId }) => pickupId,
    );
    const lines = rows.map((row) => [
        row.date,
        row.studentName,
        row.classLabel,
        getPickupStatusLabel(row.status, row.outcome),
        row.collectorName,
        row.collectorRelation,
        formatAuthority(row),
        row.method && HAND_OVER_METHOD_LABELS[row.method],
        row.gate,
        row.releasedByName,
        row.releasedAt && getLocalTime(new Date(row.releasedAt), timezone),
        attemptsByPickupId
            .get(row.id)
            ?.map((attempt) => formatAttempt(attempt, timezone))
            .join(' | '),
        correctionsByPickupId
            .get(row.id)
            ?.map((event) => formatCorrection(event, timezone))
            .join(' | '),
    ]);
    return stringify(lines, CSV_OPTIONS);
}

/** Works one date at a time, so that a month's export never holds up the gate. */
export async function buildRecordCsv(
    context: Context,
    actor: Actor,
    filter: RecordFilter,
): Promise<string> {
    // Excel needs the byte order mark to read the file as UTF-8.
    let csv = stringify([COLUMN_TITLES], { ...CSV_OPTIONS, bom: true });
    for (let date = filter.fromDate; date <= filter.toDate; date = addDays(date, 1)) {
        csv += await buildDayLines(context, actor, { ...filter, fromDate: date, toDate: date });
    }
    return csv;
}
