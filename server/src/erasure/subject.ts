import type { Role } from '../../../contract/roles';
import type { Context } from '../context';
import { sql } from '../database/database';

export const ERASED_NAME_BY_ROLE: Record<Role, string> = {
    guardian: 'Former guardian',
    staff: 'Former staff member',
    admin: 'Former admin',
    driver: 'Former driver',
};
export const ERASED_FETCHER_NAME = 'Former fetcher';

/** One user to erase, with what ties rows to them. */
export type ErasureSubject = {
    id: string;
    schoolId: string;
    role: Role;
    name: string;
    email: string | null;
    phone: string | null;
    platformUserId: string | null;
    /** The user's id and those of their fetchers. */
    holderIds: string[];
    /** Their present and past wards, or for an admin the children whose plans they changed. */
    studentIds: string[];
};

type RequestingAccount = { id: string; email: string };

/** The lock on the user makes a concurrent withdrawal either win or wait. */
export function lockRequestingAccount(
    { database }: Context,
    schoolId: string,
    userId: string,
): Promise<RequestingAccount | undefined> {
    return database.queryFirst(sql`
        SELECT accounts.id, accounts.email FROM users
        JOIN accounts ON accounts.id = users.auth_id
        WHERE users.id = ${userId} AND users.school_id = ${schoolId} AND users.deletion_requested_at IS NOT NULL
        FOR NO KEY UPDATE
    `);
}

/** Includes a role on the roster, under the same address and name, that the person never joined in. */
export function listErasureSubjects(
    { database }: Context,
    schoolId: string,
    account: RequestingAccount,
): Promise<ErasureSubject[]> {
    return database.query(sql`
        SELECT id, school_id, role, name, email, phone, platform_user_id,
            id || ARRAY(SELECT fetchers.id FROM fetchers WHERE guardian_id = users.id) AS holder_ids,
            ARRAY(
                SELECT student_id FROM guardian_links WHERE guardian_id = users.id
                UNION
                SELECT student_id FROM plan_changes JOIN students ON students.id = student_id
                WHERE users.role <> 'guardian' AND students.school_id = ${schoolId} AND created_by = users.id
            ) AS student_ids
        FROM users
        WHERE school_id = ${schoolId} AND (
            auth_id = ${account.id}
            OR (
                auth_id IS NULL AND email = ${account.email}
                AND name_words IN (SELECT name_words FROM users joined WHERE joined.auth_id = ${account.id})
            )
        )
    `);
}
