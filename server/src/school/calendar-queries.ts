import type { CalendarPeriod } from '../../../contract/school';
import type { Context } from '../context';
import { sql } from '../database/database';

/** Within a run of consecutive dates, the date minus the row number is constant. */
export function listCalendarPeriods(
    { database }: Context,
    schoolId: string,
    fromDate: string,
): Promise<CalendarPeriod[]> {
    return database.query(sql`
        SELECT min(date) AS start_date, max(date) AS end_date, kind, label, dismissal_time
        FROM (
            SELECT *,
                date - (row_number() OVER (PARTITION BY kind, label, dismissal_time ORDER BY date))::int AS run_key
            FROM calendar_days
            WHERE school_id = ${schoolId} AND date >= ${fromDate}
        ) days
        GROUP BY kind, label, dismissal_time, run_key
        ORDER BY start_date
    `);
}

export async function upsertCalendarDays(
    { database }: Context,
    schoolId: string,
    { startDate, endDate, kind, label, dismissalTime }: CalendarPeriod,
): Promise<void> {
    // A half day is a school day even on a Saturday, so a range of them skips closed weekdays.
    const skipsClosedWeekdays = kind === 'half_day' && startDate !== endDate;
    await database.query(sql`
        INSERT INTO calendar_days (school_id, date, kind, label, dismissal_time)
        SELECT schools.id, day::date, ${kind}, ${label}, ${kind === 'half_day' ? dismissalTime : null}
        FROM schools, generate_series(${startDate}::date, ${endDate}::date, interval '1 day') day
        WHERE schools.id = ${schoolId}
            AND (NOT ${skipsClosedWeekdays} OR extract(isodow FROM day) = ANY (schools.weekdays))
        ON CONFLICT (school_id, date) DO UPDATE
        SET kind = excluded.kind, label = excluded.label, dismissal_time = excluded.dismissal_time
    `);
}

export async function deleteCalendarDays(
    { database }: Context,
    schoolId: string,
    startDate: string,
    endDate: string,
): Promise<void> {
    await database.query(sql`
        DELETE FROM calendar_days
        WHERE school_id = ${schoolId} AND date BETWEEN ${startDate} AND ${endDate}
    `);
}
