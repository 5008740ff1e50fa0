import { groupBy } from '../../../../contract/collections';
import { buildNameAndPhoneKey, isConflict } from '../roster/adult-index';
import { buildNameKey, hasCommonNameWord, isSameName } from '../roster/names';
import type { RosterAdult, RosterStudent } from '../roster/types';
import { isGradeLabel } from '../roster/values';
import type { PlanDraft } from './draft';
import type { StoredStudent, StoredUser } from './types';

// A wrong match gives one family's guardians another family's child, and a missed match gives a
// child a second record without their custody restrictions. A doubtful row is therefore rejected.

/** How a listed student compares with a stored one. `unknown` means that one side has no value. */
type Comparison = {
    guardians: 'same_contact' | 'same_name' | 'different' | 'unknown';
    schoolClass: 'same' | 'different' | 'unknown';
    hasDifferentId: boolean;
    /** The stored student is enrolled, so a complete roster should list them. */
    isExpected: boolean;
};

/** Tried in order on students of the same name whom no id has matched. */
const NAMESAKE_RULES: ((comparison: Comparison) => boolean)[] = [
    ({ guardians, schoolClass }) => guardians === 'same_contact' && schoolClass === 'same',
    ({ guardians }) => guardians === 'same_contact',
    ({ guardians, schoolClass, hasDifferentId }) =>
        !hasDifferentId && guardians !== 'different' && schoolClass === 'same',
    ({ guardians, schoolClass, hasDifferentId, isExpected }) =>
        !hasDifferentId && guardians !== 'different' && (isExpected || schoolClass === 'unknown'),
];

export type StudentMatches = {
    storedByListed: Map<RosterStudent, StoredStudent>;
    rejectionsByListed: Map<RosterStudent, string>;
};

/** A spreadsheet program drops leading zeros. */
function normalizeId(platformId: string | null): string | null {
    return platformId?.replace(/^0+/, '').toLowerCase() ?? null;
}

function hasSameContact(listed: RosterAdult, stored: StoredUser): boolean {
    if (listed.email && [stored.email, stored.accountEmail].includes(listed.email)) return true;
    const nameAndPhoneKey = buildNameAndPhoneKey(listed);
    return nameAndPhoneKey !== null && nameAndPhoneKey === buildNameAndPhoneKey(stored);
}

function compareGuardians(
    draft: PlanDraft,
    listed: RosterStudent,
    stored: StoredStudent,
): Comparison['guardians'] {
    const pairs = listed.links.flatMap((link) =>
        draft.listStoredLinks(stored).map(({ guardian }) => [link.guardian, guardian] as const),
    );
    if (pairs.length === 0) return 'unknown';
    if (pairs.some(([first, second]) => hasSameContact(first, second))) return 'same_contact';
    return pairs.some(([first, second]) => isSameName(first.name, second.name))
        ? 'same_name'
        : 'different';
}

function compareClass(
    draft: PlanDraft,
    listed: RosterStudent,
    stored: StoredStudent,
): Comparison['schoolClass'] {
    const storedLabel = draft.getClassLabel(stored.classId);
    if (!storedLabel) return 'unknown';
    const listedLabel = listed.classLabel ?? (isGradeLabel(storedLabel) ? listed.gradeLabel : null);
    if (!listedLabel) return 'unknown';
    return listedLabel.toLowerCase() === storedLabel.toLowerCase() ? 'same' : 'different';
}

/** Tells a corrected name from a reused id, such as the row numbers of two class lists. */
function isSameIdHolder(draft: PlanDraft, listed: RosterStudent, stored: StoredStudent): boolean {
    if (isSameName(listed.name, stored.name)) return true;
    if (!hasCommonNameWord(listed.name, stored.name)) return false;
    const guardians = compareGuardians(draft, listed, stored);
    const isInSameClass = compareClass(draft, listed, stored) !== 'different';
    const hasSameFirstName =
        buildNameKey(listed.name).split(' ')[0] === buildNameKey(stored.name).split(' ')[0];
    if (guardians === 'same_contact') return isInSameClass || hasSameFirstName;
    return guardians !== 'different' && isInSameClass;
}

