import { ApiError } from '../../../contract/errors';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import type { Actor } from '../session/authenticate';
import { publishPlans } from './apply-change';
import { lockWards, type FamilyScope } from './authority';
import { recordAndNotify } from './change-log';
import { listOpenPlans } from './cutoff-queries';
import {
    activateArrangement,
    declineArrangement,
    findArrangement,
    findPendingPlan,
    withdrawPendingArrangements,
    type ArrangementRow,
} from './late-change-queries';
import { assertChangeable } from './rules';

type Decision = { lateChangeId: string; isApproved: boolean };

async function lockLateChange(
    transaction: Context,
    schoolId: string,
    lateChangeId: string,
): Promise<ArrangementRow> {
    const { studentId } = requireFound(
        await findArrangement(transaction, schoolId, lateChangeId),
        'change',
    );
    await lockWards(transaction, schoolId, [studentId]);
    // Read again, because its state may have changed before the lock was granted.
    return requireFound(await findArrangement(transaction, schoolId, lateChangeId), 'change');
}

async function approveLateChange(transaction: Context, change: ArrangementRow): Promise<void> {
    await assertChangeable(transaction, [change.studentId], change.date);
    await activateArrangement(transaction, change);
    const [plan] = await listOpenPlans(transaction, [change.studentId], change.date);
    if (plan?.mode !== change.mode || plan.fetcherId !== change.fetcherId) {
        throw new ApiError(
            'conflict',
            'This plan is no longer allowed for the child. Decline it and call the family.',
        );
    }
}

export function decideLateChange(
    context: Context,
    actor: Actor,
    { lateChangeId, isApproved }: Decision,
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const change = await lockLateChange(transaction, actor.schoolId, lateChangeId);
        const { studentId, date, mode, fetcherId, state } = change;
        assertUnrestricted(actor, [studentId]);
        const isRepeatedDecision = state === (isApproved ? 'active' : 'declined');
        if (isRepeatedDecision) return;
        const isWaiting =
            state === 'pending' &&
            date === actor.today &&
            (await findPendingPlan(transaction, studentId, date));
        if (!isWaiting)
            throw new ApiError('conflict', 'This change is no longer waiting for an answer.');

        if (isApproved) await approveLateChange(transaction, change);
        else await declineArrangement(transaction, lateChangeId);

        await recordAndNotify(transaction, { actor, guardianId: change.createdBy }, [studentId], {
            kind: isApproved ? 'late_change_approved' : 'late_change_declined',
            date,
            mode,
            fetcherId,
        });
        await publishPlans(transaction, actor.schoolId, [studentId]);
    });
}

export async function cancelLateChange(transaction: Context, scope: FamilyScope): Promise<void> {
    const { schoolId, today } = scope.actor;
    const studentIds = await withdrawPendingArrangements(transaction, scope.studentIds, today);
    await recordAndNotify(transaction, scope, studentIds, {
        kind: 'late_change_cancelled',
        date: today,
    });
    await publishPlans(transaction, schoolId, studentIds);
}
