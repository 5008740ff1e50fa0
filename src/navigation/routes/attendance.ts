import AttendanceEffect from '../../../components/roster/AttendanceEffect';
import type { RouteGroup } from '../types';

export type AttendanceParams = {
    Roster: { status?: string } | undefined;
    StudentDay: { studentId: string };
    CarLine: undefined;
    ClassroomBoard: undefined;
};

export const attendanceRoutes: RouteGroup = { screens: [], SessionEffect: AttendanceEffect };
