import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../../contract/errors';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql } from '../database/database';
import { computeKeyedHash } from './secrets';

export type RateLimit = { name: string; maxCount: number; windowSeconds: number; message: string };

const sessionRequestLimiter = new RateLimiterMemory({ points: 3000, duration: 10 });

async function translateRejection(consumption: Promise<unknown>, message: string): Promise<void> {
    try {
        await consumption;
    } catch (rejection) {
        throw rejection instanceof RateLimiterRes
            ? new ApiError('rate_limited', message)
            : rejection;
    }
}

function createLimiter(context: Context, limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: context.database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
    });
}

/** Keys include e-mail and IP addresses, which must not outlive an erasure. */
function hashKey({ settings }: Context, key: string): string {
    return computeKeyedHash(settings, 'rate-limit', key).toString('base64url');
}

/**
 * Counts one use of `limit` by `key`, across all server processes. Call it outside a transaction:
 * a refused request must still count.
 */
export function consumeRateLimit(context: Context, limit: RateLimit, key: string): Promise<void> {
    const consumption = createLimiter(context, limit).consume(hashKey(context, key));
    return translateRejection(consumption, limit.message);
}

/** Gives one use back, for a limit on failures. Counting first also bounds concurrent attempts. */
export async function refundRateLimit(
    context: Context,
    limit: RateLimit,
    key: string,
): Promise<void> {
    await createLimiter(context, limit).reward(hashKey(context, key));
}

/** Stops one runaway client. It is counted in memory, so that it costs a request no round trip. */
export function consumeSessionRequest(sessionId: string): Promise<void> {
    return translateRejection(
        sessionRequestLimiter.consume(sessionId),
        'Too many requests. Wait a moment and try again.',
    );
}

export const rateLimitCleanupSweep: Sweep = {
    name: 'rate-limit-cleanup',
    intervalMs: 600_000,
    // The library stamps rows with the system time, not with the injected clock.
    run: ({ database }) =>
        database.query(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`),
};
