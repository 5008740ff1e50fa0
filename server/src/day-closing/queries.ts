import { LATE_ESCALATION_MINUTES, type DayClosing } from '../../../contract/day-closing';
import { PRESENT_STATUSES, UNRESOLVED_STATUSES } from '../../../contract/pickup-status';
import { addMinutes } from '../../../contract/school-time';
import type { Context } from '../context';
import { sql } from '../database/database';
import { listPickups, type NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';

type UnresolvedDay = { schoolId: string; date: string; unresolvedCount: number };

export type LateAlert = {
    audience: 'guardians' | 'office';
    schoolId: string;
    pickupId: string;
    studentId: string;
    studentName: string;
};

/** Zero for a date on which no child was clocked in, as before a school's first dismissal. */
const UNRESOLVED_COUNT = sql`(
    SELECT CASE
        WHEN bool_and(status = 'scheduled' OR outcome IS NOT DISTINCT FROM 'absent') THEN 0
        ELSE count(*) FILTER (WHERE status = ANY (${UNRESOLVED_STATUSES}))
    END
    FROM pickups
    WHERE school_id = opened_days.school_id AND date = opened_days.date
)`;

export function listUnresolvedPickups(
    context: Context,
    schoolId: string,
    date: string,
): Promise<NamedPickup[]> {
    return listPickups(
        context,
        sql`school_id = ${schoolId} AND date = ${date} AND status = ANY (${UNRESOLVED_STATUSES})`,
    );
}

/** A closing lapses when a later move makes one of the date's pickups unresolved again. */
export function getDaySummary(
    { database }: Context,
    schoolId: string,
    date: string,
): Promise<Pick<DayClosing, 'pickupCount' | 'closedAt' | 'closedByName'>> {
    return database.queryOne(sql`
        SELECT counted.pickup_count, opened_days.closed_at, users.name AS closed_by_name
        FROM (SELECT count(*) AS pickup_count FROM pickups WHERE school_id = ${schoolId} AND date = ${date}) counted
        LEFT JOIN opened_days ON opened_days.school_id = ${schoolId} AND opened_days.date = ${date}
            AND NOT EXISTS (
                SELECT FROM pickups
                WHERE school_id = ${schoolId} AND date = ${date} AND opened_days.closed_at < (
                    SELECT max(server_time) FROM pickup_events
                    WHERE pickup_id = pickups.id AND to_status = ANY (${UNRESOLVED_STATUSES})
                )
            )
        LEFT JOIN users ON users.id = opened_days.closed_by
    `);
}

export function listUnresolvedDays(
    { database }: Context,
    schoolId: string,
): Promise<UnresolvedDay[]> {
    return database.query(sql`
        SELECT * FROM (
            SELECT school_id, date, ${UNRESOLVED_COUNT} AS unresolved_count
            FROM opened_days
            WHERE school_id = ${schoolId} AND ended_unresolved
        ) days
        WHERE unresolved_count > 0
        ORDER BY date
    `);
}

export async function markDayClosed(
    { database, clock }: Context,
    actor: Actor,
    date: string,
): Promise<void> {
    const now = clock.now();
    await database.query(sql`
        INSERT INTO opened_days (school_id, date, synced_at, closed_by, closed_at)
        VALUES (${actor.schoolId}, ${date}, ${now}, ${actor.userId}, ${now})
        ON CONFLICT (school_id, date)
        DO UPDATE SET closed_by = excluded.closed_by, closed_at = excluded.closed_at
    `);
}

export async function markDayUnresolved(
    { database }: Context,
    schoolId: string,
    date: string,
): Promise<void> {
    await database.query(sql`
        UPDATE opened_days SET ended_unresolved = true WHERE school_id = ${schoolId} AND date = ${date}
    `);
}

/** Counts each date once, after it has passed. */
export function reviewEndedDays({ database, clock }: Context): Promise<UnresolvedDay[]> {
    return database.query(sql`
        UPDATE opened_days SET ended_unresolved = ${UNRESOLVED_COUNT} > 0
        FROM schools
        WHERE schools.id = opened_days.school_id
            AND ended_unresolved IS NULL
            AND date < (${clock.now()}::timestamptz AT TIME ZONE schools.timezone)::date
        RETURNING school_id, date, ${UNRESOLVED_COUNT} AS unresolved_count
    `);
}

/** Returns the alerts that are newly due: first to a child's guardians, later to the office. */
export function insertDueLateAlerts({ database, clock }: Context): Promise<LateAlert[]> {
    const now = clock.now();
    return database.query(sql`
        WITH raised AS (
            INSERT INTO late_alerts (pickup_id, audience, raised_at)
            SELECT pickups.id, CASE WHEN earlier.pickup_id IS NULL THEN 'guardians' ELSE 'office' END, ${now}
            FROM schools
            JOIN pickups ON pickups.school_id = schools.id
                AND pickups.date = (${now}::timestamptz AT TIME ZONE schools.timezone)::date
            LEFT JOIN late_alerts earlier ON earlier.pickup_id = pickups.id AND earlier.audience = 'guardians'
            WHERE pickups.status = ANY (${PRESENT_STATUSES})
                AND pickups.dismissal_at + make_interval(mins => schools.late_after_minutes) <= ${now}
                AND (earlier.raised_at > ${addMinutes(now, -LATE_ESCALATION_MINUTES)}) IS NOT TRUE
            ORDER BY pickups.id
            ON CONFLICT DO NOTHING
            RETURNING pickup_id, audience
        )
        SELECT raised.*, pickups.school_id, pickups.student_id, students.name AS student_name
        FROM raised
        JOIN pickups ON pickups.id = raised.pickup_id
        JOIN students ON students.id = pickups.student_id
        ORDER BY students.name
    `);
}
