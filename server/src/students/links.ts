import type { GuardianLink, NewGuardian } from '../../../contract/students';
import { assertUnrestrictedInSchool } from '../access/restricted-employees';
import { requireSchoolRecords, requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { ACCESS_TOPICS, applyAccessChange, revokeLapsedGrants } from '../custody/access-change';
import { requireFound } from '../http/errors';
import { addPerson } from '../people/details';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { clearPrimaryGuardian, markUnlinked, upsertLink, type LinkKey } from './link-queries';
import { lockStudents } from './queries';

export async function linkGuardian(
    transaction: Context,
    actor: Actor,
    link: GuardianLink,
): Promise<void> {
    assertUnrestrictedInSchool(actor);
    const { schoolId } = actor;
    const studentIds = [link.studentId];
    await requireSchoolRecords(transaction, schoolId, 'students', studentIds);
    await requireSchoolUsers(transaction, schoolId, ['guardian'], [link.guardianId]);
    await lockStudents(transaction, schoolId, studentIds);
    if (link.primary) await clearPrimaryGuardian(transaction, link.studentId);
    await upsertLink(transaction, link);
    await applyAccessChange(transaction, schoolId, studentIds);
}

export async function addGuardian(
    transaction: Context,
    actor: Actor,
    guardian: NewGuardian,
): Promise<void> {
    await requireSchoolRecords(transaction, actor.schoolId, 'students', [guardian.studentId]);
    await addPerson(transaction, actor, {
        ...guardian,
        userId: guardian.guardianId,
        role: 'guardian',
    });
    await linkGuardian(transaction, actor, guardian);
}

export async function unlinkGuardian(
    transaction: Context,
    { schoolId }: Actor,
    link: LinkKey,
): Promise<void> {
    const studentIds = [link.studentId];
    await requireSchoolRecords(transaction, schoolId, 'students', studentIds);
    await lockStudents(transaction, schoolId, studentIds);
    requireFound(await markUnlinked(transaction, link), 'guardian');
    await revokeLapsedGrants(transaction, schoolId, studentIds);
    transaction.realtime.invalidate([rooms.forUser(link.guardianId)], ACCESS_TOPICS);
}
