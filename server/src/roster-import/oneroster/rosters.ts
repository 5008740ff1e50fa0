import { groupBy } from '../../../../contract/collections';
import { RosterBuilder, type AdultMention } from '../roster/builder';
import type { RosterLink, RosterStudent, SchoolRoster } from '../roster/types';
import { buildGradeLabel, parseName, parsePlatformId, truncateText } from '../roster/values';
import { includesDate } from './dates';
import { buildDirectory, type Directory } from './directory';
import type { OneRosterDocument, RoleRecord, UserRecord } from './document';

/** The only roles that become links. A student's agents also include teachers and relatives. */
const RELATIONS_BY_ROLE = new Map([
    ['parent', 'Parent'],
    ['guardian', 'Guardian'],
]);

const KNOWN_ROLE_PATTERN =
    /^(student|teacher|parent|guardian|relative|aide|proctor|counselor|principal|\w*administrator|ext:.*)$/;

function toMention(user: UserRecord, subject: 'guardian' | 'teacher'): AdultMention {
    const { location, email, phone } = user;
    const name = !user.name && email ? null : parseName(user.name, subject);
    return { location, platformId: parsePlatformId(user.id), name, email, phone };
}

/** Reads the users of one org as they stand on `asOfDate`. */
class OrgReader {
    private readonly builder: RosterBuilder;
    private readonly directory: Directory;
    private readonly asOfDate: string;
    private readonly linksByAgentId = new Map<string, RosterLink | undefined>();

    constructor(builder: RosterBuilder, directory: Directory, asOfDate: string) {
        this.builder = builder;
        this.directory = directory;
        this.asOfDate = asOfDate;
    }

    /** `roles` are the user's roles in this org. */
    addUser(user: UserRecord, roles: RoleRecord[]): void {
        const hasRole = (name: string): boolean =>
            roles.some((role) => role.role === name && this.isCurrent(user, role));
        if (user.isActive && roles.every(({ role }) => role && !KNOWN_ROLE_PATTERN.test(role))) {
            const detail = `${truncateText(user.name)} has a role that OneRoster does not define, and is not imported.`;
            this.builder.addWarning(user.location, detail);
        }
        if (hasRole('teacher')) this.addTeacher(user);
        if (hasRole('student')) {
            this.addStudent(user);
        } else if (roles.some(({ role }) => role === 'student')) {
            this.builder.roster.departedPlatformIds.add(user.id);
        }
    }

    private isCurrent(user: UserRecord, role: RoleRecord): boolean {
        return user.isActive && role.isActive && includesDate(role, this.asOfDate);
    }

    private listHomeroomLabels(user: UserRecord): string[] {
        const enrollments = this.directory.enrollmentsByUserId.get(user.id) ?? [];
        const labels = enrollments.flatMap((enrollment) => {
            const homeroom = this.directory.homeroomsById.get(enrollment.classId);
            if (!homeroom || ![this.builder.roster.orgKey, ''].includes(homeroom.orgId)) return [];
            return includesDate(enrollment, this.asOfDate) ? truncateText(homeroom.label) : [];
        });
        return labels.filter(Boolean).toSorted();
    }

    private addTeacher(user: UserRecord): void {
        const classLabels = this.listHomeroomLabels(user);
        const teacher = this.builder.addTeacher(toMention(user, 'teacher'));
        if (!teacher) return;
        this.builder.roster.classTeachers.push(
            ...classLabels.map((classLabel) => ({ classLabel, teacher })),
        );
    }

    private addStudent(user: UserRecord): void {
        const student: RosterStudent = {
            location: user.location,
            platformId: parsePlatformId(user.id),
            name: parseName(user.name, 'student'),
            classLabel: this.listHomeroomLabels(user)[0] ?? null,
            gradeLabel: buildGradeLabel('Grade', user.grade),
            links: [],
            excludedContacts: [],
        };
        this.builder.roster.students.push(student);
        for (const agentId of this.directory.agentIdsByUserId.get(user.id) ?? []) {
            this.addAgent(student, agentId);
        }
    }

    private addAgent(student: RosterStudent, agentId: string): void {
        const agent = this.directory.usersById.get(agentId);
        if (!agent) {
            const detail = `Their contact ${truncateText(agentId)} is not in the roster.`;
            this.builder.addWarning(student.name, detail);
            return;
        }
        if (!this.linksByAgentId.has(agentId)) {
            const link = this.builder.readRow(agent.location, () => this.readGuardian(agent));
            this.linksByAgentId.set(agentId, link);
        }
        const link = this.linksByAgentId.get(agentId);
        if (link) {
            student.links.push(link);
        } else if (agent.isActive && agent.name) {
            const reason = 'is not listed as a parent or guardian';
            student.excludedContacts.push({ name: agent.name, email: null, reason });
        }
    }

    private readGuardian(agent: UserRecord): RosterLink | undefined {
        const guardianRole = this.directory.rolesByUserId
            .get(agent.id)
            ?.find((role) => RELATIONS_BY_ROLE.has(role.role) && this.isCurrent(agent, role));
        const relation = RELATIONS_BY_ROLE.get(guardianRole?.role ?? '');
        if (!relation) return undefined;
        const guardian = this.builder.addGuardian(toMention(agent, 'guardian'));
        return guardian && { guardian, relation };
    }
}

/** Returns a roster for each active school, and for each other org that students belong to. */
export function buildOneRosterRosters(
    document: OneRosterDocument,
    asOfDate: string,
): SchoolRoster[] {
    const directory = buildDirectory(document);
    const roles = [...directory.rolesByUserId.values()].flat();
    const rolesByOrgId = groupBy(roles, (role) => role.orgId);
    const namesByOrgId = new Map(document.orgs.map(({ id, name }) => [id, name]));
    const orgIds = new Set([
        ...document.orgs.filter((org) => org.isActiveSchool).map(({ id }) => id),
        ...roles.filter(({ role }) => role === 'student').map(({ orgId }) => orgId),
    ]);
    const deletedUsers = [...directory.usersById.values()].filter((user) => !user.isActive);

    return [...orgIds].map((orgId) => {
        const builder = new RosterBuilder(orgId, namesByOrgId.get(orgId) || null);
        builder.roster.rejectedRows = [...directory.rejectedRows];
        builder.roster.departedPlatformIds = new Set(deletedUsers.map(({ id }) => id));
        const reader = new OrgReader(builder, directory, asOfDate);
        for (const [userId, userRoles] of groupBy(
            rolesByOrgId.get(orgId) ?? [],
            (role) => role.userId,
        )) {
            const user = directory.usersById.get(userId);
            if (user) builder.readRow(user.location, () => reader.addUser(user, userRoles));
        }
        return builder.build();
    });
}
