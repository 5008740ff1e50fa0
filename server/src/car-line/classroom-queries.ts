import type { BoardEntry } from '../../../contract/classroom';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

export function findClass(
    { database }: Context,
    { schoolId, today }: Actor,
    classLabel: string,
): Promise<{ id: string; clubsStartAt: string } | undefined> {
    return database.queryFirst(sql`
        SELECT classes.id,
            (${today}::date + coalesce(classes.dismissal_time, schools.dismissal_time))
                AT TIME ZONE schools.timezone AS clubs_start_at
        FROM classes
        JOIN schools ON schools.id = classes.school_id
        WHERE classes.school_id = ${schoolId} AND lower(classes.label) = lower(${classLabel})
    `);
}

export function listBoardEntries(
    { database }: Context,
    classId: string,
    date: string,
): Promise<BoardEntry[]> {
    return database.query(sql`
        SELECT pickups.id AS pickup_id, first_call.gate AS called_gate, first_call.sequence AS call_sequence,
            marks.sent_to, marks.seen_plan_changed_at,
            (
                SELECT nullif(status, 'not_started') FROM runs
                WHERE route_id = pickups.route_id AND date = pickups.date
            ) AS run_status
        FROM students
        JOIN pickups ON pickups.student_id = students.id AND pickups.date = ${date}
        LEFT JOIN classroom_marks marks ON marks.pickup_id = pickups.id
        LEFT JOIN LATERAL (
            SELECT gate, sequence FROM live_car_line_calls WHERE pickup_id = pickups.id ORDER BY sequence LIMIT 1
        ) first_call ON true
        WHERE students.class_id = ${classId}
    `);
}

export async function saveSentTo(
    { database }: Context,
    pickupId: string,
    sentTo: string | null,
): Promise<void> {
    await database.query(sql`
        INSERT INTO classroom_marks (pickup_id, sent_to) VALUES (${pickupId}, ${sentTo})
        ON CONFLICT (pickup_id) DO UPDATE SET sent_to = excluded.sent_to
    `);
}

export async function saveSeenPlanChange(
    { database }: Context,
    pickupId: string,
    planChangedAt: string,
): Promise<void> {
    await database.query(sql`
        INSERT INTO classroom_marks (pickup_id, seen_plan_changed_at) VALUES (${pickupId}, ${planChangedAt})
        ON CONFLICT (pickup_id) DO UPDATE SET seen_plan_changed_at = excluded.seen_plan_changed_at
    `);
}
