import { groupBy } from '../../../../contract/collections';
import { getDisplayName } from '../roster/adult-index';
import type { RosterAdult } from '../roster/types';
import { AdultPlanner } from './adults';
import type { PlanDraft } from './draft';

function planClass(
    draft: PlanDraft,
    staff: AdultPlanner,
    classId: string,
    teachers: RosterAdult[],
): void {
    const { snapshot, plan, entries } = draft;
    const label = draft.getClassLabel(classId);
    const storedRows = snapshot.classTeachers.filter((row) => row.classId === classId);
    const teachersByUserId = new Map(
        teachers.map((teacher) => [staff.resolveUserId(teacher), teacher]),
    );

    for (const [userId, teacher] of teachersByUserId) {
        if (!userId || storedRows.some((row) => row.userId === userId)) continue;
        plan.addedClassTeachers.push({ classId, userId });
        entries.classTeachers.push({ title: getDisplayName(teacher), detail: `Teaches ${label}` });
    }
    if (!draft.canRemoveAbsentees()) return;
    for (const { userId, isImported } of storedRows) {
        if (!isImported || teachersByUserId.has(userId)) continue;
        const user = snapshot.users.find(({ id }) => id === userId);
        if (!user) continue;
        plan.removedClassTeachers.push({ classId, userId });
        entries.classTeachers.push({ title: user.name, detail: `No longer teaches ${label}` });
    }
}

/** An import ends nobody's sign-in, but a teacher who has left should not keep one unnoticed. */
function warnOfAbsentTeachers(
    { roster, snapshot, options, entries }: PlanDraft,
    staff: AdultPlanner,
): void {
    const listedUsers = new Set(roster.teachers.map((teacher) => staff.findStoredUser(teacher)));
    const listsAllTeachers = options.isComplete && roster.teachers.length > 0;
    for (const user of snapshot.users) {
        if (user.role !== 'staff' || !user.isActive || !user.platformId || listedUsers.has(user))
            continue;
        if (!listsAllTeachers && !roster.departedPlatformIds.has(user.platformId)) continue;
        const detail =
            'No longer a teacher in the roster. If they have left, deactivate them under People.';
        entries.warnings.push({ title: user.name, detail });
    }
}

export function planTeachers(draft: PlanDraft): void {
    const { teachers, classTeachers } = draft.roster;
    const staff = new AdultPlanner(
        draft,
        'staff',
        teachers.map((adult) => ({ adult, coGuardians: [] })),
    );
    staff.planStoredUsers();
    for (const teacher of teachers) staff.resolveUserId(teacher);
    const rowsByClassId = groupBy(classTeachers, ({ classLabel }) =>
        draft.resolveClassId(classLabel),
    );
    for (const [classId, rows] of rowsByClassId) {
        planClass(
            draft,
            staff,
            classId,
            rows.map(({ teacher }) => teacher),
        );
    }
    warnOfAbsentTeachers(draft, staff);
}
