import { sessionEndpoints } from '../../contract/session';
import { bindEndpoint } from './httpClient';

export const getAccount = bindEndpoint(sessionEndpoints.getAccount);
export const revokeSession = bindEndpoint(sessionEndpoints.revokeSession);
