import type { DateRange, DayReport } from '../../../contract/record';
import type { Context } from '../context';
import { sql } from '../database/database';

/** A hand-over before the bell has no wait. It counts as a hand-over, but not towards the times. */
export function listDayReports(
    { database }: Context,
    schoolId: string,
    { fromDate, toDate }: DateRange,
): Promise<DayReport[]> {
    return database.query(sql`
        SELECT pickups.date,
            count(pickups.released_at) AS hand_over_count,
            coalesce(max(wait.minutes) FILTER (WHERE wait.minutes BETWEEN 0 AND late_after_minutes), 0)
                AS dismissal_minutes,
            coalesce(percentile_cont(0.5) WITHIN GROUP (ORDER BY wait.minutes) FILTER (WHERE wait.minutes > 0), 0)
                AS median_wait_minutes,
            count(*) FILTER (WHERE coalesce(
                wait.minutes > late_after_minutes,
                pickups.outcome IS DISTINCT FROM 'absent' AND late_alerts.pickup_id IS NOT NULL
            )) AS late_count
        FROM pickups
        JOIN schools ON schools.id = pickups.school_id
        LEFT JOIN late_alerts ON late_alerts.pickup_id = pickups.id AND late_alerts.audience = 'guardians'
        CROSS JOIN LATERAL (SELECT date_part('epoch', released_at - dismissal_at) / 60 AS minutes) wait
        WHERE pickups.school_id = ${schoolId} AND pickups.date BETWEEN ${fromDate} AND ${toDate}
        GROUP BY pickups.date
        ORDER BY pickups.date
    `);
}
