import type { PlanResult } from '../../../contract/plans';
import { invalidateStudents } from '../access/guardians';
import type { Context } from '../context';
import { lockOwnFetcher } from '../fetchers/queries';
import { storeFetcher } from '../fetchers/rules';
import { createFieldError } from '../http/errors';
import { listAbsentStudentIds } from './absence-queries';
import { applyPlanChange } from './apply-change';
import { replaceArrangements, withdrawArrangements } from './arrangement-queries';
import type { FamilyScope } from './authority';
import { recordAndNotify } from './change-log';
import {
    assertChangeable,
    assertChoiceAllowed,
    assertNotPast,
    assertPlannableDate,
    type PlanChoice,
} from './rules';

type Arrangement = PlanChoice & { date: string };
type PickerArrangement = { date: string; fetcherId: string; name: string; relation: string };

async function assertNotReportedAbsent(
    context: Context,
    scope: FamilyScope,
    date: string,
): Promise<void> {
    const absentIds = await listAbsentStudentIds(context, scope.studentIds, date);
    const absentWard = scope.wards.find(({ id }) => absentIds.includes(id));
    if (absentWard) {
        throw createFieldError(
            'date',
            `${absentWard.name} is reported absent that day. Take the absence back first.`,
        );
    }
}

async function saveArrangement(
    transaction: Context,
    scope: FamilyScope,
    { date, mode, fetcherId }: Arrangement,
): Promise<PlanResult> {
    await assertPlannableDate(transaction, scope.actor, date);
    if (date === scope.actor.today) await assertChangeable(transaction, scope.studentIds, date);
    else await assertNotReportedAbsent(transaction, scope, date);
    return applyPlanChange(
        transaction,
        scope,
        { kind: 'pickup_arranged', date, mode, fetcherId },
        () => replaceArrangements(transaction, scope, date, { mode, fetcherId }),
    );
}

export async function arrangePickup(
    transaction: Context,
    scope: FamilyScope,
    arrangement: Arrangement,
): Promise<PlanResult> {
    await assertChoiceAllowed(transaction, scope, arrangement);
    return saveArrangement(transaction, scope, arrangement);
}

export async function arrangeOneTimePicker(
    transaction: Context,
    scope: FamilyScope,
    { date, fetcherId, name, relation }: PickerArrangement,
): Promise<PlanResult> {
    const { studentIds } = scope;
    const previous = await lockOwnFetcher(transaction, scope.guardianId, fetcherId);
    await storeFetcher(transaction, scope, {
        fetcherId,
        name,
        relation,
        kind: 'one_time',
        studentIds,
    });
    if (previous && (previous.name !== name || previous.relation !== relation)) {
        await recordAndNotify(transaction, scope, studentIds, {
            kind: 'fetcher_edited',
            fetcherId,
        });
        await invalidateStudents(transaction, scope.actor.schoolId, studentIds, ['pickups']);
    }
    return saveArrangement(transaction, scope, { date, mode: 'one_time', fetcherId });
}

export async function withdrawArrangement(
    transaction: Context,
    scope: FamilyScope,
    date: string,
): Promise<PlanResult> {
    assertNotPast(scope.actor, date);
    await assertChangeable(transaction, scope.studentIds, date);
    return applyPlanChange(transaction, scope, { kind: 'arrangement_withdrawn', date }, () =>
        withdrawArrangements(transaction, scope.studentIds, date, ['arrangement']),
    );
}
