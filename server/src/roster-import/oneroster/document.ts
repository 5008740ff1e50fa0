import type { RosterPreview } from '../../../../contract/roster-import';

export type DateRange = { beginDate: string; endDate: string };

export type OrgRecord = { id: string; name: string; isActiveSchool: boolean };

export type UserRecord = {
    location: string;
    id: string;
    isActive: boolean;
    name: string;
    email: string;
    phone: string;
    grade: string;
    agentIds: string[];
};

/** `role` is in lower case, and `orgId` is empty if the source names no org. */
export type RoleRecord = DateRange & {
    userId: string;
    role: string;
    orgId: string;
    isActive: boolean;
};

export type HomeroomRecord = { id: string; title: string; code: string; orgId: string };

export type EnrollmentRecord = DateRange & { classId: string; userId: string };

/** The fields of OneRoster 1.0 to 1.2 that an import uses. Passwords are not among them. */
export type OneRosterDocument = {
    format: 'oneroster';
    coverage: RosterPreview['coverage'];
    orgs: OrgRecord[];
    users: UserRecord[];
    roles: RoleRecord[];
    homerooms: HomeroomRecord[];
    enrollments: EnrollmentRecord[];
};

export function createOneRosterDocument(
    coverage: OneRosterDocument['coverage'],
): OneRosterDocument {
    return {
        format: 'oneroster',
        coverage,
        orgs: [],
        users: [],
        roles: [],
        homerooms: [],
        enrollments: [],
    };
}
