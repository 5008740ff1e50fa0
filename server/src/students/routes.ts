import { studentEndpoints } from '../../../contract/students';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { addGuardian, linkGuardian, unlinkGuardian } from './links';
import { listStudents } from './queries';
import { getStudentRecord, saveStudent, setEnrolment, setStudentPhoto } from './rules';

export const studentRoutes = [
    defineRoute(studentEndpoints.listStudents, ({ context, actor }) =>
        listStudents(context, actor.schoolId),
    ),

    defineRoute(studentEndpoints.getStudent, ({ context, actor, input }) =>
        getStudentRecord(context, actor.schoolId, input.studentId),
    ),

    defineRoute(studentEndpoints.saveStudent, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => saveStudent(transaction, actor, input)),
    ),

    defineRoute(studentEndpoints.setStudentPhoto, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => setStudentPhoto(transaction, actor, input)),
    ),

    defineRoute(studentEndpoints.withdrawStudent, ({ context, actor, input }) =>
        runTransaction(context, (transaction) =>
            setEnrolment(transaction, actor, input.studentId, 'withdrawn'),
        ),
    ),

    defineRoute(studentEndpoints.restoreStudent, ({ context, actor, input }) =>
        runTransaction(context, (transaction) =>
            setEnrolment(transaction, actor, input.studentId, 'enrolled'),
        ),
    ),

    defineRoute(studentEndpoints.addGuardian, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => addGuardian(transaction, actor, input)),
    ),

    defineRoute(studentEndpoints.linkGuardian, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => linkGuardian(transaction, actor, input)),
    ),

    defineRoute(studentEndpoints.unlinkGuardian, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => unlinkGuardian(transaction, actor, input)),
    ),
];
