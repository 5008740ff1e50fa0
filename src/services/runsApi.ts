import { runEndpoints } from '../../contract/runs';
import { bindEndpoint } from './httpClient';

export const listRuns = bindEndpoint(runEndpoints.listRuns);
export const listDriverRuns = bindEndpoint(runEndpoints.listDriverRuns);
export const startRun = bindEndpoint(runEndpoints.startRun);
export const endRun = bindEndpoint(runEndpoints.endRun);
export const boardRider = bindEndpoint(runEndpoints.boardRider);
export const dropRider = bindEndpoint(runEndpoints.dropRider);
export const reportUnmet = bindEndpoint(runEndpoints.reportUnmet);
export const takeBackRider = bindEndpoint(runEndpoints.takeBackRider);
export const reportDelay = bindEndpoint(runEndpoints.reportDelay);
export const sendPing = bindEndpoint(runEndpoints.sendPing);
export const reportLocationDenied = bindEndpoint(runEndpoints.reportLocationDenied);
export const getWardRide = bindEndpoint(runEndpoints.getWardRide);
