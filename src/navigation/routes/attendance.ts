import CarLineScreen from '../../../app/staff/car-line';
import ClassroomBoardScreen, { ClassroomProjectorScreen } from '../../../app/staff/classroom-board';
import RosterScreen from '../../../app/staff/roster';
import StackVerifyScreen from '../../../app/staff/stack-verify';
import StudentDayScreen from '../../../app/staff/student-day';
import AttendanceEffect from '../../../components/roster/AttendanceEffect';
import { STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type AttendanceParams = {
    /** `status` is a comma-separated list of statuses and cancellation outcomes. */
    Roster: { status?: string } | undefined;
    StudentDay: { studentId: string };
    StudentVerify: { studentId?: string } | undefined;
    CarLine: { gate?: string } | undefined;
    CarLineVerify: { studentId?: string } | undefined;
    ClassroomBoard: { classLabel?: string } | undefined;
    ClassroomProjector: { classLabel?: string } | undefined;
};

export const attendanceRoutes: RouteGroup = {
    screens: [
        {
            name: 'Roster',
            title: 'Roster',
            path: 'roster',
            roles: STAFF_ROLES,
            component: RosterScreen,
        },
        {
            name: 'StudentDay',
            title: "Student's day",
            path: 'roster/:studentId',
            roles: STAFF_ROLES,
            component: StudentDayScreen,
        },
        {
            name: 'StudentVerify',
            title: 'Verify fetcher',
            path: 'roster/verify',
            roles: STAFF_ROLES,
            component: StackVerifyScreen,
        },
        {
            name: 'CarLine',
            title: 'Car line',
            path: 'car-line',
            roles: STAFF_ROLES,
            component: CarLineScreen,
        },
        {
            name: 'CarLineVerify',
            title: 'Verify fetcher',
            path: 'car-line/verify',
            roles: STAFF_ROLES,
            component: StackVerifyScreen,
        },
        {
            name: 'ClassroomBoard',
            title: 'Classroom board',
            path: 'classroom-board',
            roles: STAFF_ROLES,
            component: ClassroomBoardScreen,
        },
        {
            name: 'ClassroomProjector',
            title: 'Projector',
            path: 'classroom-board/projector',
            roles: STAFF_ROLES,
            component: ClassroomProjectorScreen,
        },
    ],
    SessionEffect: AttendanceEffect,
};
