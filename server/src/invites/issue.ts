import { createHash, randomBytes } from 'node:crypto';
import { base32crockford } from '@scure/base';
import {
    INVITE_CODE_LENGTH,
    INVITE_VALIDITY_DAYS,
    normalizeInviteCode,
    type IssuedInvite,
} from '../../../contract/invites';
import type { Role } from '../../../contract/roles';
import { addMinutes } from '../../../contract/school-time';
import type { Context } from '../context';
import { sql } from '../database/database';

/** The server command issues an invite with nothing but a database. */
type IssueContext = Pick<Context, 'database' | 'clock'>;

export type NewInvite = Omit<IssuedInvite, 'appUrl'>;

type Issuer = { schoolId: string; createdBy?: string; requestId?: string };

export type Invitee = {
    role: Role;
    userId?: string;
    personName?: string;
    wardLabel?: string | null;
    mailedTo?: string | null;
    isReminder?: boolean;
};

/** `XXXX-XXXX-XXXX-XXXX`: 80 random bits, too many to recover from a leaked hash. */
export function generateInviteCode(): string {
    const characters = base32crockford.encode(randomBytes(10)).slice(0, INVITE_CODE_LENGTH);
    return characters.replace(/(.{4})(?=.)/g, '$1-');
}

export function hashInviteCode(code: string): Buffer {
    return createHash('sha256').update(normalizeInviteCode(code)).digest();
}

export async function createInvites(
    context: IssueContext,
    { schoolId, createdBy, requestId }: Issuer,
    invitees: Invitee[],
): Promise<NewInvite[]> {
    const now = context.clock.now();
    const expiresAt = addMinutes(now, INVITE_VALIDITY_DAYS * 24 * 60).toISOString();
    const invites = invitees.map(
        ({ role, personName = null, wardLabel = null, mailedTo = null, isReminder = false }) => ({
            code: generateInviteCode(),
            role,
            personName,
            wardLabel,
            mailedTo,
            isReminder,
            expiresAt,
        }),
    );
    await context.database.query(sql`
        INSERT INTO invites (school_id, created_by, request_id, created_at, expires_at,
            role, user_id, code_hash, is_mailed)
        SELECT ${schoolId}, ${createdBy}, ${requestId}, ${now}, ${expiresAt}, invitees.*
        FROM unnest(
            ${invitees.map(({ role }) => role)}::text[],
            ${invitees.map(({ userId }) => userId)}::uuid[],
            ${invites.map(({ code }) => hashInviteCode(code))}::bytea[],
            ${invites.map(({ mailedTo }) => mailedTo !== null)}::boolean[]
        ) invitees
    `);
    return invites;
}

export async function createInvite(
    context: IssueContext,
    request: Issuer & Pick<Invitee, 'role' | 'userId'>,
): Promise<NewInvite> {
    const [invite] = await createInvites(context, request, [request]);
    if (!invite) throw new Error('createInvites returned no invite for one invitee');
    return invite;
}
