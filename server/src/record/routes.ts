import {
    MAX_SCHOOL_RANGE_DAYS,
    MAX_STUDENT_RANGE_DAYS,
    recordEndpoints,
    type DateRange,
} from '../../../contract/record';
import { addDays } from '../../../contract/school-time';
import { assertUnrestrictedInSchool, omitRestricted } from '../access/restricted-employees';
import { requireSchoolRecords } from '../access/school-records';
import { createFieldError, requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { listPickupEvents } from '../pickups/queries';
import { buildRecordCsv } from './csv';
import {
    findPlanAuthorName,
    findStudentName,
    listEmergencies,
    listFailedAttempts,
    listRecordRows,
    listUnattributedAttempts,
} from './queries';
import { listDayReports } from './report-queries';

function assertValidRange({ fromDate, toDate }: DateRange, maxDayCount: number): void {
    if (fromDate <= toDate && toDate < addDays(fromDate, maxDayCount)) return;
    const message =
        fromDate > toDate
            ? 'The last day comes before the first.'
            : `Choose at most ${maxDayCount} days.`;
    throw createFieldError('toDate', message);
}

export const recordRoutes = [
    defineRoute(recordEndpoints.getDayRecord, async ({ context, actor, input: { date } }) => {
        const rows = await listRecordRows(context, actor.schoolId, {
            fromDate: date,
            toDate: date,
        });
        return {
            rows: omitRestricted(actor, rows),
            unattributedAttempts: await listUnattributedAttempts(context, actor, date),
        };
    }),

    defineRoute(
        recordEndpoints.getPickupRecord,
        async ({ context, actor, input: { date, studentId } }) => {
            const studentName = requireFound(
                await findStudentName(context, actor.schoolId, studentId),
                'student',
            );
            const [row] = await listRecordRows(context, actor.schoolId, {
                fromDate: date,
                toDate: date,
                studentId,
            });
            if (!row) return { studentName, record: null };
            const record = {
                ...row,
                enteredByName: await findPlanAuthorName(context, row.id),
                events: await listPickupEvents(context, [row.id]),
                failedAttempts: await listFailedAttempts(context, [row.id]),
                emergencies: await listEmergencies(context, row.id),
            };
            return { studentName, record };
        },
    ),

    defineRoute(recordEndpoints.exportRecord, async ({ context, actor, input }) => {
        if (input.studentId) {
            await requireSchoolRecords(context, actor.schoolId, 'students', [input.studentId]);
        } else {
            assertUnrestrictedInSchool(actor);
        }
        assertValidRange(input, input.studentId ? MAX_STUDENT_RANGE_DAYS : MAX_SCHOOL_RANGE_DAYS);
        const bytes = Buffer.from(await buildRecordCsv(context, actor, input));
        return { contentType: 'text/csv; charset=utf-8', fileName: 'pickup-record.csv', bytes };
    }),

    defineRoute(recordEndpoints.listDayReports, async ({ context, actor, input }) => {
        assertValidRange(input, MAX_SCHOOL_RANGE_DAYS);
        return listDayReports(context, actor.schoolId, input);
    }),
];
