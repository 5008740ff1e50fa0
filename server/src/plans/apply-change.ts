import type { PlanResult } from '../../../contract/plans';
import { invalidateStudents } from '../access/guardians';
import type { Context } from '../context';
import { syncPickups } from '../pickups/sync';
import type { FamilyScope } from './authority';
import { recordAndNotify, type ChangeEntry } from './change-log';
import { deferLateChanges, listPlansPastCutoff, requestApprovals } from './cutoff';

/** Updates today's pickups and every screen that shows these students' plans. */
export async function publishPlans(
    transaction: Context,
    schoolId: string,
    studentIds: string[],
): Promise<void> {
    await syncPickups(transaction, schoolId, studentIds);
    await invalidateStudents(transaction, schoolId, studentIds, ['plans', 'passes']);
}

/**
 * Makes every change that is subject to the change cut-off. `write` stores the change and returns
 * the students for whom it changed anything. The cut-off compares today's plan before and after it,
 * so it holds whichever kind of change moved the plan.
 */
export async function applyPlanChange(
    transaction: Context,
    scope: FamilyScope,
    entry: ChangeEntry,
    write: () => Promise<string[]>,
): Promise<PlanResult> {
    const previousPlans = await listPlansPastCutoff(transaction, scope);
    const changedIds = await write();
    const deferrals = await deferLateChanges(transaction, scope, previousPlans);
    const pendingStudentIds = deferrals.map(({ previous }) => previous.studentId);

    // A deferred change for one date has no other effect. A weekly one still applies to later weeks.
    const appliedIds = entry.date
        ? changedIds.filter((studentId) => !pendingStudentIds.includes(studentId))
        : changedIds;
    await recordAndNotify(transaction, scope, appliedIds, entry);
    await requestApprovals(transaction, scope, deferrals);
    await publishPlans(transaction, scope.actor.schoolId, scope.studentIds);
    return { pendingStudentIds };
}
