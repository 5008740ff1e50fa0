import { attendanceEndpoints } from '../../contract/attendance';
import { correctionEndpoints } from '../../contract/corrections';
import { studentDayEndpoints } from '../../contract/student-day';
import { bindEndpoint } from './httpClient';

export const getRoster = bindEndpoint(attendanceEndpoints.getRoster);
export const listRosterRows = bindEndpoint(attendanceEndpoints.listRosterRows);
export const getStudentDay = bindEndpoint(studentDayEndpoints.getStudentDay);
export const clockIn = bindEndpoint(attendanceEndpoints.clockIn);
export const cancelPickup = bindEndpoint(attendanceEndpoints.cancelPickup);
export const reinstatePickup = bindEndpoint(attendanceEndpoints.reinstatePickup);
export const signOutWalker = bindEndpoint(attendanceEndpoints.signOutWalker);
export const listCorrections = bindEndpoint(correctionEndpoints.listCorrections);
export const undoMove = bindEndpoint(correctionEndpoints.undoMove);
