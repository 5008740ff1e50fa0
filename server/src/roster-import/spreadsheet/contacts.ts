import {
    GUARDIAN_NUMBERS,
    type ColumnField,
    type GuardianField,
    type GuardianNumber,
} from '../../../../contract/roster-columns';
import { buildFullName } from '../roster/names';
import { parseName, truncateText } from '../roster/values';

const GUARDIAN_PATTERN =
    /(?<!grand.?|god.?)(parent|mother|father)|guardian|carer|caregiver|\b(mum|mom|dad)\b/i;
const NO_ACCESS_PATTERN = /no contact|non.?custodial|no custody|restrain|deceased/i;
const NEGATIVE_PATTERN = /^(no?|false|0)$|^not?\b/i;

/** The columns of one contact. Their headers may say who it is, as "Mother's name" does. */
export type ContactColumns = { number: GuardianNumber; headerText: string };

export type Contact = {
    name: string | null;
    email: string;
    phone: string;
    relation: string;
    /** Why this contact is not linked as a guardian. It continues a sentence after their name. */
    exclusion: string | null;
};

export function isNegative(text: string): boolean {
    return NEGATIVE_PATTERN.test(text);
}

export function listContactColumns(
    headers: string[],
    fields: (ColumnField | null)[],
): ContactColumns[] {
    return GUARDIAN_NUMBERS.flatMap((number) => {
        const ownHeaders = headers.filter((_, index) =>
            fields[index]?.startsWith(`guardian${number}.`),
        );
        return ownHeaders.length > 0 ? [{ number, headerText: ownHeaders.join(' ') }] : [];
    });
}

function findExclusion(
    readField: (field: GuardianField) => string,
    headerText: string,
): string | null {
    const description = `${readField('relation')} ${readField('contactType')}`.trim();
    if (isNegative(readField('mayCollect'))) return 'is marked as not allowed to collect';
    if (NO_ACCESS_PATTERN.test(description)) return `is listed as “${truncateText(description)}”`;
    if (GUARDIAN_PATTERN.test(readField('contactType'))) return null;
    if (/emergency/i.test(description)) return 'is an emergency contact';
    // Under "Guardian 2" an aunt is a guardian. Under "Contact 2" she is only a contact.
    const isGuardian =
        !/contact/i.test(headerText) || GUARDIAN_PATTERN.test(`${headerText} ${description}`);
    if (isGuardian || /^(primary|secondary|)$/i.test(description)) return null;
    return `is listed as “${truncateText(description)}”, not as a parent or guardian`;
}

function getDefaultRelation(headerText: string): string {
    if (/mother/i.test(headerText)) return 'Mother';
    if (/father/i.test(headerText)) return 'Father';
    return /parent/i.test(headerText) ? 'Parent' : 'Guardian';
}

/** Returns null if the row leaves this contact's name and address blank. */
export function readContact(
    readCell: (field: ColumnField) => string,
    { number, headerText }: ContactColumns,
): Contact | null {
    const readField = (field: GuardianField): string => readCell(`guardian${number}.${field}`);
    const name = buildFullName(readField('firstName'), readField('lastName'), readField('name'));
    const email = readField('email');
    if (!name && !email) return null;
    return {
        name: name && name !== email ? parseName(name, 'guardian') : null,
        email,
        phone: readField('phone'),
        relation: truncateText(readField('relation')) || getDefaultRelation(headerText),
        exclusion: findExclusion(readField, headerText),
    };
}
