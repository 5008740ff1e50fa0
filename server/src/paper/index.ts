import { paperEndpoints } from '../../../contract/paper';
import { assertUnrestricted, assertUnrestrictedInSchool } from '../access/restricted-employees';
import { runTransaction } from '../database/transaction';
import type { Feature } from '../feature';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { listPaperRows, listTeamMembers } from './queries';
import { recordPaperRelease } from './rules';

export const paperFeature: Feature = {
    routes: [
        defineRoute(paperEndpoints.getPaperSheet, async ({ context, actor, input }) => {
            // A sheet without one child would also lack that child's custody warning.
            assertUnrestrictedInSchool(actor);
            return {
                generatedAt: context.clock.now().toISOString(),
                rows: await listPaperRows(context, actor.schoolId, input),
            };
        }),
        defineRoute(paperEndpoints.getPaperEntry, async ({ context, actor, input }) => {
            const [schoolRow] = await listPaperRows(context, actor.schoolId, input);
            const row = requireFound(schoolRow, 'pickup');
            assertUnrestricted(actor, [row.studentId]);
            return { row, teamMembers: await listTeamMembers(context, actor.schoolId) };
        }),
        defineRoute(paperEndpoints.recordPaperRelease, ({ context, actor, input }) =>
            runTransaction(context, (transaction) => recordPaperRelease(transaction, actor, input)),
        ),
    ],
};
