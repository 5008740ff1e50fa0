import { ApiError } from '../../../contract/errors';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import { wardsEndpoints } from '../../../contract/wards';
import type { MemoryApi } from './memory-api';

export function registerFamilyHandlers(api: MemoryApi) {
    const { school, students, movePickup } = api.state;

    function requireStudent(studentId: string) {
        const student = students.find(({ id }) => id === studentId);
        if (!student) throw new ApiError('not_found', 'This student was not found.');
        return student;
    }

    api.handle(wardsEndpoints.listWards, (_input, caller) =>
        students.map((student) => ({
            ...student,
            schoolId: school.id,
            guardianId: caller.user.id,
            date: student.pickup.date,
            mayCollect: true as const,
            collectedBy: null,
            pendingPlan: null,
        })),
    );
    api.handle(wardsEndpoints.listWardEvents, ({ studentId }) => requireStudent(studentId).events);
    api.handle(wardsEndpoints.confirmArrival, ({ studentId }) => {
        movePickup(requireStudent(studentId).pickup.id, 'confirm_arrival');
    });
    api.handle(lateChangesEndpoints.listLateChanges, () => []);
}
