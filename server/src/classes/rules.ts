import type { ClassForm } from '../../../contract/classes';
import { ApiError } from '../../../contract/errors';
import { STAFF_ROLES } from '../../../contract/roles';
import { requireSchoolRecords, requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { isUniqueViolation } from '../database/database';
import { requireFound } from '../http/errors';
import { lockSchool } from '../people/queries';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import { publishStudentChanges } from '../students/rules';
import { deleteClassRow, listClassStudentIds, replaceTeachers, upsertClass } from './queries';

function translateDuplicateLabel(error: unknown): never {
    const message = 'There is already a class with this name.';
    throw isUniqueViolation(error) ? new ApiError('conflict', message, { label: message }) : error;
}

async function applyClassChange(
    transaction: Context,
    schoolId: string,
    studentIds: string[],
): Promise<void> {
    await syncPickups(transaction, schoolId, studentIds);
    await publishStudentChanges(transaction, schoolId, studentIds);
    transaction.realtime.invalidate([rooms.forStaff(schoolId)], ['people']);
}

export async function saveClass(
    transaction: Context,
    schoolId: string,
    form: ClassForm,
): Promise<void> {
    await lockSchool(transaction, schoolId);
    await requireSchoolUsers(transaction, schoolId, STAFF_ROLES, form.teacherIds);
    const savedClass = await upsertClass(transaction, schoolId, form).catch(
        translateDuplicateLabel,
    );
    requireFound(savedClass, 'class');
    await replaceTeachers(transaction, form);
    const studentIds = await listClassStudentIds(transaction, form.classId);
    await applyClassChange(transaction, schoolId, studentIds);
}

export async function deleteClass(
    transaction: Context,
    schoolId: string,
    classId: string,
): Promise<void> {
    await lockSchool(transaction, schoolId);
    await requireSchoolRecords(transaction, schoolId, 'classes', [classId]);
    const studentIds = await listClassStudentIds(transaction, classId);
    await deleteClassRow(transaction, classId);
    await applyClassChange(transaction, schoolId, studentIds);
}
