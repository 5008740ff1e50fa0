import { messageEndpoints } from '../../contract/messages';
import { bindEndpoint } from './httpClient';

export const listThreads = bindEndpoint(messageEndpoints.listThreads);
export const startThread = bindEndpoint(messageEndpoints.startThread);
export const getThread = bindEndpoint(messageEndpoints.getThread);
export const listMessages = bindEndpoint(messageEndpoints.listMessages);
export const markThreadRead = bindEndpoint(messageEndpoints.markThreadRead);
export const listContacts = bindEndpoint(messageEndpoints.listContacts);
export const getWardCallTarget = bindEndpoint(messageEndpoints.getWardCallTarget);
