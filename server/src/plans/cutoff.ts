import type { Context } from '../context';
import { notifyOffice } from '../notifications/send';
import { withdrawArrangements } from './arrangement-queries';
import type { FamilyScope } from './authority';
import { recordAndNotify } from './change-log';
import { insertPlanRow, isPastCutoff, listOpenPlans, type OpenPlan } from './cutoff-queries';

/** A change to today's plan that waits for the office. */
type Deferral = { previous: OpenPlan; requested: OpenPlan };

type CutoffScope = Pick<FamilyScope, 'actor' | 'guardianId' | 'studentIds'>;

/** Keeps a child at school when their previous plan has ended and the next is not yet approved. */
const WAIT_FOR_GUARDIAN = {
    source: 'default',
    mode: 'guardian',
    fetcherId: null,
    guardianId: null,
} as const;

function startsWalking({ previous, requested }: Deferral): boolean {
    return requested.mode === 'walk' && previous.mode !== 'walk';
}

function changesRouteOrStartsWalking(change: Deferral): boolean {
    return change.previous.routeId !== change.requested.routeId || startsWalking(change);
}

function getInterimPlan({ previous, requested }: Deferral): OpenPlan {
    const hasLostConsent = previous.mode === 'walk' && !requested.hasWalkerConsent;
    return hasLostConsent ? { ...previous, ...WAIT_FOR_GUARDIAN } : previous;
}

function isRepeatedRequest({ previous, requested }: Deferral): boolean {
    return (
        previous.pendingMode === requested.mode && previous.pendingFetcherId === requested.fetcherId
    );
}

/** Today's plans that the cut-off protects from this actor. The office's own changes never wait. */
export async function listPlansPastCutoff(
    transaction: Context,
    { actor, studentIds }: CutoffScope,
): Promise<OpenPlan[]> {
    const isProtected =
        actor.role === 'guardian' && (await isPastCutoff(transaction, actor.schoolId));
    return isProtected ? listOpenPlans(transaction, studentIds, actor.today) : [];
}

/** Restores each of `previousPlans` whose replacement needs approval, and stores that as pending. */
export async function deferLateChanges(
    transaction: Context,
    { actor, studentIds }: CutoffScope,
    previousPlans: OpenPlan[],
    needsApproval = changesRouteOrStartsWalking,
): Promise<Deferral[]> {
    if (previousPlans.length === 0) return [];
    const deferrals: Deferral[] = [];
    for (const requested of await listOpenPlans(transaction, studentIds, actor.today)) {
        const previous = previousPlans.find(({ studentId }) => studentId === requested.studentId);
        if (!previous || !needsApproval({ previous, requested })) continue;
        const interimPlan = getInterimPlan({ previous, requested });
        await withdrawArrangements(transaction, [requested.studentId], actor.today);
        await insertPlanRow(
            transaction,
            interimPlan,
            'active',
            previous.arrangedBy ?? actor.userId,
        );
        await insertPlanRow(transaction, requested, 'pending', actor.userId);
        deferrals.push({ previous, requested });
    }
    return deferrals;
}

export async function requestApprovals(
    transaction: Context,
    scope: CutoffScope,
    deferrals: Deferral[],
): Promise<void> {
    for (const deferral of deferrals) {
        if (isRepeatedRequest(deferral)) continue;
        const { studentId, studentName, date, mode, fetcherId } = deferral.requested;
        await recordAndNotify(transaction, scope, [studentId], {
            kind: 'late_change_requested',
            date,
            mode,
            fetcherId,
        });
        await notifyOffice(transaction, scope.actor.schoolId, {
            kind: 'approval_request',
            studentId,
            body: `A late change to today’s pickup of ${studentName} is waiting for your approval.`,
        });
    }
}

/**
 * Call it after removing `fetcherId` from `previousPlans`. The removal itself never waits, but a
 * fallback to a weekly plan with mode `walk` does.
 */
export async function deferFallbackWalks(
    transaction: Context,
    scope: CutoffScope,
    previousPlans: OpenPlan[],
    fetcherId: string,
): Promise<void> {
    const interimPlans = previousPlans
        .filter((plan) => plan.fetcherId === fetcherId)
        .map((plan) => ({ ...plan, ...WAIT_FOR_GUARDIAN }));
    const deferrals = await deferLateChanges(transaction, scope, interimPlans, startsWalking);
    await requestApprovals(transaction, scope, deferrals);
}
