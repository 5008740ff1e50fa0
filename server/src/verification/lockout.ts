import type { RefusalReason } from '../../../contract/refusals';
import { addMinutes } from '../../../contract/school-time';
import { invalidateStudents } from '../access/guardians';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { requireFound } from '../http/errors';
import { notifyGuardians, notifyOffice } from '../notifications/send';
import type { NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';

const MAX_MISS_COUNT = 5;
const MISS_WINDOW_MINUTES = 10;

/** A miss is a PIN that matches no pass of today. */
export const MISS_REASONS: readonly RefusalReason[] = ['wrong_pin', 'another_day'];

const IS_MISS = sql`method = 'pin' AND refusal = ANY (${MISS_REASONS})`;

function filterRecentMisses({ clock }: Context): Sql {
    return sql`${IS_MISS} AND at > ${addMinutes(clock.now(), -MISS_WINDOW_MINUTES)}`;
}

export async function isPinLocked({ database }: Context, pickupId: string): Promise<boolean> {
    const locks = await database.query(
        sql`SELECT id FROM pin_locks WHERE pickup_id = ${pickupId} AND lifted_at IS NULL`,
    );
    return locks.length > 0;
}

/** Serialises the staff member's attempts until commit, so that parallel ones are all counted. */
export async function isStudentRequired(transaction: Context, staffId: string): Promise<boolean> {
    const { database } = transaction;
    await database.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${staffId}, 0))`);
    const { missCount } = await database.queryOne<{ missCount: number }>(sql`
        SELECT count(*) AS miss_count FROM verification_attempts
        WHERE staff_id = ${staffId} AND pickup_id IS NULL AND ${filterRecentMisses(transaction)}
    `);
    return missCount >= MAX_MISS_COUNT;
}

async function announcePinLock(
    transaction: Context,
    schoolId: string,
    { id: pickupId, studentId, studentName }: NamedPickup,
): Promise<void> {
    const body = `Someone gave five wrong PINs for ${studentName}, so PINs are locked for today. The QR still works.`;
    const content = { kind: 'pin_locked', body, pickupId, studentId } as const;
    await notifyGuardians(transaction, content, { includesViewOnly: true });
    await notifyOffice(transaction, schoolId, content);
    await invalidateStudents(transaction, schoolId, [studentId], ['passes']);
}

/** Call it after each miss, holding the pickup's row lock. Returns whether the PIN is now locked. */
export async function lockPinIfDue(
    transaction: Context,
    schoolId: string,
    pickup: NamedPickup,
): Promise<boolean> {
    const newLock = await transaction.database.queryFirst(sql`
        INSERT INTO pin_locks (pickup_id, locked_at)
        SELECT ${pickup.id}, ${transaction.clock.now()}
        WHERE ${MAX_MISS_COUNT} <= (
            SELECT count(*) FROM verification_attempts
            WHERE pickup_id = ${pickup.id} AND ${filterRecentMisses(transaction)}
                AND NOT EXISTS (SELECT FROM pin_locks WHERE pickup_id = ${pickup.id} AND lifted_at >= at)
        )
        ON CONFLICT DO NOTHING
        RETURNING id
    `);
    if (newLock) await announcePinLock(transaction, schoolId, pickup);
    return isPinLocked(transaction, pickup.id);
}

/** Counts the actor's unassigned miss against `pickup`. Returns whether its PIN is now locked. */
export async function assignMiss(
    transaction: Context,
    actor: Actor,
    attemptId: string,
    pickup: NamedPickup,
): Promise<boolean> {
    const attempt = await transaction.database.queryFirst(sql`
        UPDATE verification_attempts SET pickup_id = ${pickup.id}
        WHERE id = ${attemptId} AND staff_id = ${actor.userId} AND ${IS_MISS}
            AND (pickup_id IS NULL OR pickup_id = ${pickup.id})
        RETURNING id
    `);
    requireFound(attempt, 'PIN attempt');
    return lockPinIfDue(transaction, actor.schoolId, pickup);
}

/** Misses made before the lift no longer count. */
export async function liftPinLock(
    transaction: Context,
    actor: Actor,
    pickup: NamedPickup,
): Promise<void> {
    await transaction.database.query(sql`
        UPDATE pin_locks SET lifted_by = ${actor.userId}, lifted_at = ${transaction.clock.now()}
        WHERE pickup_id = ${pickup.id} AND lifted_at IS NULL
    `);
    await invalidateStudents(transaction, actor.schoolId, [pickup.studentId], ['passes']);
}
