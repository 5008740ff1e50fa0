import type { NewPerson, PersonDetails, SchoolPerson, StaffMember } from '../../../contract/people';
import { STAFF_ROLES, type Role } from '../../../contract/roles';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

function selectPeople(
    { database }: Context,
    schoolId: string,
    filter: Sql,
): Promise<SchoolPerson[]> {
    return database.query(sql`
        SELECT id, role, name, email, phone, active, build_photo_url(photo_id) AS photo_url,
            auth_id IS NOT NULL AS has_joined,
            to_json(ARRAY(
                SELECT json_build_object('id', students.id, 'name', students.name)
                FROM guardian_links links
                JOIN students ON students.id = links.student_id
                WHERE links.guardian_id = users.id AND links.unlinked_at IS NULL
                ORDER BY students.name
            )) AS wards
        FROM users
        WHERE school_id = ${schoolId} AND erased_at IS NULL AND ${filter}
        ORDER BY name_words, id
    `);
}

export function listPeople(
    context: Context,
    schoolId: string,
    role?: Role,
): Promise<SchoolPerson[]> {
    return selectPeople(context, schoolId, role ? sql`role = ${role}` : sql`true`);
}

export async function findPerson(
    context: Context,
    schoolId: string,
    userId: string,
): Promise<SchoolPerson | undefined> {
    const [person] = await selectPeople(context, schoolId, sql`id = ${userId}`);
    return person;
}

export async function findPersonByEmail(
    context: Context,
    schoolId: string,
    role: Role,
    email: string,
): Promise<SchoolPerson | undefined> {
    const [person] = await selectPeople(
        context,
        schoolId,
        sql`role = ${role} AND email = ${email}`,
    );
    return person;
}

/** The same person's user in `role`: by account, or by e-mail address if neither has joined. */
export async function findUserInRole(
    context: Context,
    schoolId: string,
    userId: string,
    role: Role,
): Promise<SchoolPerson | undefined> {
    const filter = sql`role = ${role} AND EXISTS (
        SELECT FROM users source
        WHERE source.id = ${userId}
            AND coalesce(source.auth_id::text, source.email) = coalesce(users.auth_id::text, users.email)
    )`;
    const [person] = await selectPeople(context, schoolId, filter);
    return person;
}

export function listStaff({ database }: Context, schoolId: string): Promise<StaffMember[]> {
    return database.query(sql`
        SELECT id, role, name FROM users
        WHERE school_id = ${schoolId} AND role = ANY (${STAFF_ROLES}) AND active
        ORDER BY name_words, id
    `);
}

/** Serialises the office's edits in one school. Foreign key checks do not wait for this lock. */
export async function lockSchool({ database }: Context, schoolId: string): Promise<void> {
    await database.query(sql`SELECT FROM schools WHERE id = ${schoolId} FOR NO KEY UPDATE`);
}

/** An admin who has not joined cannot sign in, so they do not count as another admin. */
export async function isLastAdmin(
    { database }: Context,
    schoolId: string,
    userId: string,
): Promise<boolean> {
    const admins = await database.query<{ id: string }>(sql`
        SELECT id FROM users
        WHERE school_id = ${schoolId} AND role = 'admin' AND active AND auth_id IS NOT NULL
    `);
    return admins.length === 1 && admins[0]?.id === userId;
}

export async function insertUser(
    { database }: Context,
    schoolId: string,
    { userId, role, name }: NewPerson,
): Promise<void> {
    await database.query(sql`
        INSERT INTO users (id, school_id, role, name) VALUES (${userId}, ${schoolId}, ${role}, ${name})
        ON CONFLICT (id) DO NOTHING
    `);
}

/** The copy matches every custody restriction that the original has matched. */
export function copyUserToRole(
    { database }: Context,
    userId: string,
    role: Role,
): Promise<{ id: string }> {
    return database.queryOne(sql`
        WITH copied AS (
            INSERT INTO users (auth_id, school_id, role, name, email, phone, deletion_requested_at)
            SELECT auth_id, school_id, ${role}, name, email, phone, deletion_requested_at
            FROM users WHERE id = ${userId}
            RETURNING id
        ), matched AS (
            UPDATE custody_restrictions SET matched_ids = matched_ids || (TABLE copied)
            WHERE lifted_at IS NULL AND ${userId} = ANY (matched_ids)
        )
        TABLE copied
    `);
}

export async function updateUserDetails(
    { database }: Context,
    userId: string,
    { name, email, phone }: PersonDetails,
): Promise<void> {
    await database.query(
        sql`UPDATE users SET name = ${name}, email = ${email}, phone = ${phone} WHERE id = ${userId}`,
    );
}

export async function setUserRole(
    { database }: Context,
    userId: string,
    role: Role,
): Promise<void> {
    await database.query(sql`UPDATE users SET role = ${role} WHERE id = ${userId}`);
}

export function setUserActive(
    { database }: Context,
    userId: string,
    isActive: boolean,
): Promise<{ authId: string | null }> {
    return database.queryOne(
        sql`UPDATE users SET active = ${isActive} WHERE id = ${userId} RETURNING auth_id`,
    );
}

export async function deleteStaffAssignments({ database }: Context, userId: string): Promise<void> {
    await database.query(sql`
        WITH deleted_memberships AS (DELETE FROM team_members WHERE user_id = ${userId}),
        deleted_classes AS (DELETE FROM class_teachers WHERE user_id = ${userId})
        UPDATE teams SET lead_id = NULL WHERE lead_id = ${userId}
    `);
}

/** Whoever issued a fetcher's pass knows its PIN. A school's date can be one day behind UTC. */
export async function revokeIssuedPasses(
    { database, clock }: Context,
    userId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE passes SET revoked_at = ${clock.now()}
        WHERE issued_by = ${userId} AND fetcher_id IS NOT NULL AND revoked_at IS NULL
            AND date >= ${clock.now()}::timestamptz::date - 1
    `);
}
