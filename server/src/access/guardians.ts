import type { Topic } from '../../../contract/realtime';
import type { Context } from '../context';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { rooms } from '../realtime/commands';

/** A row of the `guardian_access` view. Barred and unlinked guardians have none. */
type GuardianAccess = {
    studentId: string;
    guardianId: string;
    relation: string;
    isPrimary: boolean;
    /** False for "may see, may not collect". */
    mayCollect: boolean;
};

export function listGuardianAccess(
    { database }: Context,
    studentIds: readonly string[],
): Promise<GuardianAccess[]> {
    return database.query(
        sql`SELECT * FROM guardian_access WHERE student_id = ANY (${studentIds})`,
    );
}

export async function requireGuardianAccess(
    context: Context,
    guardianId: string,
    studentId: string,
): Promise<GuardianAccess> {
    const guardians = await listGuardianAccess(context, [studentId]);
    const access = guardians.find((guardian) => guardian.guardianId === guardianId);
    return requireFound(access, 'student');
}

/** Makes the school's staff and these students' guardians refetch `topics`. */
export async function invalidateStudents(
    context: Context,
    schoolId: string,
    studentIds: readonly string[],
    topics: Topic[],
): Promise<void> {
    if (studentIds.length === 0) return;
    const guardians = await listGuardianAccess(context, studentIds);
    const guardianRooms = guardians.map(({ guardianId }) => rooms.forUser(guardianId));
    // Guardians get no student ids, because the list spans families.
    context.realtime.invalidate(guardianRooms, topics);
    context.realtime.invalidate([rooms.forStaff(schoolId)], topics, [...studentIds]);
}
