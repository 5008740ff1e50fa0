import { emergenciesEndpoints as endpoints } from '../../../contract/emergencies';
import { omitRestricted } from '../access/restricted-employees';
import { listCustodyWarnings } from '../custody/queries';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { respondToEmergency, toWardEmergency } from './guardian-view';
import { listTodayEmergencies, requireEmergency } from './queries';
import { releaseEmergency } from './release';
import { changeEmergency, raiseEmergency, withdrawEmergency } from './rules';

export const emergenciesRoutes = [
    defineRoute(endpoints.raiseEmergency, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => raiseEmergency(transaction, actor, input)),
    ),

    defineRoute(endpoints.changeEmergency, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => changeEmergency(transaction, actor, input)),
    ),

    defineRoute(endpoints.withdrawEmergency, ({ context, actor, input: { emergencyId } }) =>
        runTransaction(context, (transaction) =>
            withdrawEmergency(transaction, actor, emergencyId),
        ),
    ),

    defineRoute(endpoints.releaseEmergency, ({ context, actor, input }) =>
        releaseEmergency(context, actor, input),
    ),

    defineRoute(endpoints.listEmergencies, async ({ context, actor }) =>
        omitRestricted(actor, await listTodayEmergencies(context, actor)),
    ),

    defineRoute(endpoints.getEmergency, async ({ context, actor, input }) => {
        const emergency = await requireEmergency(context, actor, input.emergencyId);
        const custodyWarnings = await listCustodyWarnings(context, [emergency.studentId]);
        return { ...emergency, custodyWarnings };
    }),

    defineRoute(endpoints.listWardEmergencies, async ({ context, actor }) => {
        const emergencies = await listTodayEmergencies(context, actor);
        return emergencies.flatMap((emergency) => toWardEmergency(emergency, actor.userId) ?? []);
    }),

    defineRoute(endpoints.respondToEmergency, ({ context, actor, input }) =>
        runTransaction(context, (transaction) =>
            respondToEmergency(
                transaction,
                actor,
                input.emergencyId,
                input.response === 'objection',
            ),
        ),
    ),
];
