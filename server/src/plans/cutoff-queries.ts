import { OPEN_STATUSES } from '../../../contract/pickup-status';
import type { PickupMode } from '../../../contract/pickups';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { ArrangementSource } from './arrangement-queries';

/** The family's plan for a pickup that has not happened yet, whether or not an emergency stands. */
export type OpenPlan = {
    studentId: string;
    studentName: string;
    date: string;
    source: ArrangementSource;
    mode: PickupMode;
    fetcherId: string | null;
    guardianId: string | null;
    routeId: string | null;
    arrangedBy: string | null;
    hasWalkerConsent: boolean;
    pendingMode: PickupMode | null;
    pendingFetcherId: string | null;
};

export async function isPastCutoff(
    { database, clock }: Context,
    schoolId: string,
): Promise<boolean> {
    const rows = await database.query(sql`
        SELECT FROM schools
        WHERE id = ${schoolId} AND change_cutoff_time <= (${clock.now()}::timestamptz AT TIME ZONE timezone)::time
    `);
    return rows.length > 0;
}

export function listOpenPlans(
    { database }: Context,
    studentIds: string[],
    date: string,
): Promise<OpenPlan[]> {
    return database.query(sql`
        SELECT pickups.student_id, students.name AS student_name, pickups.date, plan.source, plan.mode,
            plan.fetcher_id, plan.guardian_id, plan.route_id, active.created_by AS arranged_by,
            pending.mode AS pending_mode, pending.fetcher_id AS pending_fetcher_id,
            EXISTS (SELECT FROM valid_walker_consents WHERE student_id = students.id) AS has_walker_consent
        FROM pickups
        JOIN students ON students.id = pickups.student_id
        CROSS JOIN LATERAL resolve_plan(pickups.student_id, pickups.date) plan
        LEFT JOIN arrangements active
            ON active.student_id = students.id AND active.date = pickups.date AND active.state = 'active'
        LEFT JOIN arrangements pending
            ON pending.student_id = students.id AND pending.date = pickups.date AND pending.state = 'pending'
        WHERE pickups.student_id = ANY (${studentIds}) AND pickups.date = ${date}
            -- An absence can be taken back, so it must not be a way around the cut-off.
            AND (pickups.status = ANY (${OPEN_STATUSES}) OR pickups.outcome = 'absent')
    `);
}

export async function insertPlanRow(
    { database, clock }: Context,
    plan: OpenPlan,
    state: 'active' | 'pending',
    createdBy: string,
): Promise<void> {
    await database.query(sql`
        INSERT INTO arrangements (student_id, date, source, mode, fetcher_id, guardian_id, state,
            created_by, created_at)
        VALUES (${plan.studentId}, ${plan.date}, ${plan.source}, ${plan.mode}, ${plan.fetcherId},
            ${plan.guardianId}, ${state}, ${createdBy}, ${clock.now()})
    `);
}
