import { ApiError } from '../../../contract/errors';
import { describeRefusal, REFUSAL_TITLES, type Refusal } from '../../../contract/refusals';
import { formatDateInText, getLocalTime } from '../../../contract/school-time';
import type { CodeMethod } from '../../../contract/verification';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { Actor } from '../session/authenticate';

/** A null `refusal` is a success. A null `pickupId` is a code that named no child. */
export type Attempt = { pickupId: string | null; refusal: Refusal | null };

export function buildAttemptInsert(
    { clock }: Context,
    actor: Actor,
    method: CodeMethod | 'emergency',
    attempts: Attempt[],
): Sql {
    return sql`
        INSERT INTO verification_attempts (pickup_id, staff_id, method, success, refusal, at)
        SELECT pickup_id, ${actor.userId}, ${method}, refusal IS NULL, refusal, ${clock.now()}
        FROM unnest(
            ${attempts.map(({ pickupId }) => pickupId)}::uuid[],
            ${attempts.map(({ refusal }) => refusal?.reason ?? null)}::text[]
        ) attempts (pickup_id, refusal)
        RETURNING id`;
}

/** Returns the ids of the new rows. */
export async function logAttempts(
    context: Context,
    actor: Actor,
    method: CodeMethod | 'emergency',
    attempts: Attempt[],
): Promise<string[]> {
    const statement = buildAttemptInsert(context, actor, method, attempts);
    return (await context.database.query<{ id: string }>(statement)).map(({ id }) => id);
}

/** One attempt for each of `pickupIds`, or a single one with no pickup if there are none. */
export function buildRefusedAttempts(refusal: Refusal, pickupIds: string[] = []): Attempt[] {
    if (pickupIds.length === 0) return [{ pickupId: null, refusal }];
    return pickupIds.map((pickupId) => ({ pickupId, refusal }));
}

/** The distinct refusals among `attempts`: siblings refused for one cause give one message. */
export function listRefusals(attempts: Attempt[]): Refusal[] {
    const refusals = attempts.flatMap(({ refusal }) => refusal ?? []);
    return [...new Map(refusals.map((refusal) => [JSON.stringify(refusal), refusal])).values()];
}

export function toRefusalError({ timezone }: Actor, refusals: Refusal[]): ApiError {
    const formatters = {
        formatDate: formatDateInText,
        formatTime: (timestamp: string) => getLocalTime(new Date(timestamp), timezone),
    };
    const sentences = refusals.map(
        (refusal) => `${REFUSAL_TITLES[refusal.reason]}. ${describeRefusal(refusal, formatters)}`,
    );
    const isForbidden = refusals.some(({ reason }) => reason === 'not_on_team');
    return new ApiError(isForbidden ? 'forbidden' : 'conflict', sentences.join(' '));
}

/** Logs a release's `refusedAttempts` and throws. Call it outside the transaction, or the log rolls back. */
export async function assertNoRefusals(
    context: Context,
    actor: Actor,
    method: CodeMethod | 'emergency',
    refusedAttempts: Attempt[],
): Promise<void> {
    if (refusedAttempts.length === 0) return;
    await logAttempts(context, actor, method, refusedAttempts);
    throw toRefusalError(actor, listRefusals(refusedAttempts));
}
