import type {
    InviteOverview,
    JoinRequest,
    Membership,
    RoleInvite,
    UnjoinedPerson,
} from '../../../contract/invites';
import type { Role } from '../../../contract/roles';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

/** The invite's person is still waiting to join, in the role that the invite was made for. */
const HAS_UNJOINED_PERSON = sql`EXISTS (
    SELECT FROM users person
    WHERE person.id = invites.user_id AND person.role = invites.role AND person.active AND person.auth_id IS NULL
)`;

export const IS_PENDING = sql`invites.state = 'pending' AND ${HAS_UNJOINED_PERSON}`;

/** A code that anyone may redeem lapses with the admin who made it, who could otherwise rejoin with it. */
export function buildUsableFilter(now: Date): Sql {
    return sql`invites.state = 'open' AND invites.expires_at > ${now} AND CASE
        WHEN invites.user_id IS NOT NULL THEN ${HAS_UNJOINED_PERSON}
        ELSE invites.created_by IS NULL OR EXISTS (
            SELECT FROM users creator WHERE creator.id = invites.created_by AND creator.active AND creator.role = 'admin'
                AND NOT EXISTS (SELECT FROM restricted_employees WHERE user_id = creator.id)
        )
    END`;
}

function listUnjoinedPeople(
    { database, clock }: Context,
    schoolId: string,
): Promise<UnjoinedPerson[]> {
    return database.query(sql`
        SELECT users.id AS user_id, users.name, users.role, users.email,
            max(invites.created_at) AS last_invited_at,
            count(*) FILTER (WHERE ${buildUsableFilter(clock.now())}) > 0 AS has_usable_invite
        FROM users
        LEFT JOIN invites ON invites.user_id = users.id
        WHERE users.school_id = ${schoolId} AND users.active AND users.auth_id IS NULL
        GROUP BY users.id
        ORDER BY users.name_words, users.id
    `);
}

function listRoleInvites({ database, clock }: Context, schoolId: string): Promise<RoleInvite[]> {
    return database.query(sql`
        SELECT id AS invite_id, role, created_at, expires_at FROM invites
        WHERE school_id = ${schoolId} AND user_id IS NULL AND ${buildUsableFilter(clock.now())}
        ORDER BY created_at DESC
    `);
}

export async function getInviteOverview(
    context: Context,
    schoolId: string,
): Promise<InviteOverview> {
    const { joinedCount } = await context.database.queryOne<{ joinedCount: number }>(sql`
        SELECT count(*) AS joined_count FROM users WHERE school_id = ${schoolId} AND active AND auth_id IS NOT NULL
    `);
    return {
        joinedCount,
        unjoinedPeople: await listUnjoinedPeople(context, schoolId),
        roleInvites: await listRoleInvites(context, schoolId),
    };
}

export type InviteCandidate = {
    userId: string;
    role: Role;
    personName: string;
    wardLabel: string | null;
    email: string | null;
    isReminder: boolean;
    wasMailedByRequest: boolean;
};

export function listInviteCandidates(
    { database }: Context,
    schoolId: string,
    { userIds, requestId }: { userIds: string[]; requestId: string },
): Promise<InviteCandidate[]> {
    return database.query(sql`
        SELECT id AS user_id, role, name AS person_name, email,
            (
                SELECT min(concat_ws(' · ', classes.label, students.name))
                FROM guardian_access access
                JOIN students ON students.id = access.student_id
                LEFT JOIN classes ON classes.id = students.class_id
                WHERE access.guardian_id = users.id AND access.may_collect
            ) AS ward_label,
            EXISTS (SELECT FROM invites WHERE user_id = users.id) AS is_reminder,
            EXISTS (
                SELECT FROM invites WHERE user_id = users.id AND request_id = ${requestId} AND is_mailed
            ) AS was_mailed_by_request
        FROM users
        WHERE id = ANY (${userIds}) AND school_id = ${schoolId} AND active AND auth_id IS NULL
        ORDER BY name_words, id
    `);
}

export async function getSchoolName({ database }: Context, schoolId: string): Promise<string> {
    const school = await database.queryOne<{ name: string }>(
        sql`SELECT name FROM schools WHERE id = ${schoolId}`,
    );
    return school.name;
}

/** Deletes the school's unredeemed invites that match `filter`. */
export function deleteOpenInvites(
    { database }: Context,
    schoolId: string,
    filter: Sql,
): Promise<{ id: string }[]> {
    return database.query(sql`
        DELETE FROM invites WHERE school_id = ${schoolId} AND state = 'open' AND ${filter} RETURNING id
    `);
}

export function listJoinRequests({ database }: Context, schoolId: string): Promise<JoinRequest[]> {
    return database.query(sql`
        SELECT invites.id AS invite_id, invites.role, invites.redeemed_at AS requested_at,
            users.name AS person_name, users.email AS roster_email, users.phone AS roster_phone,
            accounts.email AS requester_email
        FROM invites
        JOIN users ON users.id = invites.user_id
        JOIN accounts ON accounts.id = invites.redeemed_by
        WHERE invites.school_id = ${schoolId} AND ${IS_PENDING}
        ORDER BY invites.redeemed_at
    `);
}

/** A request whose person has since joined or left counts as declined. */
export function getMembership({ database }: Context, authId: string): Promise<Membership> {
    return database.queryOne(sql`
        SELECT
            ARRAY(
                SELECT json_build_object(
                    'inviteId', invites.id, 'schoolName', schools.name,
                    'state', CASE WHEN ${IS_PENDING} THEN 'pending' ELSE 'declined' END
                )
                FROM invites
                JOIN schools ON schools.id = invites.school_id
                WHERE invites.redeemed_by = ${authId} AND invites.state <> 'accepted' AND NOT EXISTS (
                    SELECT FROM invites later
                    WHERE later.redeemed_by = ${authId} AND later.school_id = invites.school_id
                        AND later.redeemed_at > invites.redeemed_at
                )
                ORDER BY invites.redeemed_at DESC
            ) AS join_requests,
            ARRAY(
                SELECT DISTINCT schools.name FROM users JOIN schools ON schools.id = users.school_id
                WHERE users.auth_id = ${authId} AND NOT users.active
            ) AS former_school_names
    `);
}
