import type { Refusal } from '../../../contract/refusals';
import type { VerificationResult } from '../../../contract/verification';
import type { Context } from '../context';
import type { NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { buildRefusedAttempts, logAttempts } from './attempts';
import { isPinLocked, isStudentRequired, lockPinIfDue, MISS_REASONS } from './lockout';
import { matchCode, refuseCode } from './match';
import { lockStudentPickup } from './queries';
import { resolvePin } from './resolve-code';

/** Decided before the PIN is looked up, so that a refused guess reveals nothing about it. */
async function findLockoutRefusal(
    transaction: Context,
    actor: Actor,
    pickup: NamedPickup | null,
): Promise<Refusal | null> {
    if (pickup) {
        const isLocked = await isPinLocked(transaction, pickup.id);
        return isLocked ? { reason: 'locked', studentName: pickup.studentName } : null;
    }
    const isRequired = await isStudentRequired(transaction, actor.userId);
    return isRequired ? { reason: 'student_required' } : null;
}

async function recordMiss(
    transaction: Context,
    actor: Actor,
    refusal: Refusal,
    pickup: NamedPickup | null,
): Promise<VerificationResult> {
    const attempt = { pickupId: pickup?.id ?? null, refusal };
    const [attemptId] = await logAttempts(transaction, actor, 'pin', [attempt]);
    if (!pickup) return { outcome: 'refused', refusals: [refusal], unassignedAttemptId: attemptId };
    const isLocked = await lockPinIfDue(transaction, actor.schoolId, pickup);
    const lockRefusal: Refusal = { reason: 'locked', studentName: pickup.studentName };
    return { outcome: 'refused', refusals: [isLocked ? lockRefusal : refusal] };
}

export async function verifyPin(
    transaction: Context,
    actor: Actor,
    { pin, studentId }: { pin: string; studentId?: string },
): Promise<VerificationResult> {
    const pickup = studentId ? await lockStudentPickup(transaction, actor, studentId) : null;
    const lockoutRefusal = await findLockoutRefusal(transaction, actor, pickup);
    if (lockoutRefusal) {
        const attempts = buildRefusedAttempts(lockoutRefusal, pickup ? [pickup.id] : []);
        return refuseCode(transaction, actor, 'pin', attempts);
    }
    const resolution = await resolvePin(transaction, actor, pin);
    if (resolution.refusal && MISS_REASONS.includes(resolution.refusal.reason)) {
        return recordMiss(transaction, actor, resolution.refusal, pickup);
    }
    return matchCode(transaction, actor, 'pin', resolution);
}
