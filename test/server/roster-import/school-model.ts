import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../../../contract/roster-import';
import { readRosterFile } from '../../../server/src/roster-import/files/read-roster-file';
import type { ImportPlan, Snapshot } from '../../../server/src/roster-import/plan/types';
import { buildPreview, EMPTY_SNAPSHOT } from '../../../server/src/roster-import/preview';
import { TEST_DATE } from '../../support/test-clock';

function upsertRows<Row extends { id: string }>(
    rows: Row[],
    savedRows: Partial<Row>[],
    defaults: Partial<Row>,
) {
    for (const saved of savedRows) {
        const row = rows.find(({ id }) => id === saved.id);
        if (row) Object.assign(row, saved);
        else rows.push({ ...defaults, ...saved } as Row);
    }
}

function removeRows<Row extends object>(rows: Row[], keys: Partial<Row>[]) {
    const isMatch = (row: Row, key: Partial<Row>) =>
        Object.entries(key).every(([name, value]) => row[name as keyof Row] === value);
    return rows.filter((row) => !keys.some((key) => isMatch(row, key)));
}

/** A school's data in memory, so that parsing and planning are tested without a process or a database. */
class SchoolModel {
    readonly snapshot: Snapshot = structuredClone(EMPTY_SNAPSHOT);

    async previewFile(content: string | Buffer, options: Partial<ImportOptions> = {}) {
        return buildPreview(await readRosterFile(Buffer.from(content)), {
            options: { ...DEFAULT_IMPORT_OPTIONS, ...options },
            asOfDate: TEST_DATE,
            snapshot: this.snapshot,
            isErased: () => false,
        });
    }

    async importFile(content: string | Buffer, options: Partial<ImportOptions> = {}) {
        const result = await this.previewFile(content, options);
        this.applyPlan(result.plan!);
        return result;
    }

    getUser(name: string) {
        return this.snapshot.users.find((user) => user.name === name)!;
    }

    getStudent(name: string) {
        return this.snapshot.students.find((student) => student.name === name)!;
    }

    private applyPlan(plan: ImportPlan) {
        const { snapshot } = this;
        const { students, users } = snapshot;
        snapshot.platformSchoolId = plan.platformSchoolId;
        snapshot.classes.push(...plan.addedClasses);
        upsertRows(
            students,
            plan.savedStudents.map((row) => ({ ...row, state: 'enrolled', isImported: true })),
            { hasRestriction: false },
        );
        upsertRows(
            students,
            plan.withdrawnStudents.map((row) => ({ ...row, state: 'withdrawn_by_import' })),
            {},
        );
        upsertRows(
            users,
            plan.detachedUsers.map((row) => ({ ...row, platformId: null })),
            {},
        );
        upsertRows(users, plan.savedUsers, { isActive: true, accountEmail: null });
        snapshot.links = removeRows(snapshot.links, plan.removedLinks);
        snapshot.links.push(
            ...plan.addedLinks.map((row) => ({ ...row, isImported: true, isUnlinked: false })),
        );
        snapshot.classTeachers = removeRows(snapshot.classTeachers, plan.removedClassTeachers);
        snapshot.classTeachers.push(
            ...plan.addedClassTeachers.map((row) => ({ ...row, isImported: true })),
        );
    }
}

export function previewForEmptySchool(content: string | Buffer, options?: Partial<ImportOptions>) {
    return new SchoolModel().previewFile(content, options);
}

export async function createSchoolFrom(content: string | Buffer) {
    const school = new SchoolModel();
    await school.importFile(content);
    return school;
}
