import { formatList } from '../../../contract/text';
import { groupBy } from '../../../contract/collections';
import type { RejectionReason } from '../../../contract/verification';
import { listGuardianAccess } from '../access/guardians';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { notifyOffice, notifyUsers, type NotificationContent } from '../notifications/send';
import { revokePasses } from '../passes/revoke';
import { lockPickups, type NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { buildRefusedAttempts, logAttempts } from './attempts';
import { closeOwnMatchCards } from './close-cards';
import { requireOwnVerification, type Verification } from './queries';

function buildRejectionAlert(holderName: string, pickups: NamedPickup[]): NotificationContent {
    const studentNames = formatList(pickups.map(({ studentName }) => studentName));
    return {
        kind: 'pass_rejected',
        body: `Staff turned away someone who showed ${holderName}’s pass for ${studentNames}. That pass is cancelled, and a new one can be issued.`,
        pickupId: pickups[0]?.id,
        studentId: pickups[0]?.studentId,
    };
}

/** Each guardian gets one alert, which names only their own wards. */
async function alertGuardians(
    transaction: Context,
    holderName: string,
    pickups: NamedPickup[],
): Promise<void> {
    const studentIds = pickups.map(({ studentId }) => studentId);
    const accesses = await listGuardianAccess(transaction, studentIds);
    const collectorAccesses = accesses.filter(({ mayCollect }) => mayCollect);
    for (const [guardianId, wards] of groupBy(collectorAccesses, (access) => access.guardianId)) {
        const wardIds = wards.map(({ studentId }) => studentId);
        const wardPickups = pickups.filter(({ studentId }) => wardIds.includes(studentId));
        await notifyUsers(transaction, [guardianId], buildRejectionAlert(holderName, wardPickups));
    }
}

async function rejectPerson(
    transaction: Context,
    actor: Actor,
    { id, pass, method, pickupIds }: Verification,
): Promise<void> {
    const newRejection = await transaction.database.queryFirst(sql`
        UPDATE verifications SET rejected_at = ${transaction.clock.now()}
        WHERE id = ${id} AND rejected_at IS NULL
        RETURNING id
    `);
    if (!newRejection) return;
    await revokePasses(transaction, actor, [pass.id], 'Rejected: not this person');
    const pickups = await lockPickups(transaction, actor.schoolId, pickupIds);
    const existingIds = pickups.map((pickup) => pickup.id);
    const attempts = buildRefusedAttempts({ reason: 'not_this_person' }, existingIds);
    await logAttempts(transaction, actor, method, attempts);
    await notifyOffice(transaction, actor.schoolId, buildRejectionAlert(pass.holder.name, pickups));
    await alertGuardians(transaction, pass.holder.name, pickups);
}

async function discardScan(
    transaction: Context,
    actor: Actor,
    { pass, pickupIds }: Verification,
): Promise<void> {
    await lockPickups(transaction, actor.schoolId, pickupIds);
    await closeOwnMatchCards(transaction, actor, pass.id, {
        pickupIds,
        reason: 'Scanned by mistake',
    });
}

export async function rejectVerification(
    context: Context,
    actor: Actor,
    verificationId: string,
    reason: RejectionReason,
): Promise<void> {
    const verification = await requireOwnVerification(context, actor, verificationId);
    const reject = reason === 'not_this_person' ? rejectPerson : discardScan;
    await runTransaction(context, (transaction) => reject(transaction, actor, verification));
}
