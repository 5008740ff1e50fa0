import { custodyEndpoints } from '../../../contract/custody';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { addRestriction, liftRestriction, previewRestriction } from './rules';

export const custodyRoutes = [
    defineRoute(custodyEndpoints.previewRestriction, ({ context, actor, input }) =>
        previewRestriction(context, actor, input),
    ),

    defineRoute(custodyEndpoints.addRestriction, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => addRestriction(transaction, actor, input)),
    ),

    defineRoute(custodyEndpoints.liftRestriction, ({ context, actor, input }) =>
        runTransaction(context, (transaction) =>
            liftRestriction(transaction, actor, input.restrictionId),
        ),
    ),
];
