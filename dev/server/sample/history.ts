import { sql, type Database } from '../../../server/src/database/database';
import { runTransaction } from '../../../server/src/database/transaction';
import type { NewSample } from './types';

const HISTORY_DAY_COUNT = 27;
const ABSENCE_PROBABILITY = 0.03;
const LATE_PROBABILITY = 0.03;
const PIN_PROBABILITY = 0.15;

/** One row for each student and earlier weekday, following the student's usual way home. */
async function createHistoryTable(database: Database, { school }: NewSample): Promise<void> {
    await database.query(sql`SELECT setseed(0.42)`);
    await database.query(sql`
        CREATE TEMP TABLE history ON COMMIT DROP AS
        WITH days AS (
            SELECT ${school.getToday()}::date - day_offset AS date,
                (11 + random() * 12) * interval '1 minute' AS duration
            FROM generate_series(1, ${HISTORY_DAY_COUNT}::integer) day_offset
        ), plans AS (
            SELECT gen_random_uuid() AS id, students.school_id, students.id AS student_id, days.date,
                students.route_id, routes.name || ' (' || routes.vehicle || ')' AS route_label,
                stops.label AS stop_label, guardian.id AS guardian_id, guardian.name AS guardian_name,
                links.relation, teams.gate, teacher.user_id AS teacher_id,
                coalesce(routes.driver_id, teams.lead_id, member.user_id) AS released_by,
                (days.date + coalesce(classes.dismissal_time, schools.dismissal_time))
                    AT TIME ZONE schools.timezone AS dismissal_at,
                CASE
                    WHEN random() < ${ABSENCE_PROBABILITY} THEN 'absent'
                    WHEN routes.id IS NULL THEN 'gate'
                    ELSE 'bus'
                END AS kind,
                CASE
                    WHEN routes.id IS NOT NULL THEN (4 + random() * 3) * interval '1 minute'
                    WHEN random() < ${LATE_PROBABILITY}
                        THEN (schools.late_after_minutes + 2 + random() * 20) * interval '1 minute'
                    ELSE interval '1 minute' + random() * days.duration
                END AS wait,
                CASE WHEN random() < ${PIN_PROBABILITY} THEN 'pin' ELSE 'qr' END AS method
            FROM days
            JOIN students ON students.school_id = ${school.id}
            JOIN schools ON schools.id = students.school_id
            JOIN classes ON classes.id = students.class_id
            JOIN teams ON teams.id = classes.team_id
            JOIN guardian_links links ON links.student_id = students.id AND links.is_primary
            JOIN users guardian ON guardian.id = links.guardian_id
            CROSS JOIN LATERAL (SELECT user_id FROM class_teachers WHERE class_id = classes.id LIMIT 1) teacher
            CROSS JOIN LATERAL (SELECT user_id FROM team_members WHERE team_id = teams.id LIMIT 1) member
            LEFT JOIN routes ON routes.id = students.route_id
            LEFT JOIN route_stops stops ON stops.id = students.stop_id
            WHERE extract(isodow FROM days.date) <= 5
        )
        SELECT *, CASE WHEN kind <> 'absent' THEN dismissal_at + wait END AS released_at FROM plans
    `);
}

async function insertClosedDays(database: Database, adminId: string): Promise<void> {
    await database.query(sql`
        INSERT INTO opened_days (school_id, date, synced_at, ended_unresolved, closed_by, closed_at)
        SELECT school_id, date, min(dismissal_at), false, ${adminId}, max(released_at) + interval '30 minutes'
        FROM history GROUP BY school_id, date
    `);
}

async function insertPickups(database: Database): Promise<void> {
    await database.query(sql`
        INSERT INTO pickups (id, school_id, student_id, date, updated_at, status, outcome, released_by,
            released_at, plan_source, mode, route_id, dismissal_at)
        SELECT id, school_id, student_id, date, coalesce(released_at, dismissal_at), status, outcome,
            CASE WHEN kind <> 'absent' THEN released_by END, released_at, 'default',
            CASE WHEN route_id IS NULL THEN 'guardian' ELSE 'bus' END::pickup_mode, route_id, dismissal_at
        FROM history
        JOIN (VALUES ('gate', 'released', NULL), ('bus', 'arrived_home', NULL), ('absent', 'cancelled', 'absent'))
            results (kind, status, outcome) USING (kind)
    `);
    await database.query(sql`
        INSERT INTO releases (pickup_id, method, holder_id, collector_name, collector_relation,
            authorised_by, gate, released_by, released_at)
        SELECT id, method, guardian_id, guardian_name, relation, guardian_id, gate, released_by, released_at
        FROM history WHERE kind = 'gate'
    `);
}

async function insertPickupEvents(database: Database): Promise<void> {
    await database.query(sql`
        INSERT INTO pickup_events (pickup_id, move, from_status, to_status, outcome, actor_id, detail, server_time)
        SELECT id, move, from_status, to_status, CASE WHEN kind = 'absent' THEN 'absent' END, actor_id,
            detail, server_time
        FROM history
        JOIN LATERAL (VALUES
            ('{absent}'::text[], 'cancel', 'scheduled', 'cancelled', teacher_id, NULL,
                dismissal_at - interval '25 minutes'),
            ('{gate,bus}', 'clock_in', 'scheduled', 'clocked_in', teacher_id, NULL,
                dismissal_at - interval '20 minutes'),
            ('{gate,bus}', 'dismiss', 'clocked_in', 'awaiting', NULL, NULL, dismissal_at),
            ('{gate}', 'verify', 'awaiting', 'verified', released_by, 'with ' || guardian_name,
                released_at - interval '10 seconds'),
            ('{gate}', 'release', 'verified', 'released', released_by,
                'with ' || guardian_name || ' at ' || gate, released_at),
            ('{bus}', 'board', 'awaiting', 'on_bus', released_by, route_label, released_at),
            ('{bus}', 'drop', 'on_bus', 'arrived_home', released_by, 'at ' || stop_label,
                released_at + interval '18 minutes')
        ) events (kinds, move, from_status, to_status, actor_id, detail, server_time) ON kind = ANY (kinds)
        ORDER BY server_time
    `);
}

/** Routes and weekly plans were entered a moment ago, but stand for plans of many weeks. */
async function clearStandingPlanChanges(database: Database, schoolId: string): Promise<void> {
    await database.query(sql`
        UPDATE pickups SET plan_changed_at = NULL
        WHERE school_id = ${schoolId} AND plan_source IN ('default', 'weekly')
    `);
}

/** The API acts only on today, so the earlier days are inserted directly. */
export function seedHistory(sample: NewSample): Promise<void> {
    return runTransaction(sample.school.context, async ({ database }) => {
        await createHistoryTable(database, sample);
        await clearStandingPlanChanges(database, sample.school.id);
        await insertClosedDays(database, sample.logins.admin.id);
        await insertPickups(database);
        await insertPickupEvents(database);
    });
}
