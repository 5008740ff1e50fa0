import { groupBy } from '../../../../contract/collections';
import type { ColumnField } from '../../../../contract/roster-columns';
import { MAX_PLATFORM_ID_LENGTH } from '../../../../contract/roster-import';
import { isConflict } from '../roster/adult-index';
import { RosterBuilder } from '../roster/builder';
import { buildNameKey, isSameName } from '../roster/names';
import type { RosterAdult, RosterStudent, SchoolRoster } from '../roster/types';
import { normalizeText, RowError } from '../roster/values';
import { hasStudentNameColumn } from './columns';
import { listContactColumns } from './contacts';
import type { SpreadsheetDocument, SpreadsheetRow } from './document';
import {
    getCell,
    isAnnotationRow,
    parseStudentRow,
    type SheetLayout,
    type StudentRow,
} from './rows';

function buildIdentityKey({ student, birthDate }: StudentRow): string {
    const label = student.classLabel ?? student.gradeLabel ?? '';
    return [buildNameKey(student.name), label.toLowerCase(), birthDate].join('|');
}

function buildContactsKey({ contacts }: StudentRow): string {
    return contacts.map(({ name, email }) => `${name}|${email}`.toLowerCase()).join();
}

/** Reads one school's rows, where a student has one row in all or one for each contact. */
class SchoolSheetReader {
    private readonly builder: RosterBuilder;
    private readonly layout: SheetLayout;
    private readonly firstRowsById = new Map<string, StudentRow>();
    private readonly firstRowsByIdentity = new Map<string, StudentRow>();
    private readonly teachersByKey = new Map<string, RosterAdult | undefined>();

    constructor(builder: RosterBuilder, layout: SheetLayout) {
        this.builder = builder;
        this.layout = layout;
    }

    addRow(spreadsheetRow: SpreadsheetRow): void {
        const row = parseStudentRow(spreadsheetRow, this.layout);
        const { location, name, platformId } = row.student;
        if (row.hasDeparted) {
            if (platformId) this.builder.roster.departedPlatformIds.add(platformId);
            this.builder.addWarning(location, `${name} is marked as not enrolled.`);
            return;
        }
        this.addContacts(this.findEarlierStudent(row) ?? this.addStudent(row), row);
        this.addTeacher(row);
    }

    private findEarlierStudent(row: StudentRow): RosterStudent | undefined {
        const { name, platformId } = row.student;
        const idHolder = this.firstRowsById.get(platformId ?? '')?.student;
        if (idHolder && !isSameName(idHolder.name, name)) {
            throw new RowError(
                `${name} has the same ID as ${idHolder.name} (${idHolder.location}).`,
            );
        }
        if (idHolder) return idHolder;

        const namesakeRow = this.firstRowsByIdentity.get(buildIdentityKey(row));
        if (!namesakeRow || isConflict(namesakeRow.student.platformId, platformId))
            return undefined;
        const hasOneRowPerStudent = this.layout.contactColumns.length > 1;
        if (hasOneRowPerStudent && buildContactsKey(namesakeRow) !== buildContactsKey(row)) {
            throw new RowError(
                `${name} is already listed with other guardians (${namesakeRow.student.location}). Give each child a student ID.`,
            );
        }
        return namesakeRow.student;
    }

    private addStudent(row: StudentRow): RosterStudent {
        const { student } = row;
        if (student.platformId) this.firstRowsById.set(student.platformId, row);
        this.firstRowsByIdentity.set(buildIdentityKey(row), row);
        this.builder.roster.students.push(student);
        return student;
    }

    private addContacts(student: RosterStudent, row: StudentRow): void {
        const { location } = row.student;
        for (const { relation, exclusion, ...details } of row.contacts) {
            if (exclusion) {
                const email = details.email.toLowerCase() || null;
                student.excludedContacts.push({ name: details.name, email, reason: exclusion });
                continue;
            }
            const guardian = this.builder.addGuardian({ ...details, location, platformId: null });
            if (guardian) student.links.push({ guardian, relation });
        }
    }

    private addTeacher({ teacher: details, student }: StudentRow): void {
        const key = details.email.toLowerCase() || buildNameKey(details.name ?? '');
        if (!this.teachersByKey.has(key)) {
            const mention = { ...details, location: student.location, platformId: null, phone: '' };
            this.teachersByKey.set(key, this.builder.addTeacher(mention));
        }
        const teacher = this.teachersByKey.get(key);
        const classLabel = student.classLabel ?? student.gradeLabel;
        if (teacher && classLabel) this.builder.roster.classTeachers.push({ classLabel, teacher });
    }
}

function getSchoolName(row: SpreadsheetRow, layout: SheetLayout): string {
    return normalizeText(getCell(row, layout, 'school').slice(0, MAX_PLATFORM_ID_LENGTH));
}

function groupRowsBySchool(
    rows: SpreadsheetRow[],
    layout: SheetLayout,
): Map<string, SpreadsheetRow[]> {
    const rowsByOrgKey = groupBy(rows, (row) => getSchoolName(row, layout).toLowerCase());
    const [orgKey = '', ...otherOrgKeys] = [...rowsByOrgKey.keys()].filter(Boolean);
    // In a file about one school, a blank school cell means that school.
    return otherOrgKeys.length === 0 ? new Map([[orgKey, rows]]) : rowsByOrgKey;
}

function readSchoolRows(orgKey: string, rows: SpreadsheetRow[], layout: SheetLayout): SchoolRoster {
    const schoolName = rows.map((row) => getSchoolName(row, layout)).find(Boolean);
    const builder = new RosterBuilder(orgKey, schoolName ?? null);
    const reader = new SchoolSheetReader(builder, layout);
    for (const row of rows) builder.readRow(row.location, () => reader.addRow(row));
    return builder.build();
}

/** Returns one roster for each value of the school column, or none without a name column. */
export function buildSpreadsheetRosters(
    document: SpreadsheetDocument,
    fields: (ColumnField | null)[],
): SchoolRoster[] {
    const layout = { fields, contactColumns: listContactColumns(document.headers, fields) };
    const rows = document.rows.filter((row) => !isAnnotationRow(row, layout));
    if (rows.length === 0 || !hasStudentNameColumn(fields)) return [];

    const rosters = [...groupRowsBySchool(rows, layout)].map(([orgKey, schoolRows]) =>
        readSchoolRows(orgKey, schoolRows, layout),
    );
    // The school cell of an unreadable row cannot be trusted, so the row counts against every school.
    const rejectedRows = [
        ...document.rejectedSheets,
        ...rosters.flatMap((roster) => roster.rejectedRows),
    ];
    const populatedRosters = rosters.filter(({ students }) => students.length > 0);
    const keptRosters = populatedRosters.length > 0 ? populatedRosters : rosters.slice(0, 1);
    return keptRosters.map((roster) => ({ ...roster, rejectedRows }));
}
