import type { ContactDetails, Privacy, SignedInDevice } from '../../../contract/profile';
import type { Context } from '../context';
import { sql } from '../database/database';

type UpdatedUser = { schoolId: string; linkedStudentIds: string[] };

/** Whether `name` is one word of a longer name that a school has for the account. */
export async function isPartialName(
    { database }: Context,
    authId: string,
    name: string,
): Promise<boolean> {
    const users = await database.query(sql`
        SELECT id FROM users, split_name_words(${name}) new_words
        WHERE auth_id = ${authId} AND active AND name IS DISTINCT FROM email
            AND cardinality(new_words) < 2 AND new_words <@ name_words AND new_words <> name_words
    `);
    return users.length > 0;
}

/** A school that removed the person keeps the details that it had. */
export function updateContactDetails(
    { database }: Context,
    authId: string,
    { name, phone }: ContactDetails,
): Promise<UpdatedUser[]> {
    return database.query(sql`
        WITH account AS (UPDATE accounts SET name = ${name}, phone = ${phone} WHERE id = ${authId})
        UPDATE users SET name = ${name}, phone = ${phone}
        WHERE auth_id = ${authId} AND active
        RETURNING school_id,
            ARRAY(SELECT student_id FROM guardian_links WHERE guardian_id = users.id) AS linked_student_ids
    `);
}

export function getPrivacy({ database }: Context, userId: string): Promise<Privacy> {
    return database.queryOne(sql`SELECT shares_phone, is_listed FROM users WHERE id = ${userId}`);
}

export async function updatePrivacy(
    { database }: Context,
    userId: string,
    { sharesPhone, isListed }: Partial<Privacy>,
): Promise<void> {
    await database.query(sql`
        UPDATE users
        SET shares_phone = coalesce(${sharesPhone}, shares_phone), is_listed = coalesce(${isListed}, is_listed)
        WHERE id = ${userId}
    `);
}

export function listDevices(
    { database, clock }: Context,
    authId: string,
): Promise<SignedInDevice[]> {
    return database.query(sql`
        SELECT id AS session_id, device_name AS name, created_at AS signed_in_at FROM sessions
        WHERE auth_id = ${authId} AND expires_at > ${clock.now()}
        ORDER BY created_at DESC
    `);
}

export function deleteDevice(
    { database }: Context,
    authId: string,
    sessionId: string,
): Promise<{ id: string } | undefined> {
    return database.queryFirst(
        sql`DELETE FROM sessions WHERE id = ${sessionId} AND auth_id = ${authId} RETURNING id`,
    );
}

export async function setBiometricEnabled(
    { database }: Context,
    sessionId: string,
    isEnabled: boolean,
): Promise<void> {
    await database.query(
        sql`UPDATE sessions SET biometric_enabled = ${isEnabled} WHERE id = ${sessionId}`,
    );
}
