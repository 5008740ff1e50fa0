import { classEndpoints } from '../../../contract/classes';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { listClasses } from './queries';
import { deleteClass, saveClass } from './rules';

export const classRoutes = [
    defineRoute(classEndpoints.listClasses, ({ context, actor }) =>
        listClasses(context, actor.schoolId),
    ),

    defineRoute(classEndpoints.saveClass, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => saveClass(transaction, actor.schoolId, input)),
    ),

    defineRoute(classEndpoints.deleteClass, ({ context, actor, input }) =>
        runTransaction(context, (transaction) =>
            deleteClass(transaction, actor.schoolId, input.classId),
        ),
    ),
];
