import { familyEndpoints } from '../../contract/family';
import { bindEndpoint } from './httpClient';

export const getFamily = bindEndpoint(familyEndpoints.getFamily);
