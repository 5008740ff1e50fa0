import {
    DELETION_PERIOD_DAYS,
    type DeletionDates,
    type DeletionRequest,
} from '../../../contract/deletion';
import type { Context } from '../context';
import { sql } from '../database/database';

const DELETION_PERIOD = sql`make_interval(days => ${DELETION_PERIOD_DAYS})`;

const DATE_COLUMNS = sql`
    min(deletion_requested_at) AS requested_at, min(deletion_requested_at) + ${DELETION_PERIOD} AS due_at`;

export function findOwnRequest(
    { database }: Context,
    authId: string,
): Promise<DeletionDates | undefined> {
    return database.queryFirst(sql`
        SELECT ${DATE_COLUMNS} FROM users
        WHERE auth_id = ${authId} AND deletion_requested_at IS NOT NULL
        GROUP BY auth_id
    `);
}

/** A repeated request keeps its first date. Returns the schools that had none. */
export function markDeletionRequested(
    { database, clock }: Context,
    authId: string,
): Promise<{ schoolId: string }[]> {
    return database.query(sql`
        WITH marked AS (
            UPDATE users SET deletion_requested_at = ${clock.now()}
            WHERE auth_id = ${authId} AND deletion_requested_at IS NULL
            RETURNING school_id
        )
        SELECT DISTINCT school_id FROM marked ORDER BY school_id
    `);
}

export function clearDeletionRequest(
    { database }: Context,
    authId: string,
): Promise<{ schoolId: string }[]> {
    return database.query(sql`
        UPDATE users SET deletion_requested_at = NULL
        WHERE auth_id = ${authId} AND deletion_requested_at IS NOT NULL
        RETURNING school_id
    `);
}

/** A school of this account's admin roles in which every admin has asked for deletion. */
export function findSchoolLeftWithoutAdmin(
    { database }: Context,
    authId: string,
): Promise<{ name: string } | undefined> {
    return database.queryFirst(sql`
        SELECT schools.name FROM users
        JOIN schools ON schools.id = users.school_id
        WHERE users.auth_id = ${authId} AND users.role = 'admin' AND users.active AND NOT EXISTS (
            SELECT FROM users other
            WHERE other.school_id = schools.id AND other.role = 'admin' AND other.active
                AND other.auth_id IS NOT NULL AND other.deletion_requested_at IS NULL
        )
    `);
}

export function listDeletionRequests(
    { database }: Context,
    schoolId: string,
): Promise<DeletionRequest[]> {
    return database.query(sql`
        SELECT min(id::text) AS user_id, (array_agg(name ORDER BY active DESC))[1] AS name,
            array_agg(role ORDER BY role) AS roles, ${DATE_COLUMNS}
        FROM users
        WHERE school_id = ${schoolId} AND deletion_requested_at IS NOT NULL
        GROUP BY auth_id
        ORDER BY requested_at
    `);
}

export function listDueRequests({
    database,
    clock,
}: Context): Promise<{ schoolId: string; userId: string }[]> {
    return database.query(sql`
        SELECT DISTINCT ON (auth_id, school_id) school_id, id AS user_id FROM users
        WHERE deletion_requested_at <= ${clock.now()}::timestamptz - ${DELETION_PERIOD}
    `);
}

export async function deleteRedeemedInvites(
    { database }: Context,
    schoolId: string,
    authId: string,
): Promise<void> {
    await database.query(
        sql`DELETE FROM invites WHERE redeemed_by = ${authId} AND school_id = ${schoolId}`,
    );
}

export function deleteAccountWithoutUsers(
    { database }: Context,
    authId: string,
): Promise<{ email: string } | undefined> {
    return database.queryFirst(sql`
        DELETE FROM accounts WHERE id = ${authId} AND NOT EXISTS (SELECT FROM users WHERE auth_id = ${authId})
        RETURNING email
    `);
}

/** Removes the addresses of people who signed in, never joined a school, and are signed out. */
export async function deleteAbandonedAccounts({ database }: Context): Promise<void> {
    await database.query(sql`
        DELETE FROM accounts WHERE id IN (
            SELECT id FROM accounts
            WHERE NOT EXISTS (SELECT FROM users WHERE auth_id = accounts.id)
                AND NOT EXISTS (SELECT FROM sessions WHERE auth_id = accounts.id)
                AND NOT EXISTS (SELECT FROM invites WHERE redeemed_by = accounts.id AND state = 'pending')
            FOR UPDATE SKIP LOCKED
        )
    `);
}
