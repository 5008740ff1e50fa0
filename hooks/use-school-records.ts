import type { UseQueryResult } from '@tanstack/react-query';
import type { SchoolClass } from '../contract/classes';
import type { SchoolPerson, StaffMember } from '../contract/people';
import type { Role } from '../contract/roles';
import type { Student, StudentRecord } from '../contract/students';
import type { Team } from '../contract/teams';
import { listClasses } from '../src/services/classesApi';
import { getPerson, listPeople, listStaff } from '../src/services/peopleApi';
import type { QueryMeta } from '../src/services/queryClient';
import { getStudent, listStudents } from '../src/services/studentsApi';
import { listTeams } from '../src/services/teamsApi';
import { useApiQuery } from './use-api-query';

const QUERY_OPTIONS: QueryMeta = { topics: ['people'] };

export function useStudents(): UseQueryResult<Student[]> {
    return useApiQuery(listStudents, {}, QUERY_OPTIONS);
}

export function useStudentRecord(studentId: string): UseQueryResult<StudentRecord> {
    return useApiQuery(getStudent, { studentId }, QUERY_OPTIONS);
}

export function useClasses(): UseQueryResult<SchoolClass[]> {
    return useApiQuery(listClasses, {}, QUERY_OPTIONS);
}

export function useTeams(): UseQueryResult<Team[]> {
    return useApiQuery(listTeams, {}, QUERY_OPTIONS);
}

export function usePeople(role?: Role): UseQueryResult<SchoolPerson[]> {
    return useApiQuery(listPeople, { role }, QUERY_OPTIONS);
}

export function usePerson(userId: string): UseQueryResult<SchoolPerson> {
    return useApiQuery(getPerson, { userId }, QUERY_OPTIONS);
}

export function useStaff(): UseQueryResult<StaffMember[]> {
    return useApiQuery(listStaff, {}, QUERY_OPTIONS);
}
