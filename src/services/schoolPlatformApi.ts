import { schoolPlatformEndpoints } from '../../contract/school-platform';
import { bindEndpoint } from './httpClient';

export const getPlatformConnection = bindEndpoint(schoolPlatformEndpoints.getPlatformConnection);
export const savePlatformConnection = bindEndpoint(schoolPlatformEndpoints.savePlatformConnection);
export const testPlatformConnection = bindEndpoint(schoolPlatformEndpoints.testPlatformConnection);
export const deletePlatformConnection = bindEndpoint(
    schoolPlatformEndpoints.deletePlatformConnection,
);
