import type { Snapshot } from '../plan/types';
import type { OneRosterDocument, RoleRecord, UserRecord } from './document';

type StoredUser = { id: string; name: string; email: string; role: string };

function listStoredUsers({ students, users }: Snapshot): StoredUser[] {
    const storedStudents = students
        .filter(({ state }) => state === 'enrolled')
        .map(({ platformId, name }) => ({
            id: platformId ?? '',
            name,
            email: '',
            role: 'student',
        }));
    const storedAdults = users.map(({ platformId, name, email, role }) => ({
        id: platformId ?? '',
        name: name === email ? '' : name,
        email: email ?? '',
        role: role === 'guardian' ? 'guardian' : 'teacher',
    }));
    return [...storedStudents, ...storedAdults].filter(({ id }) => id);
}

/** A guardian's links are planned with their children, so those count as referenced too. */
function listWardPlatformIds(
    { students, users, links }: Snapshot,
    guardianPlatformIds: Set<string>,
): string[] {
    const guardians = users.filter(
        ({ platformId }) => platformId && guardianPlatformIds.has(platformId),
    );
    const guardianIds = new Set(guardians.map(({ id }) => id));
    const wardIds = new Set(
        links.filter((link) => guardianIds.has(link.guardianId)).map((link) => link.studentId),
    );
    return students
        .filter(({ id }) => wardIds.has(id))
        .flatMap(({ platformId }) => platformId ?? []);
}

/**
 * A delta refers to users and roles that it does not repeat, such as the parent of a new sibling.
 * Returns `document` with those records filled in from the school's own data.
 */
export function resolveDeltaReferences(
    document: OneRosterDocument,
    snapshot: Snapshot,
): OneRosterDocument {
    const orgId = snapshot.platformSchoolId;
    if (orgId === null) return document;
    const listedIds = new Set(document.users.map(({ id }) => id));
    const idsWithRole = new Set(
        document.roles.filter(({ role }) => role).map(({ userId }) => userId),
    );
    const referencedIds = new Set([
        ...listWardPlatformIds(snapshot, listedIds),
        ...document.users.flatMap(({ id, agentIds }) => [id, ...agentIds]),
        ...[...document.roles, ...document.enrollments].map(({ userId }) => userId),
    ]);
    const referencedUsers = listStoredUsers(snapshot).filter(({ id }) => referencedIds.has(id));

    const users = referencedUsers
        .filter(({ id }) => !listedIds.has(id))
        .map(({ id, name, email }): UserRecord => ({
            location: `Record ${id}`,
            id,
            isActive: true,
            name,
            email,
            phone: '',
            grade: '',
            agentIds: [],
        }));
    const roles = referencedUsers
        .filter(({ id }) => !idsWithRole.has(id))
        .map(({ id, role }): RoleRecord => ({
            userId: id,
            role,
            orgId,
            isActive: true,
            beginDate: '',
            endDate: '',
        }));
    return {
        ...document,
        orgs: [{ id: orgId, name: '', isActiveSchool: true }, ...document.orgs],
        users: [...document.users, ...users],
        roles: [...document.roles, ...roles],
    };
}
