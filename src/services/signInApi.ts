import { authEndpoints } from '../../contract/auth';
import { bindEndpoint } from './httpClient';

export const requestSignInCode = bindEndpoint(authEndpoints.requestSignInCode);
export const verifySignInCode = bindEndpoint(authEndpoints.verifySignInCode);
export const listSocialProviders = bindEndpoint(authEndpoints.listSocialProviders);
export const exchangeSocialCode = bindEndpoint(authEndpoints.exchangeSocialCode);
