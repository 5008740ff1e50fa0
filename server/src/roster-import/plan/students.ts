import { randomUUID } from 'node:crypto';
import { buildNameKey } from '../roster/names';
import type { RosterStudent } from '../roster/types';
import { isGradeLabel } from '../roster/values';
import { describeChanges, type PlanDraft } from './draft';
import { matchStudents } from './match-students';
import type { StoredStudent } from './types';

/** A listed student who is enrolled once the plan is applied. */
export type PlannedStudent = Pick<StoredStudent, 'id' | 'hasRestriction'> & {
    listed: RosterStudent;
};

function planNewStudent(draft: PlanDraft, listed: RosterStudent): PlannedStudent {
    const { name, platformId } = listed;
    const id = randomUUID();
    const label = listed.classLabel ?? listed.gradeLabel;
    draft.plan.savedStudents.push({
        id,
        name,
        platformId,
        classId: label && draft.resolveClassId(label),
    });
    draft.entries.addedStudents.push({ title: name, detail: label ?? 'No class' });
    return { id, listed, hasRestriction: false };
}

function planStoredStudent(
    draft: PlanDraft,
    listed: RosterStudent,
    stored: StoredStudent,
): PlannedStudent {
    const storedLabel = draft.getClassLabel(stored.classId);
    // A grade never replaces a real class, which the office may have assigned by hand.
    const gradeLabel = !storedLabel || isGradeLabel(storedLabel) ? listed.gradeLabel : null;
    const label = listed.classLabel ?? gradeLabel;
    const classId = label ? draft.resolveClassId(label) : stored.classId;
    // A partial list may use other numbers than the platform, whose ids the next sync needs.
    const platformId = draft.options.isComplete
        ? (listed.platformId ?? stored.platformId)
        : (stored.platformId ?? listed.platformId);

    const detail = describeChanges([
        ['Status', stored.state === 'enrolled' ? 'enrolled' : 'withdrawn', 'enrolled'],
        ['Name', stored.name, listed.name],
        ['Class', storedLabel, draft.getClassLabel(classId)],
        ['ID', stored.platformId, platformId],
    ]);
    if (detail) draft.entries.changedStudents.push({ title: listed.name, detail });
    if (detail || !stored.isImported) {
        draft.plan.savedStudents.push({ id: stored.id, name: listed.name, classId, platformId });
    }
    return { id: stored.id, listed, hasRestriction: stored.hasRestriction };
}

function planAbsentStudent(
    draft: PlanDraft,
    { id, name, classId, platformId, isImported }: StoredStudent,
): void {
    const hasDeparted = platformId !== null && draft.roster.departedPlatformIds.has(platformId);
    const isFromRoster = isImported || platformId !== null;
    if (hasDeparted || (isFromRoster && draft.canRemoveAbsentees())) {
        const cause = hasDeparted ? 'Marked as having left' : 'No longer in the roster';
        draft.plan.withdrawnStudents.push({ id });
        draft.entries.withdrawnStudents.push({
            title: name,
            detail: `${draft.getClassLabel(classId) ?? 'No class'} · ${cause}`,
        });
    } else if (draft.options.isComplete) {
        const cause = isFromRoster ? 'some rows were rejected' : 'they were added by hand';
        draft.entries.warnings.push({
            title: name,
            detail: `Not found in this roster, and stays enrolled because ${cause}.`,
        });
    }
}

export function planStudents(draft: PlanDraft): PlannedStudent[] {
    const { roster, snapshot, entries } = draft;
    const { storedByListed, rejectionsByListed } = matchStudents(draft);
    const claimed = new Set(storedByListed.values());
    const absentees = snapshot.students.filter(
        (stored) => stored.state === 'enrolled' && !claimed.has(stored),
    );
    const absenteeNameKeys = new Set(absentees.map(({ name }) => buildNameKey(name)));

    const plannedStudents: PlannedStudent[] = [];
    for (const listed of roster.students) {
        const rejection = rejectionsByListed.get(listed);
        const stored = storedByListed.get(listed);
        if (rejection) {
            entries.rejectedRows.push({ title: listed.location, detail: rejection });
        } else if (stored?.state === 'withdrawn_by_office') {
            const detail =
                'Withdrawn by the office, and stays withdrawn. Enrol them again under Students.';
            entries.warnings.push({ title: listed.name, detail });
        } else if (stored) {
            plannedStudents.push(planStoredStudent(draft, listed, stored));
        } else {
            plannedStudents.push(planNewStudent(draft, listed));
            if (absenteeNameKeys.has(buildNameKey(listed.name))) {
                const detail =
                    'Added as a new student, although the school has another of this name.';
                entries.warnings.push({ title: listed.name, detail });
            }
        }
    }
    for (const stored of absentees) planAbsentStudent(draft, stored);
    return plannedStudents;
}
