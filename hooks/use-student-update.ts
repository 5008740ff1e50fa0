import { useServerEvent } from './use-server-event';

/** Calls `onUpdate` when one of these students' status changes, and not for the rest of the school. */
export function useStudentUpdate(
    students: readonly { studentId: string }[] | undefined,
    onUpdate: () => unknown,
): void {
    useServerEvent('pickup:update', (update) => {
        if (students?.some(({ studentId }) => studentId === update.studentId)) onUpdate();
    });
}
