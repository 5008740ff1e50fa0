import type { Role } from '../../../contract/roles';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { RosterIdentity } from '../erasure/identifiers';
import { buildUsableFilter, IS_PENDING } from './queries';

type InviteState = 'open' | 'pending' | 'accepted' | 'declined';

export type LockedInvite = {
    id: string;
    schoolId: string;
    schoolName: string;
    role: Role;
    userId: string | null;
    state: InviteState;
    redeemedBy: string | null;
    isUsable: boolean;
    isPending: boolean;
};

export type RosterPerson = RosterIdentity & { id: string };
export type RoleHolder = { id: string; active: boolean; deletionRequestedAt: string | null };

export function lockInvite(
    { database, clock }: Context,
    filter: Sql,
): Promise<LockedInvite | undefined> {
    return database.queryFirst(sql`
        SELECT id, school_id, role, user_id, state, redeemed_by,
            (SELECT name FROM schools WHERE id = invites.school_id) AS school_name,
            ${buildUsableFilter(clock.now())} AS is_usable, ${IS_PENDING} AS is_pending
        FROM invites
        WHERE ${filter}
        FOR UPDATE
    `);
}

/** Orders one account's redemptions, profile changes and erasure. */
export function lockAccount(
    { database }: Context,
    authId: string,
): Promise<{ email: string } | undefined> {
    return database.queryFirst(
        sql`SELECT email FROM accounts WHERE id = ${authId} FOR NO KEY UPDATE`,
    );
}

/** One person can hold several codes, so their row decides which redemption wins. */
export function lockUnjoinedPerson(
    { database }: Context,
    userId: string,
): Promise<RosterPerson | undefined> {
    return database.queryFirst(sql`
        SELECT id, name, email, phone, platform_user_id FROM users
        WHERE id = ${userId} AND active AND auth_id IS NULL
        FOR NO KEY UPDATE
    `);
}

export function findRoleHolder(
    { database }: Context,
    authId: string,
    { schoolId, role }: LockedInvite,
): Promise<RoleHolder | undefined> {
    return database.queryFirst(sql`
        SELECT id, active, deletion_requested_at FROM users
        WHERE auth_id = ${authId} AND school_id = ${schoolId} AND role = ${role}
    `);
}

/** Fails with a foreign key violation if any record of the school refers to the user. */
export async function deleteUnusedUser({ database }: Context, userId: string): Promise<void> {
    await database.query(sql`DELETE FROM notifications WHERE user_id = ${userId}`);
    await database.query(sql`DELETE FROM users WHERE id = ${userId}`);
}

/** The address stands in for the name until the person has given their details. */
export async function insertAccountUser(
    { database }: Context,
    authId: string,
    { schoolId, role }: LockedInvite,
): Promise<string> {
    const user = await database.queryOne<{ id: string }>(sql`
        INSERT INTO users (auth_id, school_id, role, name, email, phone)
        SELECT id, ${schoolId}, ${role}, coalesce(name, email), email, phone FROM accounts WHERE id = ${authId}
        RETURNING id
    `);
    return user.id;
}

export async function attachAccount(
    { database }: Context,
    userId: string,
    authId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE users SET auth_id = accounts.id, phone = coalesce(accounts.phone, users.phone)
        FROM accounts
        WHERE users.id = ${userId} AND accounts.id = ${authId}
    `);
}

export async function setInviteState(
    { database, clock }: Context,
    inviteId: string,
    state: Exclude<InviteState, 'open'>,
    authId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE invites SET state = ${state}, redeemed_by = ${authId}, redeemed_at = coalesce(redeemed_at, ${clock.now()})
        WHERE id = ${inviteId}
    `);
}
