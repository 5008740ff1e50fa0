import { fetchersEndpoints } from '../../contract/fetchers';
import { bindEndpoint } from './httpClient';

export const listFetchers = bindEndpoint(fetchersEndpoints.listFetchers);
export const saveFetcher = bindEndpoint(fetchersEndpoints.saveFetcher);
export const removeFetcher = bindEndpoint(fetchersEndpoints.removeFetcher);
