import { peopleEndpoints } from '../../../contract/people';
import { assertUnrestrictedInSchool } from '../access/restricted-employees';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { addPerson, updatePerson } from './details';
import { listPeople, listStaff } from './queries';
import { changeRole, deactivateUser, reactivateUser, requirePerson } from './rules';

export const peopleRoutes = [
    defineRoute(peopleEndpoints.listPeople, ({ context, actor, input }) =>
        listPeople(context, actor.schoolId, input.role),
    ),

    defineRoute(peopleEndpoints.listStaff, ({ context, actor }) =>
        listStaff(context, actor.schoolId),
    ),

    defineRoute(peopleEndpoints.getPerson, ({ context, actor, input }) =>
        requirePerson(context, actor.schoolId, input.userId),
    ),

    defineRoute(peopleEndpoints.addPerson, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => addPerson(transaction, actor, input)),
    ),

    defineRoute(peopleEndpoints.updatePerson, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => updatePerson(transaction, actor, input)),
    ),

    defineRoute(peopleEndpoints.changeRole, ({ context, actor, input }) => {
        assertUnrestrictedInSchool(actor);
        return runTransaction(context, (transaction) =>
            changeRole(transaction, actor.schoolId, input),
        );
    }),

    defineRoute(peopleEndpoints.deactivatePerson, ({ context, actor, input }) => {
        assertUnrestrictedInSchool(actor);
        return runTransaction(context, (transaction) =>
            deactivateUser(transaction, actor.schoolId, input.userId),
        );
    }),

    defineRoute(peopleEndpoints.reactivatePerson, ({ context, actor, input }) => {
        assertUnrestrictedInSchool(actor);
        return runTransaction(context, (transaction) =>
            reactivateUser(transaction, actor.schoolId, input.userId),
        );
    }),
];
