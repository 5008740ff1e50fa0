import { studentEndpoints } from '../../contract/students';
import { bindEndpoint } from './httpClient';

export const listStudents = bindEndpoint(studentEndpoints.listStudents);
export const getStudent = bindEndpoint(studentEndpoints.getStudent);
export const saveStudent = bindEndpoint(studentEndpoints.saveStudent);
export const setStudentPhoto = bindEndpoint(studentEndpoints.setStudentPhoto);
export const withdrawStudent = bindEndpoint(studentEndpoints.withdrawStudent);
export const restoreStudent = bindEndpoint(studentEndpoints.restoreStudent);
export const addGuardian = bindEndpoint(studentEndpoints.addGuardian);
export const linkGuardian = bindEndpoint(studentEndpoints.linkGuardian);
export const unlinkGuardian = bindEndpoint(studentEndpoints.unlinkGuardian);
