import { passesEndpoints } from '../../contract/passes';
import { bindEndpoint } from './httpClient';

export const issuePass = bindEndpoint(passesEndpoints.issuePass);
export const getOwnPass = bindEndpoint(passesEndpoints.getOwnPass);
export const listSharedPasses = bindEndpoint(passesEndpoints.listSharedPasses);
