import { ApiError } from '../../../contract/errors';
import type { Student, StudentForm, StudentRecord } from '../../../contract/students';
import { invalidateStudents } from '../access/guardians';
import { assertUnrestrictedInSchool } from '../access/restricted-employees';
import { requireSchoolRecords } from '../access/school-records';
import type { Context } from '../context';
import { applyAccessChange } from '../custody/access-change';
import { listRestrictions } from '../custody/queries';
import { createFieldError, requireFound } from '../http/errors';
import { lockSchool } from '../people/queries';
import { attachPhoto } from '../photos/attach';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { listLinkedGuardians } from './link-queries';
import {
    findStudent,
    findStudentByPlatformId,
    listSiblings,
    setWithdrawnAt,
    upsertStudent,
} from './queries';

/** Makes rosters, ward cards, drivers' lists and the office's lists show changed student details. */
export async function publishStudentChanges(
    context: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<void> {
    await invalidateStudents(context, schoolId, studentIds, [
        'pickups',
        'people',
        'car_line',
        'messages',
    ]);
    context.realtime.invalidate([rooms.forDrivers(schoolId)], ['runs']);
}

export async function getStudentRecord(
    context: Context,
    schoolId: string,
    studentId: string,
): Promise<StudentRecord> {
    const student = requireFound(await findStudent(context, schoolId, studentId), 'student');
    return {
        ...student,
        guardians: await listLinkedGuardians(context, studentId),
        siblings: await listSiblings(context, schoolId, studentId),
        restrictions: await listRestrictions(context, studentId),
    };
}

async function assertPlatformIdAvailable(
    transaction: Context,
    schoolId: string,
    { studentId, platformStudentId }: StudentForm,
): Promise<void> {
    if (!platformStudentId) return;
    const owner = await findStudentByPlatformId(transaction, schoolId, platformStudentId);
    if (!owner || owner.id === studentId) return;
    const message = `${owner.name} already has this student ID${owner.withdrawnAt ? ', and is withdrawn' : ''}.`;
    throw new ApiError('conflict', message, { platformStudentId: message });
}

export async function saveStudent(
    transaction: Context,
    actor: Actor,
    form: StudentForm,
): Promise<Student> {
    assertUnrestrictedInSchool(actor);
    const { schoolId } = actor;
    const { studentId, classId, teamId } = form;
    await lockSchool(transaction, schoolId);
    if (classId) await requireSchoolRecords(transaction, schoolId, 'classes', [classId]);
    if (teamId) await requireSchoolRecords(transaction, schoolId, 'teams', [teamId]);
    await assertPlatformIdAvailable(transaction, schoolId, form);
    const { routeId } = requireFound(await upsertStudent(transaction, schoolId, form), 'student');
    if (form.defaultMode === 'bus' && !routeId) {
        throw createFieldError(
            'defaultMode',
            'Assign this student to a route first, under Routes.',
        );
    }
    await attachPhoto(transaction, actor, { table: 'students', id: studentId }, form.photoId);
    await syncPickups(transaction, schoolId, [studentId]);
    await publishStudentChanges(transaction, schoolId, [studentId]);
    return requireFound(await findStudent(transaction, schoolId, studentId), 'student');
}

export async function setStudentPhoto(
    transaction: Context,
    actor: Actor,
    { studentId, photoId }: { studentId: string; photoId: string },
): Promise<void> {
    assertUnrestrictedInSchool(actor);
    await requireSchoolRecords(transaction, actor.schoolId, 'students', [studentId]);
    await attachPhoto(transaction, actor, { table: 'students', id: studentId }, photoId);
    // Not `people`: a bulk upload would refetch the office's whole list after every photo.
    await invalidateStudents(transaction, actor.schoolId, [studentId], ['pickups']);
}

export async function setEnrolment(
    transaction: Context,
    { schoolId }: Actor,
    studentId: string,
    enrolment: 'enrolled' | 'withdrawn',
): Promise<void> {
    await requireSchoolRecords(transaction, schoolId, 'students', [studentId]);
    const withdrawnAt = enrolment === 'withdrawn' ? transaction.clock.now() : null;
    await setWithdrawnAt(transaction, studentId, withdrawnAt);
    await applyAccessChange(transaction, schoolId, [studentId]);
}
