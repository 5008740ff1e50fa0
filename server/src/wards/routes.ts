import { familyEndpoints } from '../../../contract/family';
import { wardsEndpoints } from '../../../contract/wards';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { findStudent, listAccountWards, listStudentGuardians } from './queries';
import { confirmArrival, listWardEvents } from './rules';

export const wardRoutes = [
    defineRoute(wardsEndpoints.listWards, ({ context, actor }) =>
        listAccountWards(context, actor.authId),
    ),
    defineRoute(wardsEndpoints.listWardEvents, ({ context, actor, input }) =>
        listWardEvents(context, actor, input.studentId),
    ),
    defineRoute(wardsEndpoints.confirmArrival, ({ context, actor, input }) =>
        confirmArrival(context, actor, input.studentId),
    ),
    defineRoute(familyEndpoints.getFamily, async ({ context, actor, input }) => ({
        student: requireFound(
            await findStudent(context, actor.schoolId, input.studentId),
            'student',
        ),
        guardians: await listStudentGuardians(context, input.studentId),
    })),
];
