import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../../contract/errors';
import type { Revocation } from '../../../contract/session';
import type { Context } from '../context';
import { rooms } from '../realtime/commands';
import { computeKeyedHash } from '../security/secrets';
import { hashToken } from './lookup';
import { deleteSession } from './queries';

export function computeRevocationKey({ settings }: Context, sessionId: string): string {
    return computeKeyedHash(settings, 'session-revocation', sessionId).toString('base64url');
}

export async function revokeSession(
    context: Context,
    { sessionId, revocationKey }: Revocation,
): Promise<void> {
    const expectedKey = computeRevocationKey(context, sessionId);
    // Hashed, because `timingSafeEqual` throws on inputs of different lengths.
    if (!timingSafeEqual(hashToken(revocationKey), hashToken(expectedKey))) {
        throw new ApiError('not_found', 'That device could not be found.');
    }
    await deleteSession(context, sessionId);
    context.realtime.reauthenticate([rooms.forSession(sessionId)]);
}
