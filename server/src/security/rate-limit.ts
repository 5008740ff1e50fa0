import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../../contract/errors';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql } from '../database/database';
import { computeKeyedHash } from './secrets';

export type Quota = { name: string; maxCount: number; windowSeconds: number };
export type RateLimit = Quota & { message: string };

const sessionRequestLimiter = new RateLimiterMemory({ points: 3000, duration: 10 });

/** The library rejects with a `RateLimiterRes` when over the limit, and with an error when it fails. */
async function isAllowed(consumption: Promise<unknown>): Promise<boolean> {
    try {
        await consumption;
        return true;
    } catch (rejection) {
        if (rejection instanceof RateLimiterRes) return false;
        throw rejection;
    }
}

function createLimiter(context: Context, quota: Quota): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: context.database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: quota.name,
        points: quota.maxCount,
        duration: quota.windowSeconds,
    });
}

/** Keys include e-mail and IP addresses, which must not outlive an erasure. */
function hashKey({ settings }: Context, key: string): string {
    return computeKeyedHash(settings, 'rate-limit', key).toString('base64url');
}

/**
 * Counts one use of `quota` by `key`, across all server processes, and returns whether it is within
 * the quota. Call it outside a transaction: a refused request must still count.
 */
export function consumeQuota(context: Context, quota: Quota, key: string): Promise<boolean> {
    return isAllowed(createLimiter(context, quota).consume(hashKey(context, key)));
}

/** Like `consumeQuota`, but throws `rate_limited` when `key` is over `limit`. */
export async function consumeRateLimit(
    context: Context,
    limit: RateLimit,
    key: string,
): Promise<void> {
    if (!(await consumeQuota(context, limit, key)))
        throw new ApiError('rate_limited', limit.message);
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
export async function consumeSessionRequest(sessionId: string): Promise<void> {
    if (await isAllowed(sessionRequestLimiter.consume(sessionId))) return;
    throw new ApiError('rate_limited', 'Too many requests. Wait a moment and try again.');
}

export const rateLimitCleanupSweep: Sweep = {
    name: 'rate-limit-cleanup',
    intervalMs: 600_000,
    // The library stamps rows with the system time, not with the injected clock.
    run: ({ database }) =>
        database.query(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`),
};
