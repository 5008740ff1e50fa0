import { ApiError } from '../../../contract/errors';
import { invalidateStudents } from '../access/guardians';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { movePickups } from '../pickups/move';
import type { Actor } from '../session/authenticate';
import { assertNoRefusals, type Attempt } from '../verification/attempts';
import {
    buildMoveScope,
    findReleaseGate,
    recordHandOver,
    signOutEarly,
} from '../verification/hand-over';
import { assertActorNotExcluded } from './field-rules';
import { lockEmergency, type EmergencyRow } from './queries';
import { assertNotEnded } from './rules';

type ReleaseRequest = { emergencyId: string; fetcherId: string; teamId?: string };

function assertReleasable(actor: Actor, emergency: EmergencyRow, checkedFetcherId: string): void {
    assertNotEnded(actor, emergency);
    if (emergency.fetcherId !== checkedFetcherId) {
        throw new ApiError(
            'conflict',
            'This emergency pickup has just changed. Read it and check ID again.',
        );
    }
}

/** Returns the refused attempts. Unless there are none, nothing has changed. */
async function releaseUnderLock(
    transaction: Context,
    actor: Actor,
    { emergencyId, fetcherId, teamId }: ReleaseRequest,
): Promise<Attempt[]> {
    const emergency = await lockEmergency(transaction, actor, emergencyId);
    const { pickupId, studentName, fetcherName, fetcherRelation, raisedBy } = emergency;
    const gate = await findReleaseGate(transaction, actor.userId, teamId);
    if (gate === undefined) return [{ pickupId, refusal: { reason: 'not_on_team' } }];
    const isRetry =
        emergency.releaseSourceId === emergencyId &&
        emergency.releasedBy === actor.userId &&
        emergency.fetcherId === fetcherId;
    if (isRetry) return [];
    assertReleasable(actor, emergency, fetcherId);
    if (emergency.state === 'blocked') {
        return [
            { pickupId, refusal: { reason: 'not_allowed', holderName: fetcherName, studentName } },
        ];
    }
    await assertActorNotExcluded(transaction, actor, emergencyId);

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
    return [];
}

export async function releaseEmergency(
    context: Context,
    actor: Actor,
    request: ReleaseRequest,
): Promise<void> {
    const refusedAttempts = await runTransaction(context, (transaction) =>
        releaseUnderLock(transaction, actor, request),
    );
    await assertNoRefusals(context, actor, 'emergency', refusedAttempts);
}
