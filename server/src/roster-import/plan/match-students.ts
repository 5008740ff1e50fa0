import { groupBy } from '../../../../contract/collections';
import { buildNameKey, isSameName } from '../roster/names';
import type { RosterStudent } from '../roster/types';
import {
    compareClass,
    compareGuardians,
    compareIds,
    isCorrectedName,
    type Comparison,
} from './compare-students';
import type { PlanDraft } from './draft';
import type { StoredStudent } from './types';

// A wrong match gives one family's guardians another family's child, and a missed match gives a
// child a second record without their custody restrictions. A doubtful row is therefore rejected.

/** Tried in order on students of the same name whom no id has matched. */
const NAMESAKE_RULES: ((comparison: Comparison) => boolean)[] = [
    ({ id }) => id === 'same',
    ({ guardians, schoolClass }) => guardians === 'same_contact' && schoolClass === 'same',
    ({ guardians }) => guardians === 'same_contact',
    ({ guardians, schoolClass, id }) =>
        id !== 'different' && guardians !== 'different' && schoolClass === 'same',
    ({ guardians, schoolClass, id, isExpected }) =>
        id !== 'different' &&
        guardians !== 'different' &&
        (isExpected || schoolClass === 'unknown'),
];

type StudentMatches = {
    storedByListed: Map<RosterStudent, StoredStudent>;
    rejectionsByListed: Map<RosterStudent, string>;
};

function matchByIds(draft: PlanDraft): StudentMatches {
    const matches: StudentMatches = { storedByListed: new Map(), rejectionsByListed: new Map() };
    const storedById = new Map(
        draft.snapshot.students.map((stored) => [stored.platformId, stored]),
    );
    const listedNameKeys = new Set(draft.roster.students.map(({ name }) => buildNameKey(name)));
    const storedNameKeys = new Set(draft.snapshot.students.map(({ name }) => buildNameKey(name)));

    function isSameChild(listed: RosterStudent, stored: StoredStudent): boolean {
        if (isSameName(listed.name, stored.name)) return true;
        // If either name appears on the other side too, the ids have moved between children.
        const hasIdMoved =
            listedNameKeys.has(buildNameKey(stored.name)) ||
            storedNameKeys.has(buildNameKey(listed.name));
        return !hasIdMoved && isCorrectedName(draft, listed, stored);
    }

    for (const listed of draft.roster.students) {
        const stored = listed.platformId && storedById.get(listed.platformId);
        if (!stored) continue;
        if (isSameChild(listed, stored)) {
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
                    id: areIdsReplaced ? 'unknown' : compareIds(listed, stored),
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

function isUncertainMatch({ stored, comparison }: NamesakePair): boolean {
    if (NAMESAKE_RULES.some((rule) => rule(comparison))) return true;
    if (comparison.id === 'different') return false;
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
    for (const { listed } of openPairs.filter(isUncertainMatch)) {
        matches.rejectionsByListed.set(
            listed,
            `The school already has a ${listed.name}, who may or may not be this child. Give them a student ID, both here and under Students.`,
        );
    }
    return matches;
}
