import { peopleEndpoints } from '../../../contract/people';
import { assertUnrestrictedInSchool, listWithheldUserIds } from '../access/restricted-employees';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { addPerson, updatePerson } from './details';
import { listPeople, listStaff } from './queries';
import { changeRole, deactivateUser, reactivateUser, requirePerson } from './rules';

export const peopleRoutes = [
    defineRoute(peopleEndpoints.listPeople, async ({ context, actor, input }) => {
        const people = await listPeople(context, actor.schoolId, input.role);
        const withheldIds = await listWithheldUserIds(context, actor);
        return people.filter(({ id }) => !withheldIds.includes(id));
    }),

    defineRoute(peopleEndpoints.listStaff, ({ context, actor }) =>
        listStaff(context, actor.schoolId),
    ),

    defineRoute(peopleEndpoints.getPerson, async ({ context, actor, input }) => {
        const person = await requirePerson(context, actor.schoolId, input.userId);
        const withheldIds = await listWithheldUserIds(context, actor);
        return requireFound(withheldIds.includes(person.id) ? null : person, 'person');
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
