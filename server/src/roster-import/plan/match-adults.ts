import { groupBy } from '../../../../contract/collections';
import { buildNameAndPhoneKey, isConflict } from '../roster/adult-index';
import { buildNameKey, hasCommonNameWord, isSameName } from '../roster/names';
import type { RosterAdult } from '../roster/types';
import type { StoredUser } from './types';

export type AdultRole = 'guardian' | 'staff';

/** `coGuardians` are the stored guardians of the children for whom the roster lists this adult. */
export type ListedAdult = { adult: RosterAdult; coGuardians: StoredUser[] };

type Finder = (listed: ListedAdult) => StoredUser | undefined;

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

/**
 * Pairs listed adults with stored users, strongest evidence first. No single value is enough for a
 * guardian: a reused id or a mistyped address must not give one person's children to another.
 */
export function matchAdults(
    listedAdults: ListedAdult[],
    users: StoredUser[],
    role: AdultRole,
): Map<RosterAdult, StoredUser> {
    const usersByAdult = new Map<RosterAdult, StoredUser>();
    const claimedUsers = new Set<StoredUser>();
    const usersByPlatformId = groupBy(users, (user) => user.platformId);
    const usersByName = groupBy(users, (user) => buildNameKey(user.name));
    const listAddressees = indexUsersByEmail(users);

    const findByPlatformId: Finder = ({ adult }) =>
        usersByPlatformId
            .get(adult.platformId ?? '')
            ?.find(
                (user) =>
                    isSameName(adult.name, user.name) || listAddressees(adult.email).includes(user),
            );

    const findByEmailAndName: Finder = ({ adult }) =>
        listAddressees(adult.email).find((user) => isSameName(adult.name, user.name));

    const findByChildAndName: Finder = ({ adult, coGuardians }) =>
        coGuardians.find(
            (user) => isSameName(adult.name, user.name) && !(adult.email && claimedUsers.has(user)),
        );

    const findByNameAndPhone: Finder = ({ adult }) => {
        const key = buildNameAndPhoneKey(adult);
        return usersByName
            .get(buildNameKey(adult.name ?? ''))
            ?.find(
                (user) =>
                    key &&
                    key === buildNameAndPhoneKey(user) &&
                    !isConflict(adult.email, user.email),
            );
    };

    const findByEmail: Finder = ({ adult, coGuardians }) =>
        listAddressees(adult.email)
            .filter((user) => !claimedUsers.has(user))
            .find(
                (user) =>
                    role === 'staff' ||
                    hasCompatibleName(adult, user) ||
                    coGuardians.includes(user),
            );

    const findByName: Finder = ({ adult }) =>
        usersByName
            .get(buildNameKey(adult.name ?? ''))
            ?.find((user) => !claimedUsers.has(user) && !isConflict(adult.email, user.email));

    const finders =
        role === 'guardian'
            ? [
                  findByPlatformId,
                  findByEmailAndName,
                  findByChildAndName,
                  findByNameAndPhone,
                  findByEmail,
              ]
            : [findByPlatformId, findByEmailAndName, findByEmail, findByName];
    for (const findUser of finders) {
        for (const listed of listedAdults) {
            const user = usersByAdult.has(listed.adult) ? undefined : findUser(listed);
            if (!user) continue;
            usersByAdult.set(listed.adult, user);
            claimedUsers.add(user);
        }
    }
    return usersByAdult;
}
