import type { GateStudent } from '../contract/verification';
import { getGateStudent } from '../src/services/verificationApi';
import { useApiQuery } from './use-api-query';

/** Undefined while loading, and when `studentId` is empty. */
export function useGateStudent(studentId = ''): GateStudent | undefined {
    return useApiQuery(
        getGateStudent,
        { studentId },
        { isEnabled: studentId !== '', topics: ['passes', 'emergencies'] },
    ).data;
}
