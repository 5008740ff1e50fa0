import { hash } from 'node:crypto';
import type { Role } from '../../../contract/roles';
import type { Context } from '../context';
import { batchCalls } from '../database/batching';
import { sql } from '../database/database';

export type SessionRow = {
    sessionId: string;
    authId: string;
    user: {
        userId: string;
        schoolId: string;
        role: Role;
        name: string;
        timezone: string;
        restrictedStudentIds: string[];
    } | null;
};

type SessionKey = { token: string; userId: string | null };

export function hashToken(token: string): Buffer {
    return hash('sha256', token, 'buffer');
}

async function listSessions(
    { database, clock }: Context,
    keys: readonly SessionKey[],
): Promise<(SessionRow | null)[]> {
    const rows = await database.query<{ session: SessionRow | null }>(sql`
        SELECT (
            SELECT json_build_object('sessionId', sessions.id, 'authId', sessions.auth_id, 'user', (
                SELECT json_build_object(
                    'userId', users.id, 'schoolId', users.school_id, 'role', users.role,
                    'name', users.name, 'timezone', schools.timezone,
                    'restrictedStudentIds', ARRAY(SELECT student_id FROM restricted_employees WHERE user_id = users.id)
                )
                FROM users
                JOIN schools ON schools.id = users.school_id
                WHERE users.id = keys.user_id AND users.auth_id = sessions.auth_id AND users.active
            ))
            FROM sessions
            WHERE sessions.token_hash = keys.token_hash AND expires_at > ${clock.now()}
        ) AS session
        FROM unnest(${keys.map(({ token }) => hashToken(token))}::bytea[], ${keys.map(({ userId }) => userId)}::uuid[])
            WITH ORDINALITY keys (token_hash, user_id, position)
        ORDER BY position
    `);
    return rows.map(({ session }) => session);
}

/**
 * `user` is null unless `userId` is an active user of the session's account. Nothing is cached, so
 * a revocation applies at once.
 */
export const findSession = batchCalls(listSessions);
