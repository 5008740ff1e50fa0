import { classEndpoints } from '../../contract/classes';
import { bindEndpoint } from './httpClient';

export const listClasses = bindEndpoint(classEndpoints.listClasses);
export const saveClass = bindEndpoint(classEndpoints.saveClass);
export const deleteClass = bindEndpoint(classEndpoints.deleteClass);
