import type { EmergencyFields } from '../../../contract/emergencies';
import { ApiError } from '../../../contract/errors';
import type { Context } from '../context';
import { sql } from '../database/database';
import { syncPickups } from '../pickups/sync';
import type { Actor } from '../session/authenticate';
import { toRefusalError } from '../verification/attempts';
import { lockStudentPickup } from '../verification/queries';
import { announceEmergency, type EmergencyChange } from './alerts';
import {
    assertActorNotExcluded,
    assertFetcherAllowed,
    requireExcludedGuardians,
} from './field-rules';
import { listEmergencies, lockEmergency, requireEmergency, type EmergencyRow } from './queries';
import {
    archiveEmergencyVersion,
    insertEmergencyFetcher,
    markEmergencyWithdrawn,
    saveEmergency,
} from './writes';

type EmergencyRequest = EmergencyFields & { emergencyId: string };

export function assertNotEnded(
    actor: Actor,
    { state, studentName, departure }: EmergencyRow,
): void {
    if (state === 'withdrawn')
        throw new ApiError('conflict', 'This emergency pickup was withdrawn.');
    if (departure)
        throw toRefusalError(actor, [{ reason: 'already_released', studentName, departure }]);
    if (state === 'expired')
        throw new ApiError('conflict', 'This emergency pickup was for another day.');
}

function hasSameFields(emergency: EmergencyRow, fields: EmergencyFields): boolean {
    const excludedIds = emergency.guardians
        .filter(({ isExcluded }) => isExcluded)
        .map(({ id }) => id);
    return (
        emergency.reason === fields.reason &&
        emergency.fetcherName === fields.fetcherName &&
        emergency.fetcherRelation === fields.fetcherRelation &&
        excludedIds.length === new Set(fields.excludedGuardianIds).size &&
        excludedIds.every((id) => fields.excludedGuardianIds.includes(id))
    );
}

/** Each version names a new fetcher row, so an ID check made for an earlier one releases nobody. */
async function applyEmergency(
    transaction: Context,
    actor: Actor,
    request: EmergencyRequest & { pickupId: string; studentId: string },
    change: EmergencyChange,
): Promise<EmergencyRow> {
    const { studentId } = request;
    await assertActorNotExcluded(transaction, actor, request.emergencyId);
    await requireExcludedGuardians(transaction, studentId, request.excludedGuardianIds);
    const fetcherId = await insertEmergencyFetcher(transaction, actor, studentId, request);
    await assertFetcherAllowed(transaction, fetcherId, request);
    if (!(await saveEmergency(transaction, actor, { ...request, fetcherId }))) {
        throw new ApiError(
            'conflict',
            'This emergency pickup was already raised. Start a new one.',
        );
    }
    await syncPickups(transaction, actor.schoolId, [studentId]);
    const emergency = await requireEmergency(transaction, actor, request.emergencyId);
    await announceEmergency(transaction, emergency, change);
    return emergency;
}

export async function raiseEmergency(
    transaction: Context,
    actor: Actor,
    request: EmergencyRequest & { studentId: string },
): Promise<EmergencyRow> {
    const pickup = await lockStudentPickup(transaction, actor, request.studentId);
    const [current] = await listEmergencies(
        transaction,
        sql`pickups.id = ${pickup.id} AND emergencies.withdrawn_at IS NULL`,
    );
    if (current?.id === request.emergencyId && hasSameFields(current, request)) return current;
    if (pickup.releasedAt) {
        throw new ApiError('conflict', `${pickup.studentName} has already left school.`);
    }
    if (current) {
        throw new ApiError(
            'conflict',
            `${pickup.studentName} already has an emergency pickup. Change that one.`,
        );
    }
    return applyEmergency(transaction, actor, { ...request, pickupId: pickup.id }, 'raised');
}

export async function changeEmergency(
    transaction: Context,
    actor: Actor,
    request: EmergencyRequest,
): Promise<EmergencyRow> {
    const current = await lockEmergency(transaction, actor, request.emergencyId);
    assertNotEnded(actor, current);
    if (hasSameFields(current, request)) return current;
    await archiveEmergencyVersion(transaction, actor, current.id);
    const { pickupId, studentId } = current;
    return applyEmergency(transaction, actor, { ...request, pickupId, studentId }, 'changed');
}

export async function withdrawEmergency(
    transaction: Context,
    actor: Actor,
    emergencyId: string,
): Promise<void> {
    const emergency = await lockEmergency(transaction, actor, emergencyId);
    if (emergency.state === 'withdrawn') return;
    assertNotEnded(actor, emergency);
    await assertActorNotExcluded(transaction, actor, emergencyId);
    await markEmergencyWithdrawn(transaction, actor, emergencyId);
    await syncPickups(transaction, actor.schoolId, [emergency.studentId]);
    await announceEmergency(transaction, emergency, 'withdrawn');
}
