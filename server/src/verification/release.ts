import type { z } from 'zod';
import { ApiError } from '../../../contract/errors';
import type { Refusal } from '../../../contract/refusals';
import { isEarlySignOut, type verificationEndpoints } from '../../../contract/verification';
import { isRestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { createFieldError } from '../http/errors';
import { movePickups } from '../pickups/move';
import type { Actor } from '../session/authenticate';
import { assertNoRefusals, buildRefusedAttempts, type Attempt } from './attempts';
import { closeOwnMatchCards, getVerificationCutoff } from './close-cards';
import { buildMoveScope, findReleaseGate, recordHandOver, signOutEarly } from './hand-over';
import { findPickupRefusal, isCovered, lockPassPickups, type PassPickup } from './pass-pickups';
import { requireOwnVerification, type Verification } from './queries';

type ReleaseRequest = z.output<typeof verificationEndpoints.releasePickups.input>;

function findReleaseRefusal(
    transaction: Context,
    actor: Actor,
    verification: Verification,
    pickup: PassPickup,
): Refusal | null {
    if (isRestricted(actor, pickup.studentId)) return { reason: 'staff_restricted' };
    const isCardOpen =
        pickup.date === actor.today &&
        pickup.openVerificationIds.includes(verification.id) &&
        verification.presentedAt > getVerificationCutoff(transaction);
    const closedRefusal: Refusal = { reason: 'card_closed', studentName: pickup.studentName };
    return findPickupRefusal(pickup, verification) ?? (isCardOpen ? null : closedRefusal);
}

/** Brings to `verified` the pickups that were not yet awaiting when the code was presented. */
async function makeMissingMoves(
    transaction: Context,
    actor: Actor,
    pickups: PassPickup[],
    { holderName, reason }: { holderName: string; reason: string | undefined },
): Promise<void> {
    const earlyPickups = pickups.filter(({ status }) => isEarlySignOut(status));
    if (earlyPickups.length > 0) {
        if (!reason) {
            throw createFieldError('earlySignOutReason', 'Give a reason for the early sign-out.');
        }
        await signOutEarly(transaction, actor, earlyPickups, `Early sign-out: ${reason}`);
    }
    const unverifiedPickups = pickups.filter(({ status }) => status !== 'verified');
    await movePickups(transaction, {
        ...buildMoveScope(actor, unverifiedPickups),
        move: 'verify',
        detail: `with ${holderName}`,
    });
}

/** Returns the refused attempts. Unless there are none, nothing has changed. */
async function releaseUnderLock(
    transaction: Context,
    actor: Actor,
    verification: Verification,
    { pickupIds, earlySignOutReason, gate }: ReleaseRequest & { gate: string },
): Promise<Attempt[]> {
    const { pass } = verification;
    const cardPickups = await lockPassPickups(transaction, pass, verification.pickupIds);
    const chosen = cardPickups.filter(({ id }) => pickupIds.includes(id));
    if (chosen.length < new Set(pickupIds).size) {
        throw new ApiError('not_found', 'This pickup was not found.');
    }
    const isRetry = chosen.every(({ releaseSourceId }) => releaseSourceId === verification.id);
    if (isRetry) return [];

    const refusedAttempts = chosen.flatMap((pickup) => {
        const refusal = findReleaseRefusal(transaction, actor, verification, pickup);
        return refusal ? { pickupId: pickup.id, refusal } : [];
    });
    if (refusedAttempts.length > 0) return refusedAttempts;

    const { holder } = pass;
    await makeMissingMoves(transaction, actor, chosen, {
        holderName: holder.name,
        reason: earlySignOutReason,
    });
    await recordHandOver(transaction, actor, {
        method: verification.method,
        sourceId: verification.id,
        collector: { ...holder, isGuardian: holder.kind === 'guardian' },
        gate,
        pickups: chosen.filter(isCovered),
    });
    await closeOwnMatchCards(transaction, actor, pass.id, {
        pickupIds: verification.pickupIds.filter((id) => !pickupIds.includes(id)),
        reason: 'Left out of the release',
    });
    return [];
}

export async function releasePickups(
    context: Context,
    actor: Actor,
    request: ReleaseRequest,
): Promise<void> {
    const [verification, gate] = await Promise.all([
        requireOwnVerification(context, actor, request.verificationId),
        findReleaseGate(context, actor.userId, request.teamId),
    ]);
    const refusedAttempts =
        gate === undefined
            ? buildRefusedAttempts({ reason: 'not_on_team' }, verification.pickupIds)
            : await runTransaction(context, (transaction) =>
                  releaseUnderLock(transaction, actor, verification, { ...request, gate }),
              );
    await assertNoRefusals(context, actor, verification.method, refusedAttempts);
}
