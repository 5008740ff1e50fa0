import { ApiError } from '../../../contract/errors';
import type { ThreadAddress } from '../../../contract/messages';
import type { Context } from '../context';
import { requireSchoolUsers } from '../access/school-records';
import { requireFound } from '../http/errors';
import type { Actor } from '../session/authenticate';
import { listMemberIds, upsertThread, type ThreadKey } from './thread-queries';

function buildKeyForGuardian(
    guardianId: string,
    { studentId, personId }: ThreadAddress,
): ThreadKey {
    if (!personId) return { kind: 'teachers', guardianId, peerId: null, studentId };
    if (studentId) return { kind: 'driver', guardianId, peerId: personId, studentId };
    return guardianId < personId
        ? { kind: 'guardian', guardianId, peerId: personId, studentId }
        : { kind: 'guardian', guardianId: personId, peerId: guardianId, studentId };
}

/** A student's teachers share one thread with each guardian. Other staff get their own. */
async function buildKeyForEmployee(
    context: Context,
    actor: Actor,
    { studentId, personId }: ThreadAddress,
): Promise<ThreadKey> {
    const guardianId = requireFound(personId, 'person');
    await requireSchoolUsers(context, actor.schoolId, ['guardian'], [guardianId]);
    if (actor.role === 'driver')
        return { kind: 'driver', guardianId, peerId: actor.userId, studentId };
    const teachersKey: ThreadKey = { kind: 'teachers', guardianId, peerId: null, studentId };
    const isTeacher = (await listMemberIds(context, teachersKey)).includes(actor.userId);
    return isTeacher ? teachersKey : { kind: 'staff', guardianId, peerId: actor.userId, studentId };
}

/** Returns the thread's id. Answers 404 unless both sides would be members of it. */
export async function startThread(
    context: Context,
    actor: Actor,
    address: ThreadAddress,
): Promise<string> {
    const key =
        actor.role === 'guardian'
            ? buildKeyForGuardian(actor.userId, address)
            : await buildKeyForEmployee(context, actor, address);
    const memberIds = await listMemberIds(context, key);
    if (!memberIds.includes(actor.userId) || !memberIds.includes(key.guardianId)) {
        throw new ApiError('not_found', 'This person was not found.');
    }
    return upsertThread(context, key);
}
