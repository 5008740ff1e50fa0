import type { SchoolRoster } from '../roster/types';
import { PlanDraft, type PlanOptions } from './draft';
import { planLinks } from './links';
import { planStudents } from './students';
import { planTeachers } from './teachers';
import type { Snapshot } from './types';

/** Removing a larger share of the students or of the guardian links needs its own confirmation. */
const MASS_WITHDRAWAL_RATIO = 0.1;

/** Computes the difference between a roster and the school's stored data. It writes nothing. */
export function planImport(
    roster: SchoolRoster,
    snapshot: Snapshot,
    options: PlanOptions,
): PlanDraft {
    const draft = new PlanDraft(roster, snapshot, options);
    planLinks(draft, planStudents(draft));
    planTeachers(draft);
    return draft;
}

export function isMassWithdrawal({ plan, snapshot }: PlanDraft): boolean {
    const enrolledCount = snapshot.students.filter(({ state }) => state === 'enrolled').length;
    const linkCount = snapshot.links.filter(({ isUnlinked }) => !isUnlinked).length;
    return (
        plan.withdrawnStudents.length > enrolledCount * MASS_WITHDRAWAL_RATIO ||
        plan.removedLinks.length > linkCount * MASS_WITHDRAWAL_RATIO
    );
}
