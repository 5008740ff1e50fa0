import { deletionEndpoints } from '../../../contract/deletion';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { erasePerson } from './erase';
import { findOwnRequest, listDeletionRequests } from './request-queries';
import { requestDeletion, withdrawDeletion } from './requests';

export const deletionRoutes = [
    defineRoute(deletionEndpoints.getOwnDeletion, async ({ context, session }) => ({
        request: (await findOwnRequest(context, session.authId)) ?? null,
    })),

    defineRoute(deletionEndpoints.requestDeletion, ({ context, session }) =>
        runTransaction(context, (transaction) => requestDeletion(transaction, session.authId)),
    ),

    defineRoute(deletionEndpoints.withdrawDeletion, ({ context, session }) =>
        withdrawDeletion(context, session.authId),
    ),

    defineRoute(deletionEndpoints.listDeletionRequests, ({ context, actor }) =>
        listDeletionRequests(context, actor.schoolId),
    ),

    defineRoute(deletionEndpoints.erasePerson, ({ context, actor, input }) =>
        erasePerson(context, actor.schoolId, input.userId),
    ),
];
