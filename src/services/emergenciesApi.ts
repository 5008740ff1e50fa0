import { emergenciesEndpoints } from '../../contract/emergencies';
import { bindEndpoint } from './httpClient';

export const raiseEmergency = bindEndpoint(emergenciesEndpoints.raiseEmergency);
export const changeEmergency = bindEndpoint(emergenciesEndpoints.changeEmergency);
export const withdrawEmergency = bindEndpoint(emergenciesEndpoints.withdrawEmergency);
export const releaseEmergency = bindEndpoint(emergenciesEndpoints.releaseEmergency);
export const listEmergencies = bindEndpoint(emergenciesEndpoints.listEmergencies);
export const getEmergency = bindEndpoint(emergenciesEndpoints.getEmergency);
export const listWardEmergencies = bindEndpoint(emergenciesEndpoints.listWardEmergencies);
export const respondToEmergency = bindEndpoint(emergenciesEndpoints.respondToEmergency);
