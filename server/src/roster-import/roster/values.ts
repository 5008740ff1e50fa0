import { nameSchema } from '../../../../contract/fields';
import { MAX_PLATFORM_ID_LENGTH } from '../../../../contract/roster-import';

const MAX_CLASS_LABEL_LENGTH = 120;
const MAX_QUOTED_LENGTH = 60;
const GRADE_LABEL_PATTERN =
    /^((grade|year) (-?\d+|[a-z]{1,2})|\d+(st|nd|rd|th)( grade)?|nursery|reception|pre-?k|kindergarten)$/i;

/** Rejects one row. The message is shown to the admin. */
export class RowError extends Error {}

/** Removes invisible characters, which PostgreSQL or a comparison would fail on, and extra space. */
export function normalizeText(text: string): string {
    return text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\p{Cs}]/gu, '')
        .trim()
        .normalize('NFC');
}

/** Equal for `Parent 1 E-mail`, `parent_1_email` and `Parent1Email`. */
export function buildHeaderKey(header: string): string {
    return header
        .toLowerCase()
        .replace(/['’]s\b|\(\D*?\)/g, '')
        .replace(/[^a-z0-9]/g, '');
}

export function truncateText(text: string): string {
    if (text.length <= MAX_QUOTED_LENGTH) return text;
    return `${normalizeText(text.slice(0, MAX_QUOTED_LENGTH - 1))}…`;
}

export function parseName(name: string, subject: 'student' | 'guardian' | 'teacher'): string {
    if (!name) throw new RowError(`The ${subject} has no name.`);
    if (!nameSchema.safeParse(name).success) {
        throw new RowError(
            `The ${subject}’s name is longer than ${nameSchema.maxLength} characters.`,
        );
    }
    if (!/\p{L}/u.test(name) || /[@\ufffd]/.test(name)) {
        throw new RowError(`“${truncateText(name)}” cannot be read as the ${subject}’s name.`);
    }
    return name;
}

export function parsePlatformId(text: string): string | null {
    if (text.length > MAX_PLATFORM_ID_LENGTH) {
        throw new RowError(`The ID is longer than ${MAX_PLATFORM_ID_LENGTH} characters.`);
    }
    if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
        throw new RowError(
            `The ID was rounded to ${text}. Format that column as text and save again.`,
        );
    }
    return text || null;
}

export function parseClassLabel(text: string): string | null {
    if (text.length <= MAX_CLASS_LABEL_LENGTH) return text || null;
    throw new RowError(`The class’s name is longer than ${MAX_CLASS_LABEL_LENGTH} characters.`);
}

/** Turns the code `09` into "Grade 9". A word such as "Reception" stays as it is. */
export function buildGradeLabel(prefix: 'Grade' | 'Year', grade: string): string | null {
    const gradeNumber = Number(grade.normalize('NFKC'));
    if (grade && Number.isInteger(gradeNumber)) return `${prefix} ${gradeNumber}`;
    return /^[a-z]{1,2}$/i.test(grade)
        ? `${prefix} ${grade.toUpperCase()}`
        : parseClassLabel(grade);
}

export function isGradeLabel(label: string): boolean {
    return GRADE_LABEL_PATTERN.test(label);
}
