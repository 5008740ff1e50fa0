import { attendanceEndpoints } from '../../../contract/attendance';
import { correctionEndpoints } from '../../../contract/corrections';
import { studentDayEndpoints } from '../../../contract/student-day';
import { requireSchoolRecords } from '../access/school-records';
import { defineRoute } from '../http/route';
import { clockIn } from './clock-in';
import { listCorrections, undoMove } from './corrections';
import { cancelPickup, reinstatePickup, signOutWalker } from './outcomes';
import { listOwnClassLabels, listRosterRows } from './roster-queries';
import { getStudentDay } from './student-day';

export const attendanceRoutes = [
    defineRoute(attendanceEndpoints.clockIn, ({ context, actor, input }) =>
        clockIn(context, actor, input),
    ),

    defineRoute(attendanceEndpoints.getRoster, async ({ context, actor }) => ({
        date: actor.today,
        rows: await listRosterRows(context, actor),
        ownClassLabels: await listOwnClassLabels(context, actor.userId),
    })),

    defineRoute(attendanceEndpoints.listRosterRows, async ({ context, actor, input }) => {
        await requireSchoolRecords(context, actor.schoolId, 'students', input.studentIds);
        return { date: actor.today, rows: await listRosterRows(context, actor, input.studentIds) };
    }),

    defineRoute(studentDayEndpoints.getStudentDay, ({ context, actor, input }) =>
        getStudentDay(context, actor, input.studentId),
    ),

    defineRoute(attendanceEndpoints.cancelPickup, ({ context, actor, input }) =>
        cancelPickup(context, actor, input),
    ),

    defineRoute(attendanceEndpoints.reinstatePickup, ({ context, actor, input }) =>
        reinstatePickup(context, actor, input),
    ),

    defineRoute(attendanceEndpoints.signOutWalker, ({ context, actor, input }) =>
        signOutWalker(context, actor, input),
    ),

    defineRoute(correctionEndpoints.listCorrections, ({ context, actor, input }) =>
        listCorrections(context, actor, input.pickupId),
    ),

    defineRoute(correctionEndpoints.undoMove, ({ context, actor, input }) =>
        undoMove(context, actor, input),
    ),
];
