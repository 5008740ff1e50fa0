import { deletionEndpoints } from '../../contract/deletion';
import { bindEndpoint } from './httpClient';

export const getOwnDeletion = bindEndpoint(deletionEndpoints.getOwnDeletion);
export const requestDeletion = bindEndpoint(deletionEndpoints.requestDeletion);
export const withdrawDeletion = bindEndpoint(deletionEndpoints.withdrawDeletion);
export const listDeletionRequests = bindEndpoint(deletionEndpoints.listDeletionRequests);
export const erasePerson = bindEndpoint(deletionEndpoints.erasePerson);
