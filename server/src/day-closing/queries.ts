import {
    LATE_ESCALATION_MINUTES,
    type DayClosing,
    type UnresolvedPickup,
} from '../../../contract/day-closing';
import { PRESENT_STATUSES, UNRESOLVED_STATUSES } from '../../../contract/pickup-status';
import { addMinutes } from '../../../contract/school-time';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { PICKUP_ROWS } from '../pickups/queries';
import type { Actor } from '../session/authenticate';

type UnresolvedDay = { schoolId: string; date: string; unresolvedCount: number };

export type LateAlert = {
    audience: 'guardians' | 'office';
    schoolId: string;
    pickupId: string;
    studentId: string;
    studentName: string;
};

/** Whether any child was at school on `date`. An absence reported from home does not count. */
function buildAttendanceCheck(schoolId: Sql | string, date: Sql | string): Sql {
    return sql`EXISTS (
        SELECT FROM pickups
        WHERE school_id = ${schoolId} AND date = ${date}
            AND status <> 'scheduled' AND outcome IS DISTINCT FROM 'absent'
    )`;
}

/**
 * A day without attendance is an outage if it comes within three school days of one with it.
 * Otherwise the school is still setting up, or is on a break that its calendar lacks.
 */
const FOLLOWS_ATTENDANCE = sql`EXISTS (
    SELECT FROM (
        SELECT date FROM opened_days earlier
        WHERE school_id = opened_days.school_id AND date < opened_days.date
            AND EXISTS (SELECT FROM pickups WHERE school_id = earlier.school_id AND date = earlier.date)
        ORDER BY date DESC LIMIT 3
    ) recent
    WHERE ${buildAttendanceCheck(sql`opened_days.school_id`, sql`recent.date`)}
)`;

const UNRESOLVED_COUNT = sql`CASE
    WHEN ${buildAttendanceCheck(sql`opened_days.school_id`, sql`opened_days.date`)}
        OR (opened_days.closed_at IS NULL AND ${FOLLOWS_ATTENDANCE})
    THEN (
        SELECT count(*) FROM pickups
        WHERE school_id = opened_days.school_id AND date = opened_days.date
            AND status = ANY (${UNRESOLVED_STATUSES})
    )
    ELSE 0
END`;

export function listUnresolvedPickups(
    { database }: Context,
    schoolId: string,
    date: string,
): Promise<UnresolvedPickup[]> {
    return database.query(sql`
        SELECT pickups.*, classes.label AS class_label
        FROM ${PICKUP_ROWS} pickups
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        WHERE pickups.school_id = ${schoolId} AND pickups.date = ${date}
            AND pickups.status = ANY (${UNRESOLVED_STATUSES})
        ORDER BY students.name
    `);
}

/** A closing lapses when a later move makes one of the date's pickups unresolved again. */
export function getDaySummary(
    { database, clock }: Context,
    schoolId: string,
    date: string,
): Promise<Omit<DayClosing, 'date' | 'unresolvedPickups'>> {
    return database.queryOne(sql`
        SELECT counted.pickup_count, opened_days.closed_at, users.name AS closed_by_name,
            NOT ${buildAttendanceCheck(schoolId, date)} AND ${date} < (
                SELECT (${clock.now()}::timestamptz AT TIME ZONE timezone)::date FROM schools WHERE id = ${schoolId}
            ) AS has_no_attendance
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
