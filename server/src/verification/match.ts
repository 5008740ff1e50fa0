import { randomUUID } from 'node:crypto';
import type { CodeMethod, VerificationResult } from '../../../contract/verification';
import { isRestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { listCustodyWarnings } from '../custody/queries';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { movePickups } from '../pickups/move';
import type { Actor } from '../session/authenticate';
import {
    buildAttemptInsert,
    buildRefusedAttempts,
    listRefusals,
    logAttempts,
    type Attempt,
} from './attempts';
import { findPickupRefusal, isCovered, lockPassPickups, type PresentedCode } from './pass-pickups';
import type { CodeResolution } from './resolve-code';

export async function refuseCode(
    context: Context,
    actor: Actor,
    method: CodeMethod,
    attempts: Attempt[],
): Promise<VerificationResult> {
    await logAttempts(context, actor, method, attempts);
    return { outcome: 'refused', refusals: listRefusals(attempts) };
}

/** Logs `attempts`, opens a match card for the successful ones and moves those to `verified`. */
async function recordVerification(
    transaction: Context,
    actor: Actor,
    { pass, method, presentedAt }: PresentedCode,
    attempts: Attempt[],
): Promise<string> {
    const verificationId = randomUUID();
    const pickupIds = attempts.flatMap(({ pickupId, refusal }) =>
        refusal ? [] : (pickupId ?? []),
    );
    await transaction.database.query(sql`
        WITH logged AS (${buildAttemptInsert(transaction, actor, method, attempts)}),
        verification AS (
            INSERT INTO verifications (id, pass_id, staff_id, method, pickup_ids, at)
            VALUES (${verificationId}, ${pass.id}, ${actor.userId}, ${method}, ${pickupIds}, ${presentedAt})
        )
        INSERT INTO open_verifications (pickup_id, verification_id)
        SELECT unnest(${pickupIds}::uuid[]), ${verificationId}
    `);
    await movePickups(transaction, {
        move: 'verify',
        schoolId: actor.schoolId,
        date: actor.today,
        pickupIds,
        actorId: actor.userId,
        detail: `with ${pass.holder.name}`,
    });
    return verificationId;
}

async function openMatchCard(
    transaction: Context,
    actor: Actor,
    code: PresentedCode,
): Promise<VerificationResult> {
    const { pass, method } = code;
    const pickups = (await lockPassPickups(transaction, pass, pass.pickupIds)).filter(isCovered);
    const [firstPickup] = pickups;
    if (!firstPickup) {
        const refusal = { reason: 'not_allowed', holderName: pass.holder.name } as const;
        return refuseCode(
            transaction,
            actor,
            method,
            buildRefusedAttempts(refusal, pass.pickupIds),
        );
    }
    const studentIds = pickups.map(({ studentId }) => studentId);
    if (studentIds.some((studentId) => isRestricted(actor, studentId))) {
        const pickupIds = pickups.map(({ id }) => id);
        const refused = buildRefusedAttempts({ reason: 'staff_restricted' }, pickupIds);
        return refuseCode(transaction, actor, method, refused);
    }
    const custodyWarnings = await listCustodyWarnings(transaction, studentIds);
    const wards = pickups.map((pickup) => ({
        ...pickup,
        pickup,
        custodyWarnings: custodyWarnings.filter(({ studentId }) => studentId === pickup.studentId),
        refusal: findPickupRefusal(pickup, code),
    }));
    const attempts = wards.map(({ pickup, refusal }) => ({ pickupId: pickup.id, refusal }));
    if (wards.every(({ refusal }) => refusal))
        return refuseCode(transaction, actor, method, attempts);

    const verificationId = await recordVerification(transaction, actor, code, attempts);
    const holder = { ...pass.holder, relation: firstPickup.holderRelation };
    return { outcome: 'matched', card: { verificationId, holder, wards } };
}

/** Turns a resolved code into a match card or a logged refusal. */
export function matchCode(
    context: Context,
    actor: Actor,
    method: CodeMethod,
    { pass, refusal }: CodeResolution,
): Promise<VerificationResult> {
    if (refusal) {
        return refuseCode(context, actor, method, buildRefusedAttempts(refusal, pass?.pickupIds));
    }
    const code = { pass, method, presentedAt: context.clock.now() };
    return runTransaction(context, (transaction) => openMatchCard(transaction, actor, code));
}
