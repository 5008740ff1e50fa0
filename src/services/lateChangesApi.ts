import { lateChangesEndpoints } from '../../contract/late-changes';
import { bindEndpoint } from './httpClient';

export const listLateChanges = bindEndpoint(lateChangesEndpoints.listLateChanges);
export const decideLateChange = bindEndpoint(lateChangesEndpoints.decideLateChange);
export const cancelLateChange = bindEndpoint(lateChangesEndpoints.cancelLateChange);