function matchByIds(draft: PlanDraft): StudentMatches {
    const matches: StudentMatches = { storedByListed: new Map(), rejectionsByListed: new Map() };
    const storedById = new Map(
        draft.snapshot.students.map((stored) => [stored.platformId, stored]),
    );
    for (const listed of draft.roster.students) {
        const stored = listed.platformId && storedById.get(listed.platformId);
        if (!stored) continue;
        if (isSameIdHolder(draft, listed, stored)) {
            matches.storedByListed.set(listed, stored);
        } else {
            matches.rejectionsByListed.set(
                listed,
                `${listed.name} has the ID of ${stored.name}. If they are the same child, change the name under Students first.`,
            );
        }
    }
    return matches;
}

type NamesakePair = { listed: RosterStudent; stored: StoredStudent; comparison: Comparison };

function listNamesakePairs(draft: PlanDraft, matches: StudentMatches): NamesakePair[] {
    const { roster, snapshot, options } = draft;
    const listedIds = new Set(roster.students.map(({ platformId }) => platformId));
    const unclaimed = snapshot.students.filter(
        ({ platformId }) => !platformId || !listedIds.has(platformId),
    );
    const storedByName = groupBy(unclaimed, ({ name }) => buildNameKey(name));
    // Some platforms replace every id when they move to a new OneRoster version.
    const areIdsReplaced = options.isComplete && matches.storedByListed.size === 0;

    return roster.students
        .filter(
            (listed) =>
                !matches.storedByListed.has(listed) && !matches.rejectionsByListed.has(listed),
        )
        .flatMap((listed) =>
            (storedByName.get(buildNameKey(listed.name)) ?? []).map((stored) => ({
                listed,
                stored,
                comparison: {
                    guardians: compareGuardians(draft, listed, stored),
                    schoolClass: compareClass(draft, listed, stored),
                    hasDifferentId:
                        !areIdsReplaced &&
                        isConflict(normalizeId(listed.platformId), normalizeId(stored.platformId)),
                    isExpected: options.isComplete && stored.state === 'enrolled',
                },
            })),
        );
}

function listUnambiguousPairs(pairs: NamesakePair[]): NamesakePair[] {
    const pairsByListed = groupBy(pairs, (pair) => pair.listed);
    const pairsByStored = groupBy(pairs, (pair) => pair.stored);
    return pairs.filter(
        ({ listed, stored }) =>
            pairsByListed.get(listed)?.length === 1 && pairsByStored.get(stored)?.length === 1,
    );
}

function isDoubtful({ stored, comparison }: NamesakePair): boolean {
    if (NAMESAKE_RULES.some((rule) => rule(comparison))) return true;
    if (comparison.hasDifferentId) return false;
    return (
        comparison.schoolClass === 'same' ||
        comparison.guardians === 'same_name' ||
        stored.hasRestriction
    );
}

/** A listed student who is in neither map of the result is new. */
export function matchStudents(draft: PlanDraft): StudentMatches {
    const matches = matchByIds(draft);
    let openPairs = listNamesakePairs(draft, matches);
    for (const rule of NAMESAKE_RULES) {
        const candidatePairs = openPairs.filter(({ comparison }) => rule(comparison));
        for (const { listed, stored } of listUnambiguousPairs(candidatePairs)) {
            matches.storedByListed.set(listed, stored);
        }
        const claimed = new Set(matches.storedByListed.values());
        openPairs = openPairs.filter(
            ({ listed, stored }) => !matches.storedByListed.has(listed) && !claimed.has(stored),
        );
    }
    for (const { listed } of openPairs.filter(isDoubtful)) {
        matches.rejectionsByListed.set(
            listed,
            `The school already has a ${listed.name}, who may or may not be this child. Give them a student ID, both here and under Students.`,
        );
    }
    return matches;
}
