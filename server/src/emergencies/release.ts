import { ApiError } from '../../../contract/errors';
import { invalidateStudents } from '../access/guardians';
import type { Context } from '../context';
import { movePickups } from '../pickups/move';
import type { Actor } from '../session/authenticate';
import { toRefusalError } from '../verification/attempts';
import {
    buildMoveScope,
    findReleaseGate,
    recordHandOver,
    signOutEarly,
} from '../verification/hand-over';
import { assertActorUnrestricted } from './field-rules';
import { lockEmergency, type EmergencyRow } from './queries';
import { assertNotEnded } from './rules';

type ReleaseRequest = { emergencyId: string; fetcherId: string; teamId?: string };

function assertReleasable(actor: Actor, emergency: EmergencyRow, checkedFetcherId: string): void {
    assertNotEnded(actor, emergency);
    const { fetcherName, studentName } = emergency;
    if (emergency.fetcherId !== checkedFetcherId) {
        throw new ApiError(
            'conflict',
            'This emergency pickup has just changed. Read it and check ID again.',
        );
    }
    if (emergency.state === 'blocked') {
        throw toRefusalError(actor, [
            { reason: 'not_allowed', holderName: fetcherName, studentName },
        ]);
    }
}

export async function releaseEmergency(
    transaction: Context,
    actor: Actor,
    { emergencyId, fetcherId, teamId }: ReleaseRequest,
): Promise<void> {
    const emergency = await lockEmergency(transaction, actor.schoolId, emergencyId);
    const gate = await findReleaseGate(transaction, actor.userId, teamId);
    if (gate === undefined) throw toRefusalError(actor, [{ reason: 'not_on_team' }]);
    const isRetry =
        emergency.releaseSourceId === emergencyId &&
        emergency.releasedBy === actor.userId &&
        emergency.fetcherId === fetcherId;
    if (isRetry) return;
    assertReleasable(actor, emergency, fetcherId);
    await assertActorUnrestricted(transaction, actor, emergency.studentId);

    const { pickupId, fetcherName, fetcherRelation, raisedBy } = emergency;
    const pickups = [{ id: pickupId, holderRelation: fetcherRelation, authorisedBy: raisedBy }];
    const reason = 'Emergency pickup';
    await signOutEarly(transaction, actor, pickups, reason);
    // A guardian's pass may have been scanned at another gate meanwhile.
    await movePickups(transaction, {
        ...buildMoveScope(actor, pickups),
        move: 'revoke_verification',
        reason,
    });
    await recordHandOver(transaction, actor, {
        method: 'emergency',
        sourceId: emergencyId,
        collector: { id: fetcherId, name: fetcherName, isGuardian: false },
        gate,
        pickups,
    });
    await invalidateStudents(transaction, actor.schoolId, [emergency.studentId], ['emergencies']);
}
