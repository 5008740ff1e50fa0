import { fetchersEndpoints } from '../../../contract/fetchers';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { listPlannableWards, requireAuthority, runFamilyTransaction } from '../plans/authority';
import { listApprovedFetchers } from './queries';
import { removeFetcher, saveFetcher } from './rules';

export const fetcherRoutes = [
    defineRoute(fetchersEndpoints.listFetchers, async ({ context, actor, input }) => {
        const authority = await requireAuthority(context, actor, input.guardianId);
        const wards = listPlannableWards(authority);
        const studentIds = wards.map(({ id }) => id);
        const fetchers = await listApprovedFetchers(context, studentIds);
        return { guardianName: authority.guardianName, wards, fetchers };
    }),
    defineRoute(fetchersEndpoints.saveFetcher, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            saveFetcher(transaction, scope, request.input),
        ),
    ),
    defineRoute(fetchersEndpoints.removeFetcher, ({ context, actor, input }) =>
        runTransaction(context, async (transaction) => {
            const authority = await requireAuthority(transaction, actor, input.guardianId);
            await removeFetcher(transaction, authority, input.fetcherId);
        }),
    ),
];
