import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { EndpointOutput } from '../contract/endpoint';
import type { OwnPass, passesEndpoints } from '../contract/passes';
import { getOwnPass, listSharedPasses } from '../src/services/passesApi';
import { issueFirstPass, type PassIssuer } from '../src/services/passIssuing';
import { readPin } from '../src/services/pinStorage';
import type { QueryTopic } from '../src/services/queryClient';
import { useApiQuery } from './use-api-query';
import { useIdentity } from './use-identity';

type SharedPasses = EndpointOutput<typeof passesEndpoints.listSharedPasses>;

const PASS_TOPICS: QueryTopic[] = ['passes', 'pickups', 'plans'];

export function usePassIssuer(userId?: string): PassIssuer {
    const { account, user } = useIdentity();
    return { sessionId: account.sessionId, userId: userId ?? user.id };
}

/** A guardian's pass for today, issued on first use and readable offline. */
export function useOwnPass(userId: string): UseQueryResult<OwnPass> {
    const issuer = usePassIssuer(userId);

    async function loadOwnPass(): Promise<OwnPass> {
        const ownPass = await getOwnPass({}, { userId });
        const hasIssued = ownPass.wards.length > 0 && (await issueFirstPass(issuer, ownPass));
        return hasIssued ? getOwnPass({}, { userId }) : ownPass;
    }

    const apiFunction = Object.assign(loadOwnPass, { path: getOwnPass.path });
    return useApiQuery(apiFunction, {}, { userId, topics: PASS_TOPICS, isPersisted: true });
}

/** A fetcher's passes from `date` on. The pass for `date` itself is issued on first use. */
export function useSharedPasses(fetcherId: string, date: string): UseQueryResult<SharedPasses> {
    const issuer = usePassIssuer();
    const input = { fetcherId, date };

    async function loadSharedPasses(): Promise<SharedPasses> {
        const passes = await listSharedPasses(input, issuer);
        const day = passes.days.find((candidate) => candidate.date === date);
        const hasIssued = day && (await issueFirstPass(issuer, day, fetcherId));
        return hasIssued ? listSharedPasses(input, issuer) : passes;
    }

    const apiFunction = Object.assign(loadSharedPasses, { path: listSharedPasses.path });
    return useApiQuery(apiFunction, input, { topics: [...PASS_TOPICS, 'pickup_status'] });
}

/** Undefined while loading, and null if this device does not hold the pass's PIN. */
export function useStoredPin(passId: string): string | null | undefined {
    const { sessionId } = usePassIssuer();
    return useQuery({
        queryKey: ['stored-pin', sessionId, passId],
        queryFn: () => readPin(sessionId, passId),
        gcTime: 0,
    }).data;
}
