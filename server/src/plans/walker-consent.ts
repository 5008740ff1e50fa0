import type { PlanResult } from '../../../contract/plans';
import type { Context } from '../context';
import { sql } from '../database/database';
import { applyPlanChange } from './apply-change';
import { removeWalkPlans } from './arrangement-queries';
import type { FamilyScope } from './authority';
import { queryStudentIds } from './family-queries';

function insertConsents(
    context: Context,
    { studentIds, guardianId, actor }: FamilyScope,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`
        INSERT INTO walker_consents (student_id, guardian_id, created_by, created_at)
        SELECT unnest(${studentIds}::uuid[]), ${guardianId}, ${actor.userId}, ${context.clock.now()}
        ON CONFLICT DO NOTHING
        RETURNING student_id
    `,
    );
}

function deleteConsents(context: Context, studentIds: string[]): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`DELETE FROM walker_consents WHERE student_id = ANY (${studentIds}) RETURNING student_id`,
    );
}

export function giveWalkerConsent(transaction: Context, scope: FamilyScope): Promise<PlanResult> {
    return applyPlanChange(transaction, scope, { kind: 'consent_given' }, () =>
        insertConsents(transaction, scope),
    );
}

export function withdrawWalkerConsent(
    transaction: Context,
    scope: FamilyScope,
): Promise<PlanResult> {
    return applyPlanChange(transaction, scope, { kind: 'consent_withdrawn' }, async () => {
        await removeWalkPlans(transaction, scope.studentIds, scope.actor.today);
        return deleteConsents(transaction, scope.studentIds);
    });
}
