import { dayClosingEndpoints } from '../../../contract/day-closing';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { listUnresolvedDays } from './queries';
import { closeDay, getDayClosing, resolvePickups } from './rules';

export const dayClosingRoutes = [
    defineRoute(dayClosingEndpoints.listUnresolvedDays, ({ context, actor }) =>
        listUnresolvedDays(context, actor.schoolId),
    ),
    defineRoute(dayClosingEndpoints.getDayClosing, ({ context, actor, input }) =>
        getDayClosing(context, actor.schoolId, input.date),
    ),
    defineRoute(dayClosingEndpoints.resolvePickups, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => resolvePickups(transaction, actor, input)),
    ),
    defineRoute(dayClosingEndpoints.closeDay, ({ context, actor, input }) =>
        closeDay(context, actor, input.date),
    ),
];
