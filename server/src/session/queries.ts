import { randomBytes } from 'node:crypto';
import { addMinutes } from '../../../contract/school-time';
import type { Account, School, User } from '../../../contract/session';
import type { Context } from '../context';
import { sql } from '../database/database';
import { hashToken } from './lookup';

/** Longer than a summer holiday, counted from the last time the app was opened. */
const SESSION_IDLE_MINUTES = 90 * 24 * 60;

/** Returns the session token, which is not stored. */
export async function createSession(
    { database, clock }: Context,
    authId: string,
    deviceName: string,
): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = clock.now();
    await database.query(sql`
        INSERT INTO sessions (auth_id, token_hash, device_name, created_at, expires_at)
        VALUES (${authId}, ${hashToken(token)}, ${deviceName}, ${now}, ${addMinutes(now, SESSION_IDLE_MINUTES)})
    `);
    return token;
}

export async function extendSession(
    { database, clock }: Context,
    sessionId: string,
): Promise<void> {
    const expiresAt = addMinutes(clock.now(), SESSION_IDLE_MINUTES);
    await database.query(sql`
        UPDATE sessions SET expires_at = ${expiresAt}
        WHERE id = ${sessionId} AND expires_at < ${expiresAt}::timestamptz - interval '1 day'
    `);
}

export async function deleteSession({ database }: Context, sessionId: string): Promise<void> {
    await database.query(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export function deleteExpiredSessions({ database, clock }: Context): Promise<{ id: string }[]> {
    return database.query(
        sql`DELETE FROM sessions WHERE expires_at <= ${clock.now()} RETURNING id`,
    );
}

export function getAccountProfile(
    { database }: Context,
    authId: string,
): Promise<Pick<Account, 'email' | 'name' | 'phone'>> {
    return database.queryOne(sql`SELECT email, name, phone FROM accounts WHERE id = ${authId}`);
}

export function listSessionUsers({ database }: Context, sessionId: string): Promise<User[]> {
    return database.query(sql`
        SELECT users.id, users.auth_id, users.school_id, users.role, users.name, users.phone,
            build_photo_url(users.photo_id) AS photo_url, users.deletion_requested_at,
            sessions.push_token, sessions.biometric_enabled
        FROM sessions
        JOIN users ON users.auth_id = sessions.auth_id AND users.active
        WHERE sessions.id = ${sessionId}
        ORDER BY array_position('{admin,staff,driver,guardian}', users.role), users.school_id
    `);
}

export function listSchools({ database }: Context, schoolIds: string[]): Promise<School[]> {
    return database.query(sql`SELECT * FROM schools WHERE id = ANY (${schoolIds}) ORDER BY name`);
}
