import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../contract/collections';
import type { RosterIdentity } from '../../erasure/identifiers';
import type { SchoolRoster } from '../roster/types';
import type {
    ImportPlan,
    PreviewEntries,
    Snapshot,
    StoredLink,
    StoredStudent,
    StoredUser,
} from './types';

export type PlanOptions = {
    /** Whether the roster lists the whole school. */
    isComplete: boolean;
    isErased: (person: RosterIdentity) => boolean;
};

export type LinkedGuardian = StoredLink & { guardian: StoredUser };

export function createEmptyEntries(): PreviewEntries {
    return {
        addedStudents: [],
        changedStudents: [],
        withdrawnStudents: [],
        addedPeople: [],
        changedPeople: [],
        addedLinks: [],
        removedLinks: [],
        classTeachers: [],
        rejectedRows: [],
        warnings: [],
    };
}

/** Formats the items of `[label, before, after]` whose value differs. */
export function describeChanges(fields: [string, string | null, string | null][]): string {
    return fields
        .filter(([, before, after]) => before !== after)
        .map(([label, before, after]) => `${label}: ${before ?? 'none'} → ${after ?? 'none'}`)
        .join(' · ');
}

/** A plan under construction, its preview entries, and look-ups into the school's stored data. */
export class PlanDraft {
    readonly roster: SchoolRoster;
    readonly snapshot: Snapshot;
    readonly options: PlanOptions;
    readonly entries = createEmptyEntries();
    readonly plan: Omit<ImportPlan, 'platformSchoolId'> = {
        addedClasses: [],
        savedStudents: [],
        withdrawnStudents: [],
        savedUsers: [],
        detachedUsers: [],
        addedLinks: [],
        removedLinks: [],
        addedClassTeachers: [],
        removedClassTeachers: [],
    };
    private readonly linksByStudentId: Map<string, LinkedGuardian[]>;
    private readonly classLabelsById: Map<string | null, string>;
    private readonly classIdsByLabel: Map<string, string>;

    constructor(roster: SchoolRoster, snapshot: Snapshot, options: PlanOptions) {
        this.roster = roster;
        this.snapshot = snapshot;
        this.options = options;
        this.entries.rejectedRows = [...roster.rejectedRows];
        this.entries.warnings = [...roster.warnings];

        const usersById = new Map(snapshot.users.map((user) => [user.id, user]));
        const links = snapshot.links.flatMap((link) => {
            const guardian = usersById.get(link.guardianId);
            return guardian ? [{ ...link, guardian }] : [];
        });
        this.linksByStudentId = groupBy(links, (link) => link.studentId);
        this.classLabelsById = new Map(snapshot.classes.map(({ id, label }) => [id, label]));
        this.classIdsByLabel = new Map(
            snapshot.classes.map(({ id, label }) => [label.toLowerCase(), id]),
        );
    }

    /** A rejected row may be the very person who appears to be absent from the roster. */
    canRemoveAbsentees(): boolean {
        return this.options.isComplete && this.entries.rejectedRows.length === 0;
    }

    /** Includes the guardians whom the office has unlinked. */
    listStoredLinks({ id }: Pick<StoredStudent, 'id'>): LinkedGuardian[] {
        return this.linksByStudentId.get(id) ?? [];
    }

    getClassLabel(classId: string | null): string | null {
        return this.classLabelsById.get(classId) ?? null;
    }

    /** Returns the id of the class with this label, and plans its creation if there is none. */
    resolveClassId(label: string): string {
        const storedId = this.classIdsByLabel.get(label.toLowerCase());
        if (storedId) return storedId;
        const id = randomUUID();
        this.classIdsByLabel.set(label.toLowerCase(), id);
        this.classLabelsById.set(id, label);
        this.plan.addedClasses.push({ id, label });
        return id;
    }
}
