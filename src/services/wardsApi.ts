import { wardsEndpoints } from '../../contract/wards';
import { bindEndpoint } from './httpClient';

export const listWards = bindEndpoint(wardsEndpoints.listWards);
export const listWardEvents = bindEndpoint(wardsEndpoints.listWardEvents);
export const confirmArrival = bindEndpoint(wardsEndpoints.confirmArrival);
