import { custodyEndpoints } from '../../contract/custody';
import { bindEndpoint } from './httpClient';

export const previewRestriction = bindEndpoint(custodyEndpoints.previewRestriction);
export const addRestriction = bindEndpoint(custodyEndpoints.addRestriction);
export const liftRestriction = bindEndpoint(custodyEndpoints.liftRestriction);
