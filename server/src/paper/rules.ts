import { ApiError } from '../../../contract/errors';
import type { PaperRelease } from '../../../contract/paper';
import { OPEN_STATUSES } from '../../../contract/pickup-status';
import { PAPER_RELEASE_REASON } from '../../../contract/pickups';
import { toInstant } from '../../../contract/school-time';
import { invalidateStudents } from '../access/guardians';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { insertEmergencyFetcher } from '../emergencies/writes';
import { createFieldError, requireFound } from '../http/errors';
import { advanceToAwaiting, movePickups } from '../pickups/move';
import { buildLateEntryPostscript } from '../pickups/move-notification';
import { lockPickups, type NamedPickup } from '../pickups/queries';
import { replanPickups } from '../pickups/sync';
import type { Actor } from '../session/authenticate';
import { announceRestrictedRelease } from './alerts';
import {
    assignRestrictedFetcher,
    insertPaperEmergency,
    insertPaperRelease,
    isFetcherRestricted,
    listTeamMembers,
    restoreEmergency,
    withdrawOpenEmergency,
} from './queries';

/** Makes the collector the pickup's emergency fetcher, with no alert. */
async function insertPaperCollector(
    transaction: Context,
    actor: Actor,
    pickup: NamedPickup,
    release: PaperRelease,
): Promise<{ isRestricted: boolean }> {
    const { schoolId, userId } = actor;
    const fetcherId = await insertEmergencyFetcher(transaction, actor, pickup.studentId, {
        fetcherName: release.collectorName,
        fetcherRelation: release.collectorRelation,
        reason: PAPER_RELEASE_REASON,
        excludedGuardianIds: [],
    });
    const isRestricted = await isFetcherRestricted(transaction, fetcherId);
    if (isRestricted && !release.isRestrictedReleaseConfirmed) {
        const message = `A custody restriction stops ${release.collectorName} from collecting ${pickup.studentName}. If they did, call the guardians now.`;
        throw new ApiError('conflict', message, { collectorName: message });
    }
    const collector = { pickupId: pickup.id, fetcherId, userId };
    await insertPaperEmergency(transaction, collector);
    if (isRestricted) await assignRestrictedFetcher(transaction, collector);
    else await replanPickups(transaction, { schoolId, date: pickup.date }, [pickup.id]);
    return { isRestricted };
}

async function moveToReleased(
    transaction: Context,
    actor: Actor,
    pickup: NamedPickup,
    { collectorName, time }: PaperRelease,
    move: 'emergency_release' | 'restricted_release',
): Promise<void> {
    const releasedAt = toInstant(pickup.date, time, actor.timezone);
    if (releasedAt > transaction.clock.now()) {
        throw createFieldError('time', 'That time has not come yet.');
    }
    const request = {
        schoolId: actor.schoolId,
        date: pickup.date,
        pickupIds: [pickup.id],
        actorId: actor.userId,
        deviceTime: releasedAt.toISOString(),
        reason: PAPER_RELEASE_REASON,
        postscript: buildLateEntryPostscript(pickup.date),
    };
    await advanceToAwaiting(transaction, request);
    await movePickups(transaction, { ...request, move: 'revoke_verification' });
    const released = await movePickups(transaction, {
        ...request,
        move,
        detail: `with ${collectorName}`,
    });
    if (released.length === 0) throw new Error(`Move ${move} was refused for pickup ${pickup.id}`);
}

export async function recordPaperRelease(
    transaction: Context,
    actor: Actor,
    release: PaperRelease,
): Promise<void> {
    const [lockedPickup] = await lockPickups(transaction, actor.schoolId, [release.pickupId]);
    const pickup = requireFound(lockedPickup, 'pickup');
    assertUnrestricted(actor, [pickup.studentId]);
    const teamMembers = await listTeamMembers(transaction, actor.schoolId);
    const teamMember = requireFound(
        teamMembers.find(({ id }) => id === release.staffId),
        'team member',
    );

    if (!OPEN_STATUSES.includes(pickup.status)) {
        const isRetry =
            pickup.emergencyReason === PAPER_RELEASE_REASON &&
            pickup.collectorName === release.collectorName;
        if (isRetry) return;
        throw new ApiError(
            'conflict',
            `${pickup.studentName} already has an outcome for that day.`,
        );
    }

    // A pickup has one emergency at a time, so the paper one displaces any that staff raised.
    const raisedEmergency = await withdrawOpenEmergency(transaction, pickup.id, actor.userId);
    const { isRestricted } = await insertPaperCollector(transaction, actor, pickup, release);
    const move = isRestricted ? 'restricted_release' : 'emergency_release';
    await moveToReleased(transaction, actor, pickup, release, move);
    await insertPaperRelease(transaction, pickup.id, teamMember, isRestricted);
    if (isRestricted) await announceRestrictedRelease(transaction, actor.schoolId, pickup, release);
    // An undone release must leave the raised emergency and its exclusions in force, and no other.
    await withdrawOpenEmergency(transaction, pickup.id, actor.userId);
    if (raisedEmergency) await restoreEmergency(transaction, raisedEmergency.id);
    await invalidateStudents(
        transaction,
        actor.schoolId,
        [pickup.studentId],
        ['pickups', 'emergencies'],
    );
}
