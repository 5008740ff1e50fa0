import { teamEndpoints } from '../../contract/teams';
import { bindEndpoint } from './httpClient';

export const listTeams = bindEndpoint(teamEndpoints.listTeams);
export const saveTeam = bindEndpoint(teamEndpoints.saveTeam);
export const updateStaffing = bindEndpoint(teamEndpoints.updateStaffing);
export const deleteTeam = bindEndpoint(teamEndpoints.deleteTeam);
