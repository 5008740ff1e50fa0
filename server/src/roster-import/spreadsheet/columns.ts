import { groupBy } from '../../../../contract/collections';
import {
    GUARDIAN_NUMBERS,
    type ColumnField,
    type GuardianField,
} from '../../../../contract/roster-columns';
import { buildHeaderKey } from '../roster/values';
import { HEADER_KEYS_BY_GUARDIAN_FIELD, HEADER_KEYS_BY_STUDENT_FIELD } from './header-names';

const STUDENT_PREFIX_PATTERN =
    /^(student|child|pupil|learner)(s(?=name|first|last|$))?|^(class|homeroom)(?=teacher)/;
const GUARDIAN_WORD_PATTERN =
    /(parent(?!al)|guardian|carer|caregiver|mother|father|contact)(s(?!urname))?/g;
const ORDINAL_PATTERN =
    /^(primary|secondary|(first|second)(?=parent|guardian|contact))|\d(st|nd)?/g;

/** A lower `rank` is a better fit. */
type FieldMatch<Field> = { field: Field; rank: number };

/** `personKey` is equal for the columns of one guardian. */
type GuardianMatch = FieldMatch<GuardianField> & { personKey: string };

function indexHeaderKeys<Field extends string>(
    keysByField: Record<Field, string>,
): Map<string, FieldMatch<Field>> {
    const entries = Object.entries(keysByField) as [Field, string][];
    return new Map(
        entries.flatMap(([field, keys]) =>
            keys.split(' ').map((key, rank) => [key, { field, rank }]),
        ),
    );
}

const STUDENT_MATCHES_BY_KEY = indexHeaderKeys(HEADER_KEYS_BY_STUDENT_FIELD);
const GUARDIAN_MATCHES_BY_KEY = indexHeaderKeys(HEADER_KEYS_BY_GUARDIAN_FIELD);

function matchStudentHeader(key: string): FieldMatch<ColumnField> | undefined {
    if (!key) return undefined;
    return (
        STUDENT_MATCHES_BY_KEY.get(key) ??
        STUDENT_MATCHES_BY_KEY.get(key.replace(STUDENT_PREFIX_PATTERN, '') || 'name')
    );
}

/** `occurrence` numbers the guardians of a file that repeats one header for each of them. */
function matchGuardianHeader(key: string, occurrence: number): GuardianMatch | undefined {
    if (!key.match(GUARDIAN_WORD_PATTERN)) return undefined;
    const unnumberedKey = key.replace(ORDINAL_PATTERN, '');
    // "Parent" alone is a name, and "Parent contact" a phone number.
    const defaultKey = /.contact$/.test(unnumberedKey) ? 'phone' : 'name';
    const match = GUARDIAN_MATCHES_BY_KEY.get(
        unnumberedKey.replace(GUARDIAN_WORD_PATTERN, '') || defaultKey,
    );
    const defaultNumber = key.startsWith('second') ? 2 : occurrence;
    return (
        match && { ...match, personKey: /mother|father|\d/.exec(key)?.[0] ?? `${defaultNumber}` }
    );
}

/** A bare "E-mail" or "Phone" belongs to the guardian whose column comes directly before it. */
function matchGuardianHeaders(keys: string[]): (GuardianMatch | undefined)[] {
    const matches: (GuardianMatch | undefined)[] = [];
    for (const [index, key] of keys.entries()) {
        const occurrence = keys.slice(0, index + 1).filter((other) => other === key).length;
        const previous = matches.at(-1);
        const bareMatch = matchStudentHeader(key)
            ? undefined
            : GUARDIAN_MATCHES_BY_KEY.get(key.replace(/\d$/, ''));
        matches.push(
            previous && bareMatch
                ? {
                      ...bareMatch,
                      rank: bareMatch.rank + keys.length,
                      personKey: previous.personKey,
                  }
                : matchGuardianHeader(key, occurrence),
        );
    }
    return matches;
}

function numberGuardians(
    matches: (GuardianMatch | undefined)[],
): (FieldMatch<ColumnField> | undefined)[] {
    const personKeys = [...new Set(matches.flatMap((match) => match?.personKey ?? []))].toSorted();
    return matches.map((match) => {
        const number = match && GUARDIAN_NUMBERS[personKeys.indexOf(match.personKey)];
        return number && { field: `guardian${number}.${match.field}`, rank: match.rank };
    });
}

/** Returns the field of each column, or null. No field is given to two columns. */
export function matchColumns(headers: string[]): (ColumnField | null)[] {
    const keys = headers.map(buildHeaderKey);
    const guardianMatches = numberGuardians(matchGuardianHeaders(keys));
    const matches = keys.flatMap((key, index) => {
        const match = guardianMatches[index] ?? matchStudentHeader(key);
        return match ? [{ ...match, index }] : [];
    });
    const fields: (ColumnField | null)[] = headers.map(() => null);
    for (const [field, candidates] of groupBy(matches, (match) => match.field)) {
        const [best] = candidates.toSorted((first, second) => first.rank - second.rank);
        if (best) fields[best.index] = field;
    }
    return fields;
}

export function countKnownHeaders(cells: string[]): number {
    return matchColumns(cells).filter(Boolean).length;
}

export function hasStudentNameColumn(fields: (ColumnField | null)[]): boolean {
    return fields.includes('studentName') || fields.includes('studentFirstName');
}
