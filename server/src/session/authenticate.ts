import type { Access } from '../../../contract/endpoint';
import { ApiError } from '../../../contract/errors';
import { idSchema } from '../../../contract/fields';
import type { Role } from '../../../contract/roles';
import { getLocalDate } from '../../../contract/school-time';
import type { Context } from '../context';
import { consumeSessionRequest } from '../security/rate-limit';
import { findSession, type SessionRow } from './lookup';

export type Credentials = { token: string | undefined; userId?: unknown };

export type Session = { sessionId: string; authId: string };

/** A session acting as one of its account's active users. */
export type Actor = Session & {
    userId: string;
    schoolId: string;
    role: Role;
    name: string;
    timezone: string;
    /** The current date in the school's time zone. */
    today: string;
    /** Students whose custody restriction names this employee. Always empty for a guardian. */
    restrictedStudentIds: string[];
};

/** Runs while routes are defined, so a server with an undeclared one does not start. */
export function assertAccessDeclared(name: string, access: Access | undefined): void {
    if (!access?.length) throw new Error(`${name} does not declare its access`);
}

async function requireSession(context: Context, credentials: Credentials): Promise<SessionRow> {
    const userId = idSchema.safeParse(credentials.userId).data ?? null;
    const session =
        credentials.token && (await findSession(context, { token: credentials.token, userId }));
    if (!session) throw new ApiError('unauthenticated', 'Please sign in again.');
    await consumeSessionRequest(session.sessionId);
    return session;
}

export async function authenticateSession(
    context: Context,
    credentials: Credentials,
): Promise<Session> {
    const { sessionId, authId } = await requireSession(context, credentials);
    return { sessionId, authId };
}

export async function authenticateActor(
    context: Context,
    credentials: Credentials,
    allowedRoles: readonly Role[],
): Promise<Actor> {
    const { sessionId, authId, user } = await requireSession(context, credentials);
    if (!user || !allowedRoles.includes(user.role)) {
        throw new ApiError('forbidden', 'You do not have access to this.');
    }
    return { sessionId, authId, ...user, today: getLocalDate(context.clock.now(), user.timezone) };
}
