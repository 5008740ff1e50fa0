import { DEPARTED_STATUSES } from '../../../contract/pickup-status';
import type { Context } from '../context';
import { sql } from '../database/database';

export type SyncScope = { schoolId: string; date: string; studentIds: string[] };

export type SyncedPickup = { id: string; studentId: string };

export function getSyncScope(
    { database, clock }: Context,
    schoolId: string,
    studentIds: readonly string[] | undefined,
): Promise<SyncScope> {
    const studentFilter = studentIds ? sql`students.id = ANY (${studentIds})` : sql`true`;
    return database.queryOne(sql`
        SELECT id AS school_id, (${clock.now()}::timestamptz AT TIME ZONE timezone)::date AS date,
            ARRAY(SELECT id FROM students WHERE school_id = schools.id AND ${studentFilter}) AS student_ids
        FROM schools
        WHERE id = ${schoolId}
    `);
}

export function insertMissingPickups(
    { database, clock }: Context,
    { schoolId, date, studentIds }: SyncScope,
): Promise<(SyncedPickup & { absenceReportedBy: string | null })[]> {
    return database.query(sql`
        INSERT INTO pickups (school_id, student_id, date, updated_at, plan_source, mode, fetcher_id,
            authorised_by, route_id, club_name, dismissal_at)
        SELECT students.school_id, students.id, ${date}, ${clock.now()}, plan.source, plan.mode,
            plan.fetcher_id, plan.guardian_id, plan.route_id, plan.club_name, plan.dismissal_at
        FROM students
        CROSS JOIN LATERAL resolve_plan(students.id, ${date}) plan
        WHERE students.id = ANY (${studentIds})
            AND students.withdrawn_at IS NULL
            AND is_school_day(${schoolId}, ${date})
            AND NOT EXISTS (SELECT FROM pickups WHERE student_id = students.id AND date = ${date})
        ORDER BY students.id
        ON CONFLICT DO NOTHING
        RETURNING id, student_id, (
            SELECT created_by FROM absences
            WHERE absences.student_id = pickups.student_id AND absences.date = pickups.date
        ) AS absence_reported_by
    `);
}

export async function lockStudentPickups(
    { database }: Context,
    { date, studentIds }: SyncScope,
): Promise<string[]> {
    const rows = await database.query<{ id: string }>(sql`
        SELECT id FROM pickups WHERE student_id = ANY (${studentIds}) AND date = ${date}
        ORDER BY id FOR NO KEY UPDATE
    `);
    return rows.map(({ id }) => id);
}

/** A pickup with any history stays: that child may be in the building. */
export function deleteUnneededPickups(
    { database }: Context,
    { schoolId, date }: SyncScope,
    pickupIds: string[],
): Promise<SyncedPickup[]> {
    return database.query(sql`
        DELETE FROM pickups
        USING students
        WHERE pickups.id = ANY (${pickupIds})
            AND students.id = pickups.student_id
            AND (students.withdrawn_at IS NOT NULL OR NOT (SELECT is_school_day(${schoolId}, ${date})))
            AND NOT EXISTS (SELECT FROM pickup_events WHERE pickup_id = pickups.id)
            AND NOT EXISTS (SELECT FROM emergencies WHERE pickup_id = pickups.id)
        RETURNING pickups.id, pickups.student_id
    `);
}

export function updateChangedPlans(
    { database, clock }: Context,
    pickupIds: string[],
): Promise<(SyncedPickup & { hasNewCollector: boolean })[]> {
    const now = clock.now();
    return database.query(sql`
        WITH resolved AS (
            SELECT pickups.id, plan.club_name, plan.dismissal_at, chosen.*,
                (pickups.mode, pickups.fetcher_id, pickups.route_id)
                    IS DISTINCT FROM (chosen.mode, chosen.fetcher_id, chosen.route_id) AS has_new_collector
            FROM pickups
            CROSS JOIN LATERAL resolve_plan(pickups.student_id, pickups.date) plan
            LEFT JOIN emergencies ON emergencies.pickup_id = pickups.id
                AND emergencies.withdrawn_at IS NULL
                AND emergencies.fetcher_id IN (
                    SELECT fetcher_id FROM fetcher_access WHERE student_id = pickups.student_id
                )
            CROSS JOIN LATERAL (
                SELECT plan.source, plan.mode, plan.fetcher_id, plan.guardian_id, plan.route_id
                WHERE emergencies.id IS NULL
                UNION ALL
                SELECT 'emergency', 'one_time', emergencies.fetcher_id, emergencies.raised_by, NULL
                WHERE emergencies.id IS NOT NULL
            ) chosen (plan_source, mode, fetcher_id, authorised_by, route_id)
            WHERE pickups.id = ANY (${pickupIds}) AND pickups.status <> ALL (${DEPARTED_STATUSES})
                AND pickups.outcome IS DISTINCT FROM 'walked_home'
        )
        UPDATE pickups
        SET plan_source = resolved.plan_source, mode = resolved.mode, fetcher_id = resolved.fetcher_id,
            authorised_by = resolved.authorised_by, route_id = resolved.route_id,
            club_name = resolved.club_name, dismissal_at = resolved.dismissal_at,
            plan_changed_at = CASE
                WHEN resolved.has_new_collector OR resolved.club_name IS DISTINCT FROM pickups.club_name
                THEN ${now} ELSE plan_changed_at
            END,
            updated_at = greatest(${now}, updated_at + interval '1 millisecond')
        FROM resolved
        WHERE pickups.id = resolved.id AND (
            resolved.has_new_collector
            OR (pickups.plan_source, pickups.authorised_by, pickups.club_name, pickups.dismissal_at)
                IS DISTINCT FROM
                (resolved.plan_source, resolved.authorised_by, resolved.club_name, resolved.dismissal_at)
        )
        RETURNING pickups.id, pickups.student_id, resolved.has_new_collector
    `);
}

/** Voids every match card of a pickup whose plan changed or whose verified holder lost the right. */
export async function voidStaleVerifications(
    { database }: Context,
    pickupIds: string[],
    replannedIds: string[],
): Promise<string[]> {
    const rows = await database.query<{ pickupId: string }>(sql`
        DELETE FROM open_verifications
        WHERE pickup_id = ANY (${replannedIds}::uuid[] || ARRAY(
            SELECT card.pickup_id
            FROM open_verifications card
            JOIN verifications ON verifications.id = card.verification_id
            JOIN passes ON passes.id = verifications.pass_id
            WHERE card.pickup_id = ANY (${pickupIds}) AND passes.holder_id <> ALL (ARRAY(
                SELECT holder_id FROM pickup_collectors WHERE pickup_id = card.pickup_id
            ))
        ))
        RETURNING pickup_id
    `);
    return [...new Set(rows.map(({ pickupId }) => pickupId))];
}
