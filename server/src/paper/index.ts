import { paperEndpoints } from '../../../contract/paper';
import { runTransaction } from '../database/transaction';
import type { Feature } from '../feature';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { listPaperRows, listTeamMembers } from './queries';
import { recordPaperRelease } from './rules';

export const paperFeature: Feature = {
    routes: [
        defineRoute(paperEndpoints.getPaperSheet, async ({ context, actor, input }) => ({
            rows: await listPaperRows(context, actor.schoolId, input),
        })),
        defineRoute(paperEndpoints.getPaperEntry, async ({ context, actor, input }) => {
            const [row] = await listPaperRows(context, actor.schoolId, input);
            return {
                row: requireFound(row, 'pickup'),
                teamMembers: await listTeamMembers(context, actor.schoolId),
            };
        }),
        defineRoute(paperEndpoints.recordPaperRelease, ({ context, actor, input }) =>
            runTransaction(context, (transaction) => recordPaperRelease(transaction, actor, input)),
        ),
    ],
};
