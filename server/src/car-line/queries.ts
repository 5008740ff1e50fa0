import type { CallableChild, CarLineEntry, LinePosition } from '../../../contract/car-line';
import { OPEN_STATUSES } from '../../../contract/pickup-status';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

const EXPECTED_BEFORE_DISMISSAL_MINUTES = 60;
/** Shorter, so that collecting a sibling at the bell does not call a child out of their club. */
const EXPECTED_BEFORE_CLUB_END_MINUTES = 15;

export type CallablePickup = CallableChild & { pickupId: string };

/** A gate that was renamed stays listed for as long as cars wait at it. */
export async function listGates(
    { database }: Context,
    { schoolId, today, userId }: Actor,
): Promise<string[]> {
    const rows = await database.query<{ gate: string }>(sql`
        SELECT gate
        FROM (
            SELECT gate, id IN (SELECT team_id FROM team_members WHERE user_id = ${userId}) AS is_own
            FROM teams WHERE school_id = ${schoolId}
            UNION ALL
            SELECT gate, false FROM car_line_entries WHERE school_id = ${schoolId} AND date = ${today}
        ) gates
        GROUP BY gate
        ORDER BY bool_or(is_own) DESC, gate
    `);
    return rows.map(({ gate }) => gate);
}

export function listCallablePickups(
    { database }: Context,
    { schoolId, today }: Actor,
    holderId: string,
): Promise<CallablePickup[]> {
    return database.query(sql`
        SELECT pickups.id AS pickup_id, pickups.student_id, students.name AS student_name, teams.gate,
            (pickups.mode = 'guardian' OR pickups.fetcher_id = ${holderId}) IS TRUE AS is_planned,
            pickups.dismissal_at - make_interval(mins => CASE
                WHEN pickups.club_name IS NULL THEN ${EXPECTED_BEFORE_DISMISSAL_MINUTES}::integer
                ELSE ${EXPECTED_BEFORE_CLUB_END_MINUTES}::integer
            END) AS expected_from
        FROM pickups
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN teams ON teams.id = coalesce(students.team_id, classes.team_id)
        WHERE pickups.student_id = ANY (ARRAY(
                SELECT student_id FROM guardian_access WHERE guardian_id = ${holderId}
                UNION ALL
                SELECT student_id FROM fetcher_access WHERE fetcher_id = ${holderId}
            ))
            AND students.school_id = ${schoolId}
            AND pickups.date = ${today}
            AND pickups.status = ANY (${OPEN_STATUSES})
            AND ${holderId} = ANY (ARRAY(SELECT holder_id FROM pickup_collectors WHERE pickup_id = pickups.id))
        ORDER BY students.name
    `);
}

export async function findLinePosition(
    { database }: Context,
    holderId: string,
    date: string,
): Promise<LinePosition | null> {
    const entry = await database.queryFirst<LinePosition>(sql`
        SELECT gate,
            (
                SELECT count(*) FROM car_line_entries ahead
                WHERE (ahead.school_id, ahead.date, ahead.gate) = (own.school_id, own.date, own.gate)
                    AND ahead.sequence <= own.sequence
            ) AS position,
            ARRAY(
                SELECT students.name
                FROM live_car_line_calls calls
                JOIN pickups ON pickups.id = calls.pickup_id
                JOIN students ON students.id = pickups.student_id
                WHERE calls.entry_id = own.id
                ORDER BY students.name
            ) AS student_names
        FROM car_line_entries own
        WHERE holder_id = ${holderId} AND date = ${date}
    `);
    return entry?.studentNames.length ? entry : null;
}

export function listEntries(
    { database }: Context,
    { schoolId, today, restrictedStudentIds }: Actor,
): Promise<CarLineEntry[]> {
    return database.query(sql`
        SELECT entries.id, entries.gate, entries.joined_at, live.calls, holder.name AS holder_name
        FROM car_line_entries entries
        CROSS JOIN LATERAL (
            SELECT name FROM users WHERE id = entries.holder_id
            UNION ALL
            SELECT name FROM fetchers WHERE id = entries.holder_id
        ) holder
        CROSS JOIN LATERAL (
            SELECT json_agg(json_build_object('pickupId', pickup_id, 'sentTo', sent_to) ORDER BY pickup_id) AS calls
            FROM live_car_line_calls
            LEFT JOIN classroom_marks USING (pickup_id)
            WHERE entry_id = entries.id AND pickup_id <> ALL (ARRAY(
                SELECT id FROM pickups WHERE student_id = ANY (${restrictedStudentIds}) AND date = ${today}
            ))
        ) live
        WHERE entries.school_id = ${schoolId} AND entries.date = ${today} AND live.calls IS NOT NULL
        ORDER BY entries.sequence
    `);
}
