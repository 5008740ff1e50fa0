import { rosterImportEndpoints } from '../../contract/roster-import';
import { bindEndpoint } from './httpClient';

export const getRosterImport = bindEndpoint(rosterImportEndpoints.getRosterImport);
export const downloadRosterTemplate = bindEndpoint(rosterImportEndpoints.downloadRosterTemplate);
export const uploadRoster = bindEndpoint(rosterImportEndpoints.uploadRoster);
export const startPlatformSync = bindEndpoint(rosterImportEndpoints.startPlatformSync);
export const updateImportOptions = bindEndpoint(rosterImportEndpoints.updateImportOptions);
export const listPreviewEntries = bindEndpoint(rosterImportEndpoints.listPreviewEntries);
export const applyRosterImport = bindEndpoint(rosterImportEndpoints.applyRosterImport);
export const discardRosterImport = bindEndpoint(rosterImportEndpoints.discardRosterImport);
