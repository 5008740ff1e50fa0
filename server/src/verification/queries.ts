import type { CodeMethod, GateStudent, OwnGate } from '../../../contract/verification';
import type { Context } from '../context';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { lockPickups, type NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import type { PresentedCode } from './pass-pickups';
import { findPass } from './resolve-code';

export type Verification = PresentedCode & { id: string; pickupIds: string[] };

/** A match card belongs to the staff member who made it. Call this outside a transaction. */
export async function requireOwnVerification(
    context: Context,
    actor: Actor,
    verificationId: string,
): Promise<Verification> {
    const ownRow = sql`FROM verifications WHERE id = ${verificationId} AND staff_id = ${actor.userId}`;
    const [row, pass] = await Promise.all([
        context.database.queryFirst<{ method: CodeMethod; pickupIds: string[]; at: string }>(
            sql`SELECT method, pickup_ids, at ${ownRow}`,
        ),
        findPass(context, actor, sql`passes.id = (SELECT pass_id ${ownRow})`),
    ]);
    const { method, pickupIds, at } = requireFound(row, 'verification');
    return {
        id: verificationId,
        method,
        pickupIds,
        presentedAt: new Date(at),
        pass: requireFound(pass, 'verification'),
    };
}

/** Locks the student's pickup for today. */
export async function lockStudentPickup(
    transaction: Context,
    { schoolId, today }: Actor,
    studentId: string,
): Promise<NamedPickup> {
    const rows = await transaction.database.query<{ id: string }>(
        sql`SELECT id FROM pickups WHERE student_id = ${studentId} AND date = ${today}`,
    );
    const pickupIds = rows.map(({ id }) => id);
    const [pickup] = await lockPickups(transaction, schoolId, pickupIds);
    return requireFound(pickup, 'pickup');
}

export function listOwnGates({ database }: Context, userId: string): Promise<OwnGate[]> {
    return database.query(sql`
        SELECT DISTINCT ON (teams.gate) teams.id AS team_id, teams.gate
        FROM team_members JOIN teams ON teams.id = team_members.team_id
        WHERE team_members.user_id = ${userId}
        ORDER BY teams.gate, teams.id
    `);
}

export function findGateStudent(
    { database }: Context,
    { schoolId, today }: Actor,
    studentId: string,
): Promise<GateStudent | undefined> {
    return database.queryFirst(sql`
        SELECT students.name AS student_name,
            (SELECT locked_at FROM pin_locks WHERE pickup_id = pickups.id AND lifted_at IS NULL) AS pin_locked_at,
            (SELECT id FROM emergencies WHERE pickup_id = pickups.id AND withdrawn_at IS NULL) AS emergency_id,
            ARRAY(
                SELECT json_build_object('id', users.id, 'name', users.name, 'relation', access.relation)
                FROM guardian_access access JOIN users ON users.id = access.guardian_id
                WHERE access.student_id = students.id AND access.may_collect
                ORDER BY access.is_primary DESC, users.name
            ) AS guardians
        FROM students
        LEFT JOIN pickups ON pickups.student_id = students.id AND pickups.date = ${today}
        WHERE students.id = ${studentId} AND students.school_id = ${schoolId}
    `);
}
