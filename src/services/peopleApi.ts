import { peopleEndpoints } from '../../contract/people';
import { bindEndpoint } from './httpClient';

export const listPeople = bindEndpoint(peopleEndpoints.listPeople);
export const listStaff = bindEndpoint(peopleEndpoints.listStaff);
export const getPerson = bindEndpoint(peopleEndpoints.getPerson);
export const addPerson = bindEndpoint(peopleEndpoints.addPerson);
export const updatePerson = bindEndpoint(peopleEndpoints.updatePerson);
export const changeRole = bindEndpoint(peopleEndpoints.changeRole);
export const deactivatePerson = bindEndpoint(peopleEndpoints.deactivatePerson);
export const reactivatePerson = bindEndpoint(peopleEndpoints.reactivatePerson);
