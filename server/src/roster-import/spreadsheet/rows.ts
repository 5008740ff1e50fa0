import type { ColumnField } from '../../../../contract/roster-columns';
import { buildFullName } from '../roster/names';
import type { RosterStudent } from '../roster/types';
import {
    buildGradeLabel,
    parseClassLabel,
    parseName,
    parsePlatformId,
    RowError,
} from '../roster/values';
import { isNegative, readContact, type Contact, type ContactColumns } from './contacts';
import type { SpreadsheetRow } from './document';

const BLANK_MARK_PATTERN = /^(#?n\/a|[-–—.?]+|#[a-z/0]+[!?]|\\N)$/i;
/** Not applied to the parts of a name: Na and Null are surnames. */
const BLANK_WORD_PATTERN = /^(none|null|nil|nan?|unknown|tbc|tbd)$/i;
const INSTRUCTION_PATTERN = /^(required|optional)\b/i;
const SUMMARY_PATTERN =
    /^((grand |sub)?totals?|count|printed|generated|exported|end of)\b|^page \d|^# /i;
const DEPARTED_PATTERN =
    /^(inactive|withdrawn|left|leaver|graduated|transferred|exited|unenrolled|archived|tobedeleted)/i;

export type SheetLayout = { fields: (ColumnField | null)[]; contactColumns: ContactColumns[] };

export type StudentRow = {
    student: RosterStudent;
    /** Tells namesakes apart within the file. It is not stored. */
    birthDate: string;
    hasDeparted: boolean;
    contacts: Contact[];
    teacher: { name: string | null; email: string };
};

type CellReader = (field: ColumnField) => string;

export function getCell(
    { cells }: SpreadsheetRow,
    { fields }: SheetLayout,
    field: ColumnField,
): string {
    const text = cells[fields.indexOf(field)] ?? '';
    const isBlankWord = BLANK_WORD_PATTERN.test(text) && !/(first|last)Name$/i.test(field);
    return isBlankWord || BLANK_MARK_PATTERN.test(text) ? '' : text;
}

/** A template's instructions, or a report's total or footer. */
export function isAnnotationRow({ cells }: SpreadsheetRow, { fields }: SheetLayout): boolean {
    const textCells = cells.filter(
        (cell, index) => /\p{L}/u.test(cell) && fields[index] !== 'class',
    );
    const [firstCell = ''] = textCells;
    return (
        INSTRUCTION_PATTERN.test(firstCell) ||
        (textCells.length === 1 && SUMMARY_PATTERN.test(firstCell))
    );
}

function readClassLabels(readCell: CellReader): Pick<RosterStudent, 'classLabel' | 'gradeLabel'> {
    const gradeLabel =
        buildGradeLabel('Grade', readCell('grade')) ??
        buildGradeLabel('Year', readCell('yearGroup'));
    const section = readCell('section');
    const label = section
        ? `${readCell('class') || gradeLabel || ''} ${section}`
        : readCell('class');
    return { classLabel: parseClassLabel(label.trim()), gradeLabel };
}

function readTeacher(readCell: CellReader): StudentRow['teacher'] {
    const name = buildFullName(
        readCell('teacherFirstName'),
        readCell('teacherLastName'),
        readCell('teacherName'),
    );
    return { name: name ? parseName(name, 'teacher') : null, email: readCell('teacherEmail') };
}

/** Undoes number formatting, which turns 1234 into `1,234`, `1 234` or `1234.0`. */
function readStudentId(text: string): string | null {
    const isFormattedNumber = /^(\d{1,3}(,\d{3})+|[\d ]+)(\.0+)?$/.test(text);
    return parsePlatformId(isFormattedNumber ? text.replace(/\.0+$|[, ]/g, '') : text);
}

/** Throws a `RowError` if any part of the row is unreadable, so that no row is half imported. */
export function parseStudentRow(row: SpreadsheetRow, layout: SheetLayout): StudentRow {
    if (row.cells.slice(layout.fields.length).some(Boolean)) {
        throw new RowError(
            'This row has more cells than the header. Look for a stray comma or semicolon.',
        );
    }
    const readCell: CellReader = (field) => getCell(row, layout, field);
    const name = buildFullName(
        readCell('studentFirstName'),
        readCell('studentLastName'),
        readCell('studentName'),
    );
    const status = readCell('status');
    return {
        student: {
            location: row.location,
            name: parseName(name, 'student'),
            platformId: readStudentId(readCell('studentId')),
            ...readClassLabels(readCell),
            links: [],
            excludedContacts: [],
        },
        birthDate: readCell('birthDate'),
        // PowerSchool's status 0 means enrolled, so a number never marks a departure.
        hasDeparted: DEPARTED_PATTERN.test(status) || (isNegative(status) && status !== '0'),
        contacts: layout.contactColumns.flatMap((columns) => readContact(readCell, columns) ?? []),
        teacher: readTeacher(readCell),
    };
}
