import { teamEndpoints } from '../../../contract/teams';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { listTeams } from './queries';
import { deleteTeam, saveTeam, updateStaffing } from './rules';

export const teamRoutes = [
    defineRoute(teamEndpoints.listTeams, ({ context, actor }) =>
        listTeams(context, actor.schoolId),
    ),

    defineRoute(teamEndpoints.saveTeam, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => saveTeam(transaction, actor, input)),
    ),

    defineRoute(teamEndpoints.updateStaffing, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => updateStaffing(transaction, actor, input)),
    ),

    defineRoute(teamEndpoints.deleteTeam, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => deleteTeam(transaction, actor, input.teamId)),
    ),
];
