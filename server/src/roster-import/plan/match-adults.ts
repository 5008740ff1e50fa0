import { groupBy } from '../../../../contract/collections';
import { buildNameAndPhoneKey, isConflict } from '../roster/adult-index';
import { buildNameKey, hasCommonNameWord, isSameName } from '../roster/names';
import type { RosterAdult } from '../roster/types';
import type { StoredUser } from './types';

export type AdultRole = 'guardian' | 'staff';

/** `coGuardians` are the stored guardians of the children for whom the roster lists this adult. */
export type ListedAdult = { adult: RosterAdult; coGuardians: StoredUser[] };

type CandidateLister = (listed: ListedAdult) => StoredUser[];

function indexUsersByEmail(users: StoredUser[]): (email: string | null) => StoredUser[] {
    const usersByRosterEmail = groupBy(users, (user) => user.email);
    const usersByAccountEmail = groupBy(users, (user) => user.accountEmail);
    return (email) =>
        email
            ? [...(usersByAccountEmail.get(email) ?? []), ...(usersByRosterEmail.get(email) ?? [])]
            : [];
}

/** A guardian whom a roster gave no name has their address as their name. */
function hasCompatibleName({ name }: RosterAdult, user: StoredUser): boolean {
    return name === null || user.name === user.email || hasCommonNameWord(name, user.name);
}

/** Among namesakes, the same address ranks first and a different one last. */
function rankByEmail(adult: RosterAdult, user: StoredUser): number {
    if (user.email === adult.email) return 0;
    return isConflict(user.email, adult.email) ? 2 : 1;
}

/**
 * Returns the ways to recognise a stored user, strongest first. No single value is enough for a
 * guardian: a reused id or a mistyped address must not give one person's children to another.
 */
function createCandidateListers(users: StoredUser[], role: AdultRole): CandidateLister[] {
    const usersByPlatformId = groupBy(users, (user) => user.platformId);
    const usersByName = groupBy(users, (user) => buildNameKey(user.name));
    const listAddressees = indexUsersByEmail(users);

    const listByPlatformId: CandidateLister = ({ adult }) =>
        (usersByPlatformId.get(adult.platformId ?? '') ?? []).filter(
            (user) =>
                isSameName(adult.name, user.name) || listAddressees(adult.email).includes(user),
        );
    const listByEmailAndName: CandidateLister = ({ adult }) =>
        listAddressees(adult.email).filter((user) => isSameName(adult.name, user.name));
    const listByName: CandidateLister = ({ adult }) =>
        (usersByName.get(buildNameKey(adult.name ?? '')) ?? []).filter(
            (user) => !isConflict(adult.email, user.email),
        );
    if (role === 'staff') {
        return [
            listByPlatformId,
            listByEmailAndName,
            ({ adult }) => listAddressees(adult.email),
            listByName,
        ];
    }

    const listByChildAndName: CandidateLister = ({ adult, coGuardians }) =>
        coGuardians
            .filter((user) => isSameName(adult.name, user.name))
            .toSorted((first, second) => rankByEmail(adult, first) - rankByEmail(adult, second));
    const listByNameAndPhone: CandidateLister = (listed) => {
        const key = buildNameAndPhoneKey(listed.adult);
        return key ? listByName(listed).filter((user) => buildNameAndPhoneKey(user) === key) : [];
    };
    const listByEmailAndSimilarity: CandidateLister = ({ adult, coGuardians }) =>
        listAddressees(adult.email).filter(
            (user) => hasCompatibleName(adult, user) || coGuardians.includes(user),
        );
    // Without platform ids, an address is a guardian's identity and so outranks a name.
    const listBySpreadsheetEmail: CandidateLister = (listed) =>
        listed.adult.platformId ? [] : listByEmailAndSimilarity(listed);
    return [
        listByPlatformId,
        listByEmailAndName,
        listBySpreadsheetEmail,
        listByChildAndName,
        listByNameAndPhone,
        listByEmailAndSimilarity,
    ];
}

/** A spreadsheet may mention one user as several adults. Each platform id is a user of its own. */
export function matchAdults(
    listedAdults: ListedAdult[],
    users: StoredUser[],
    role: AdultRole,
): Map<RosterAdult, StoredUser> {
    const usersByAdult = new Map<RosterAdult, StoredUser>();
    const claimedUsers = new Set<StoredUser>();
    for (const listCandidates of createCandidateListers(users, role)) {
        for (const listed of listedAdults.filter(({ adult }) => !usersByAdult.has(adult))) {
            const user = listCandidates(listed).find((candidate) => !claimedUsers.has(candidate));
            if (!user) continue;
            usersByAdult.set(listed.adult, user);
            if (listed.adult.platformId) claimedUsers.add(user);
        }
    }
    return usersByAdult;
}
