import { ApiError } from '../../../contract/errors';
import { canMove, type PickupMove } from '../../../contract/pickup-status';
import { invalidateStudents } from '../access/guardians';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { advanceToAwaiting, movePickups, type MoveRequest } from '../pickups/move';
import { lockPickups, type NamedPickup } from '../pickups/queries';
import { syncPickups } from '../pickups/sync';
import type { Actor } from '../session/authenticate';
import { listOwnGates } from '../verification/queries';
import { dismissDuePickups } from './clock-in';
import { describeConflict } from './conflicts';
import { deleteReportedAbsence, hasWalkerConsent, listReplayedPickupIds } from './queries';

type PickupAction = { pickupId: string; actionId: string; reason?: string };

type MoveWork = (transaction: Context, request: MoveRequest, pickup: NamedPickup) => Promise<void>;

/** Runs `work` under the pickup's lock if `move` is possible. A replayed action does nothing. */
function runPickupAction(
    context: Context,
    actor: Actor,
    { pickupId, actionId, reason, move }: PickupAction & { move: PickupMove },
    work: MoveWork,
): Promise<void> {
    const { schoolId, today: date, userId: actorId } = actor;
    const pickupIds = [pickupId];
    return runTransaction(context, async (transaction) => {
        const [lockedPickup] = await lockPickups(transaction, schoolId, pickupIds);
        const pickup = requireFound(lockedPickup, 'pickup');
        assertUnrestricted(actor, [pickup.studentId]);
        const replayedIds = await listReplayedPickupIds(transaction, pickupIds, actionId);
        if (replayedIds.length > 0) return;
        if (pickup.date !== date || !canMove(pickup.status, move)) {
            throw new ApiError('conflict', describeConflict(pickup, date));
        }
        const request = { move, schoolId, date, pickupIds, actorId, actionId, reason };
        await work(transaction, request, pickup);
    });
}

export function cancelPickup(
    context: Context,
    actor: Actor,
    { outcome, ...action }: PickupAction & { outcome: 'absent' | 'other' },
): Promise<void> {
    const cancellation = { ...action, move: 'cancel' } as const;
    return runPickupAction(context, actor, cancellation, async (transaction, request) => {
        if (outcome === 'other' && !action.reason) {
            throw new ApiError('invalid_input', 'Give a reason.', { reason: 'Give a reason.' });
        }
        await movePickups(transaction, { ...request, outcome });
    });
}

/** Removes the family's absence report once the pickup that it cancelled is open again. */
export async function withdrawReportedAbsence(
    transaction: Context,
    schoolId: string,
    pickup: NamedPickup,
): Promise<void> {
    await deleteReportedAbsence(transaction, pickup);
    await invalidateStudents(transaction, schoolId, [pickup.studentId], ['plans']);
}

export function reinstatePickup(
    context: Context,
    actor: Actor,
    action: PickupAction,
): Promise<void> {
    const reinstatement = { ...action, move: 'reinstate' } as const;
    return runPickupAction(context, actor, reinstatement, async (transaction, request, pickup) => {
        const reinstated = await movePickups(transaction, request);
        await dismissDuePickups(transaction, actor, reinstated);
        await withdrawReportedAbsence(transaction, actor.schoolId, pickup);
        await syncPickups(transaction, actor.schoolId, [pickup.studentId]);
    });
}

async function findWalkerProblem(
    transaction: Context,
    pickup: NamedPickup,
): Promise<string | null> {
    const { studentName, status } = pickup;
    if (pickup.mode !== 'walk') return `${studentName} is not planned to walk home today.`;
    if (!(await hasWalkerConsent(transaction, pickup.studentId))) {
        return `No guardian has given consent for ${studentName} to walk home.`;
    }
    if (status === 'verified') return describeConflict(pickup, pickup.date);
    const isDismissed =
        status === 'awaiting' || new Date(pickup.dismissalAt) <= transaction.clock.now();
    return isDismissed ? null : `${studentName} cannot walk home before dismissal.`;
}

export function signOutWalker(context: Context, actor: Actor, action: PickupAction): Promise<void> {
    const signOut = { ...action, move: 'cancel' } as const;
    return runPickupAction(context, actor, signOut, async (transaction, request, pickup) => {
        const ownGates = await listOwnGates(transaction, actor.userId);
        if (ownGates.length === 0) {
            throw new ApiError('forbidden', 'Only a member of a pickup team can sign a child out.');
        }
        const problem = await findWalkerProblem(transaction, pickup);
        if (problem) throw new ApiError('conflict', problem);
        await advanceToAwaiting(transaction, request);
        await movePickups(transaction, {
            ...request,
            outcome: 'walked_home',
            isWalkerSignOut: true,
        });
    });
}
