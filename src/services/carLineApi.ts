import { carLineEndpoints } from '../../contract/car-line';
import { classroomEndpoints } from '../../contract/classroom';
import { bindEndpoint } from './httpClient';

export const getOwnLineStatus = bindEndpoint(carLineEndpoints.getOwnLineStatus);
export const joinCarLine = bindEndpoint(carLineEndpoints.joinCarLine);
export const leaveCarLine = bindEndpoint(carLineEndpoints.leaveCarLine);
export const getCarLine = bindEndpoint(carLineEndpoints.getCarLine);
export const addToCarLine = bindEndpoint(carLineEndpoints.addToCarLine);
export const scanIntoCarLine = bindEndpoint(carLineEndpoints.scanIntoCarLine);
export const removeFromCarLine = bindEndpoint(carLineEndpoints.removeFromCarLine);
export const getClassroomBoard = bindEndpoint(classroomEndpoints.getClassroomBoard);
export const markSent = bindEndpoint(classroomEndpoints.markSent);
export const markPlanSeen = bindEndpoint(classroomEndpoints.markPlanSeen);
