import type { WardEmergency } from '../../../contract/emergencies';
import { ApiError } from '../../../contract/errors';
import type { Context } from '../context';
import { requireFound } from '../http/errors';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { alertStaff } from './alerts';
import { lockEmergency, type EmergencyRow } from './queries';
import { saveResponse } from './writes';

/** Undefined unless the guardian may see the child. */
export function toWardEmergency(
    emergency: EmergencyRow,
    guardianId: string,
): WardEmergency | undefined {
    const guardian = emergency.guardians.find(({ id }) => id === guardianId);
    if (!guardian) return undefined;
    const { id, pickupId, studentId, studentName, raisedByName, raisedAt } = emergency;
    const { reason, fetcherName, fetcherRelation } = emergency;
    return {
        id,
        pickupId,
        studentId,
        studentName,
        raisedByName,
        raisedAt,
        // `blocked` would disclose a custody bar.
        state: emergency.state === 'blocked' ? 'withdrawn' : emergency.state,
        isExcluded: guardian.isExcluded,
        seenAt: guardian.seenAt,
        objectedAt: guardian.objectedAt,
        details: guardian.mayCollect ? { reason, fetcherName, fetcherRelation } : null,
    };
}

/** An objection is still accepted after the release, when the office most needs to hear it. */
export async function respondToEmergency(
    transaction: Context,
    actor: Actor,
    emergencyId: string,
    isObjection: boolean,
): Promise<void> {
    const emergency = await lockEmergency(transaction, actor, emergencyId);
    const wardEmergency = toWardEmergency(emergency, actor.userId);
    const { objectedAt, state } = requireFound(wardEmergency, 'emergency pickup');
    if (isObjection && state === 'withdrawn') {
        throw new ApiError('conflict', 'This emergency pickup was withdrawn.');
    }
    await saveResponse(transaction, emergencyId, actor.userId, isObjection);
    if (isObjection && !objectedAt) {
        const body = `${actor.name} objects to ${emergency.fetcherName} collecting ${emergency.studentName}. Call them.`;
        await alertStaff(transaction, emergency, 'emergency_objection', body);
    }
    const audience = [rooms.forStaff(actor.schoolId), rooms.forUser(actor.userId)];
    transaction.realtime.invalidate(audience, ['emergencies']);
}
