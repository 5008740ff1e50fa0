import { dayClosingEndpoints } from '../../../contract/day-closing';
import { redactRestricted } from '../access/restricted-employees';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { listUnresolvedDays } from './queries';
import { closeDay, getDayClosing, resolvePickups } from './rules';

export const dayClosingRoutes = [
    defineRoute(dayClosingEndpoints.listUnresolvedDays, ({ context, actor }) =>
        listUnresolvedDays(context, actor.schoolId),
    ),
    defineRoute(dayClosingEndpoints.getDayClosing, async ({ context, actor, input }) => {
        const closing = await getDayClosing(context, actor.schoolId, input.date);
        return {
            ...closing,
            unresolvedPickups: redactRestricted(actor, closing.unresolvedPickups),
        };
    }),
    defineRoute(dayClosingEndpoints.resolvePickups, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => resolvePickups(transaction, actor, input)),
    ),
    defineRoute(dayClosingEndpoints.closeDay, ({ context, actor, input }) =>
        closeDay(context, actor, input.date),
    ),
];
