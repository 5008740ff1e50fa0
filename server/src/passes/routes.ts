import { passesEndpoints } from '../../../contract/passes';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { getOwnPass, listSharedPassDays } from './display';
import { issuePass } from './issue';
import { findManagedFetcher } from './queries';

export const passesRoutes = [
    defineRoute(passesEndpoints.issuePass, async ({ context, actor, input }) => ({
        passId: input.passId,
        pin: await issuePass(context, actor, input),
    })),

    defineRoute(passesEndpoints.getOwnPass, ({ context, actor }) => getOwnPass(context, actor)),

    defineRoute(passesEndpoints.listSharedPasses, async ({ context, actor, input }) => {
        const fetcher = await findManagedFetcher(context, actor, input.fetcherId);
        return {
            fetcherName: requireFound(fetcher, 'fetcher').name,
            days: await listSharedPassDays(context, actor, input.fetcherId, input.date),
        };
    }),
];
