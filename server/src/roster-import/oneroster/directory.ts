import { groupBy } from '../../../../contract/collections';
import type { PreviewEntry } from '../../../../contract/roster-import';
import { isSameName } from '../roster/names';
import type {
    EnrollmentRecord,
    HomeroomRecord,
    OneRosterDocument,
    RoleRecord,
    UserRecord,
} from './document';

export type Homeroom = { label: string; orgId: string };

/** A OneRoster document indexed by user id. */
export type Directory = {
    usersById: Map<string, UserRecord>;
    rolesByUserId: Map<string, RoleRecord[]>;
    /** Holds both directions, since either the child or the adult may name the other. */
    agentIdsByUserId: Map<string, Set<string>>;
    enrollmentsByUserId: Map<string, EnrollmentRecord[]>;
    homeroomsById: Map<string, Homeroom>;
    /** Records that cannot be assigned to an org, and so count against every org. */
    rejectedRows: PreviewEntry[];
};

function indexUsers(users: UserRecord[], rejectedRows: PreviewEntry[]): Directory['usersById'] {
    const usersById = new Map<string, UserRecord>();
    for (const [id, records] of groupBy(users, (user) => user.id)) {
        const user = records.find(({ isActive }) => isActive) ?? records[0];
        // Some platforms repeat a user for each org. Under two names, its agents could be either's.
        const isAmbiguous = records.some(
            (other) => other.isActive && !isSameName(other.name, user?.name ?? ''),
        );
        if (user && id && !isAmbiguous) {
            usersById.set(id, user);
            continue;
        }
        const detail = id ? 'Another person has the same sourcedId.' : 'The user has no sourcedId.';
        for (const { location } of records) rejectedRows.push({ title: location, detail });
    }
    return usersById;
}

function indexAgents(users: UserRecord[]): Directory['agentIdsByUserId'] {
    const agentIdsByUserId = new Map<string, Set<string>>();

    function addAgent(userId: string, agentId: string): void {
        agentIdsByUserId.set(
            userId,
            (agentIdsByUserId.get(userId) ?? new Set<string>()).add(agentId),
        );
    }

    for (const user of users.filter(({ isActive }) => isActive)) {
        for (const agentId of user.agentIds) {
            addAgent(user.id, agentId);
            addAgent(agentId, user.id);
        }
    }
    return agentIdsByUserId;
}

/** Platforms often title every homeroom "Homeroom", so a repeated title gets its code or id. */
function indexHomerooms(homerooms: HomeroomRecord[]): Directory['homeroomsById'] {
    const homeroomsById = new Map<string, Homeroom>();
    const groups = groupBy(homerooms, ({ orgId, title }) => `${orgId}|${title.toLowerCase()}`);
    for (const group of groups.values()) {
        const hasDistinctCodes = new Set(group.map(({ code }) => code)).size === group.length;
        for (const { id, title, code, orgId } of group) {
            const suffix = hasDistinctCodes ? code : id;
            const label = group.length > 1 || !title ? `${title} ${suffix}`.trim() : title;
            homeroomsById.set(id, { label, orgId });
        }
    }
    return homeroomsById;
}

export function buildDirectory(document: OneRosterDocument): Directory {
    const rejectedRows: PreviewEntry[] = [];
    const schools = document.orgs.filter((org) => org.isActiveSchool);
    const defaultOrgId = (schools.length === 1 && schools[0]?.id) || '';
    const roles = document.roles.map((role) =>
        role.orgId ? role : { ...role, orgId: defaultOrgId },
    );
    const rolesByUserId = groupBy(roles, (role) => role.userId);
    const usersById = indexUsers(document.users, rejectedRows);
    for (const { id, isActive, location } of usersById.values()) {
        const hasBlankRole = rolesByUserId.get(id)?.every(({ role }) => !role);
        if (isActive && hasBlankRole)
            rejectedRows.push({ title: location, detail: 'The user has no role.' });
    }
    return {
        usersById,
        rolesByUserId,
        agentIdsByUserId: indexAgents(document.users),
        enrollmentsByUserId: groupBy(document.enrollments, (enrollment) => enrollment.userId),
        homeroomsById: indexHomerooms(document.homerooms),
        rejectedRows,
    };
}
