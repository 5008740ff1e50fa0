import type { Context } from '../context';
import { sql } from '../database/database';
import { lockPickups } from '../pickups/queries';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { closeMatchCards } from '../verification/close-cards';

/** Ends the QR and PIN of each pass, and every match card that is open on it. */
export async function revokePasses(
    transaction: Context,
    actor: Actor,
    passIds: string[],
    reason: string,
): Promise<void> {
    if (passIds.length === 0) return;
    const revoked = await transaction.database.query<{ issuedBy: string; pickupIds: string[] }>(sql`
        UPDATE passes SET revoked_at = coalesce(revoked_at, ${transaction.clock.now()})
        WHERE id = ANY (${passIds})
        RETURNING issued_by, list_holder_pickup_ids(holder_id, date) AS pickup_ids
    `);
    const pickupIds = revoked.flatMap((pass) => pass.pickupIds);
    await lockPickups(transaction, actor.schoolId, pickupIds);
    await closeMatchCards(transaction, sql`verifications.pass_id = ANY (${passIds})`, {
        schoolId: actor.schoolId,
        date: actor.today,
        pickupIds,
        actorId: actor.userId,
        reason,
    });
    const issuerRooms = revoked.map(({ issuedBy }) => rooms.forUser(issuedBy));
    transaction.realtime.invalidate(issuerRooms, ['passes']);
}
