import { z } from 'zod';

const LABELS_BY_STUDENT_FIELD = {
    studentName: 'Student: full name',
    studentFirstName: 'Student: first name',
    studentLastName: 'Student: last name',
    studentId: 'Student: ID',
    birthDate: 'Student: date of birth',
    status: 'Student: enrolled or left',
    class: 'Class',
    section: 'Section of the class',
    grade: 'Grade',
    yearGroup: 'Year group',
    school: 'School',
    teacherName: 'Teacher: full name',
    teacherFirstName: 'Teacher: first name',
    teacherLastName: 'Teacher: last name',
    teacherEmail: 'Teacher: e-mail',
} as const;

const LABELS_BY_GUARDIAN_FIELD = {
    name: 'full name',
    firstName: 'first name',
    lastName: 'last name',
    email: 'e-mail',
    phone: 'phone',
    relation: 'relation',
    contactType: 'type of contact',
    mayCollect: 'may collect (yes or no)',
} as const;

export const GUARDIAN_NUMBERS = [1, 2, 3, 4] as const;

export type StudentField = keyof typeof LABELS_BY_STUDENT_FIELD;
export type GuardianField = keyof typeof LABELS_BY_GUARDIAN_FIELD;
export type GuardianNumber = (typeof GUARDIAN_NUMBERS)[number];

/** What one column of a spreadsheet holds. */
export type ColumnField = StudentField | `guardian${GuardianNumber}.${GuardianField}`;

export const LABELS_BY_COLUMN_FIELD = Object.fromEntries([
    ...Object.entries(LABELS_BY_STUDENT_FIELD),
    ...GUARDIAN_NUMBERS.flatMap((number) =>
        Object.entries(LABELS_BY_GUARDIAN_FIELD).map(([field, label]) => [
            `guardian${number}.${field}`,
            `Guardian ${number}: ${label}`,
        ]),
    ),
]) as Record<ColumnField, string>;

export const columnFieldSchema = z.enum(Object.keys(LABELS_BY_COLUMN_FIELD) as ColumnField[]);
