import type { z } from 'zod';
import { ApiError } from '../../../contract/errors';
import type { passesEndpoints } from '../../../contract/passes';
import { addDays } from '../../../contract/school-time';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import type { Actor } from '../session/authenticate';
import { chooseFreePin, hashPin } from './pin';
import {
    findManagedFetcher,
    insertPass,
    listCollectableWards,
    listFetcherDays,
    lockHolderPasses,
} from './queries';
import { revokePasses } from './revoke';

type IssueRequest = z.output<typeof passesEndpoints.issuePass.input>;

const MAX_DAYS_AHEAD = 400;

/** Above eight weeks of daily passes for two fetchers. */
const GUARDIAN_ISSUE_LIMIT: RateLimit = {
    name: 'issue-pass',
    maxCount: 100,
    windowSeconds: 3600,
    message: 'Too many passes were issued. Try again in an hour.',
};
const OFFICE_ISSUE_LIMIT: RateLimit = { ...GUARDIAN_ISSUE_LIMIT, maxCount: 1000 };

/** Refuses a pass that would cover no child. Returns the `pickupId` for its QR payload. */
async function requireCoveredPickup(
    context: Context,
    actor: Actor,
    { fetcherId, date }: IssueRequest,
): Promise<string | null> {
    if (!fetcherId) {
        const [ward] = date === actor.today ? await listCollectableWards(context, actor) : [];
        if (!ward) throw new ApiError('conflict', 'You have no child to collect on this day.');
        return ward.pickupId;
    }
    const { name } = requireFound(await findManagedFetcher(context, actor, fetcherId), 'fetcher');
    if (date > addDays(actor.today, MAX_DAYS_AHEAD)) {
        throw new ApiError('conflict', `A pass can be issued up to ${MAX_DAYS_AHEAD} days ahead.`);
    }
    const [day] = await listFetcherDays(context, actor, fetcherId, { fromDate: date, dayCount: 1 });
    if (!day) throw new ApiError('conflict', `${name} is not due to collect anyone on this day.`);
    return day.pickupId;
}

/** Returns the PIN that was taken. The device's earlier pass for the holder and date is revoked. */
export async function issuePass(
    context: Context,
    actor: Actor,
    request: IssueRequest,
): Promise<string> {
    const { passId, date, fetcherId, pinCandidates, revokesOtherPasses } = request;
    const pickupId = await requireCoveredPickup(context, actor, request);
    const limit = actor.role === 'admin' ? OFFICE_ISSUE_LIMIT : GUARDIAN_ISSUE_LIMIT;
    await consumeRateLimit(context, limit, actor.userId);

    return runTransaction(context, async (transaction) => {
        const livePasses = await lockHolderPasses(transaction, fetcherId ?? actor.userId, date);
        const devicePasses = livePasses.filter(({ sessionId }) => sessionId === actor.sessionId);
        const retriedPass = devicePasses.find(({ id }) => id === passId);
        const retriedPin = pinCandidates.find((candidate) =>
            retriedPass?.pinHash.equals(hashPin(context, actor.schoolId, candidate)),
        );
        if (retriedPin) return retriedPin;

        const replacedIds = (revokesOtherPasses ? livePasses : devicePasses).map(({ id }) => id);
        await revokePasses(transaction, actor, replacedIds, 'The pass was replaced');
        const pin = await chooseFreePin(transaction, actor, date, pinCandidates);
        const pinHash = hashPin(context, actor.schoolId, pin);
        const pass = { id: passId, date, fetcherId, pickupId, pinHash };
        if (!(await insertPass(transaction, actor, pass))) {
            throw new ApiError('conflict', 'This pass was already issued. Issue another.');
        }
        return pin;
    });
}
