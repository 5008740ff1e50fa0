import { peopleEndpoints } from '../../../contract/people';
import {
    assertUnrestricted,
    assertUnrestrictedInSchool,
    isRestricted,
} from '../access/restricted-employees';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { addPerson, updatePerson } from './details';
import { listPeople, listStaff } from './queries';
import { changeRole, deactivateUser, reactivateUser, requirePerson } from './rules';

export const peopleRoutes = [
    defineRoute(peopleEndpoints.listPeople, async ({ context, actor, input }) => {
        const people = await listPeople(context, actor.schoolId, input.role);
        return people.filter(({ wards }) => !wards.some(({ id }) => isRestricted(actor, id)));
    }),

    defineRoute(peopleEndpoints.listStaff, ({ context, actor }) =>
        listStaff(context, actor.schoolId),
    ),

    defineRoute(peopleEndpoints.getPerson, async ({ context, actor, input }) => {
        const person = await requirePerson(context, actor.schoolId, input.userId);
        const wardIds = person.wards.map(({ id }) => id);
        assertUnrestricted(actor, wardIds);
        return person;
    }),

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
