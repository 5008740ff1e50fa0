import { addMinutes } from '../../../contract/school-time';
import { VERIFICATION_MINUTES } from '../../../contract/verification';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { movePickups, type MoveRequest } from '../pickups/move';
import { lockPickups } from '../pickups/queries';
import type { Actor } from '../session/authenticate';

type PickupGroup = Pick<MoveRequest, 'schoolId' | 'date' | 'pickupIds'>;
type CloseRequest = PickupGroup & { actorId: string | null; reason: string };

/** A verification made at or before this instant can no longer release. */
export function getVerificationCutoff({ clock }: Context): Date {
    return addMinutes(clock.now(), -VERIFICATION_MINUTES);
}

/**
 * Closes the pickups' match cards that satisfy `cardFilter`, a condition on `verifications`. A pickup
 * with no card left, at any gate, steps back to awaiting. The caller holds the pickup locks.
 */
export async function closeMatchCards(
    transaction: Context,
    cardFilter: Sql,
    request: CloseRequest,
): Promise<void> {
    if (request.pickupIds.length === 0) return;
    const { database } = transaction;
    await database.query(sql`
        DELETE FROM open_verifications USING verifications
        WHERE verifications.id = verification_id AND pickup_id = ANY (${request.pickupIds}) AND ${cardFilter}
    `);
    const unverified = await database.query<{ id: string }>(sql`
        SELECT id FROM unnest(${request.pickupIds}::uuid[]) id
        WHERE NOT EXISTS (SELECT FROM open_verifications WHERE pickup_id = id)
        GROUP BY id
    `);
    const pickupIds = unverified.map(({ id }) => id);
    await movePickups(transaction, { ...request, move: 'revoke_verification', pickupIds });
}

/** Includes the card of a repeated scan, which the actor never saw if its reply was lost. */
export function closeOwnMatchCards(
    transaction: Context,
    { userId, schoolId, today }: Actor,
    passId: string,
    request: Pick<CloseRequest, 'pickupIds' | 'reason'>,
): Promise<void> {
    return closeMatchCards(
        transaction,
        sql`verifications.pass_id = ${passId} AND verifications.staff_id = ${userId}`,
        { ...request, schoolId, date: today, actorId: userId },
    );
}

/** Pickups with an expired card, and verified ones whose card was deleted with an erased holder. */
function listLapsedPickups(context: Context): Promise<PickupGroup[]> {
    return context.database.query(sql`
        SELECT school_id, date, array_agg(id) AS pickup_ids
        FROM pickups
        WHERE id = ANY (ARRAY(
            SELECT pickup_id FROM open_verifications
            WHERE (SELECT at FROM verifications WHERE id = verification_id) <= ${getVerificationCutoff(context)}
            UNION
            SELECT unnest(ARRAY(
                SELECT id FROM pickups
                WHERE school_id = schools.id
                    AND date = (${context.clock.now()}::timestamptz AT TIME ZONE schools.timezone)::date
                    AND status = 'verified'
                    AND NOT EXISTS (SELECT FROM open_verifications WHERE pickup_id = pickups.id)
            ))
            FROM schools
        ))
        GROUP BY school_id, date
    `);
}

async function closeExpiredCards(transaction: Context, group: PickupGroup): Promise<void> {
    await lockPickups(transaction, group.schoolId, group.pickupIds);
    const isExpired = sql`verifications.at <= ${getVerificationCutoff(transaction)}`;
    const reason = `Not released within ${VERIFICATION_MINUTES} minutes`;
    await closeMatchCards(transaction, isExpired, { ...group, actorId: null, reason });
}

export const verificationExpirySweep: Sweep = {
    name: 'verification-expiry',
    intervalMs: 5000,
    run: async (context) => {
        for (const group of await listLapsedPickups(context)) {
            await runTransaction(context, (transaction) => closeExpiredCards(transaction, group));
        }
    },
};
