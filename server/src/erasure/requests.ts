import { DELETION_PERIOD_DAYS } from '../../../contract/deletion';
import { ApiError } from '../../../contract/errors';
import type { Context } from '../context';
import { notifyOffice } from '../notifications/send';
import { lockSchool } from '../people/queries';
import { rooms } from '../realtime/commands';
import { eraseAccountIfUnused } from './erase';
import {
    clearDeletionRequest,
    findSchoolLeftWithoutAdmin,
    markDeletionRequested,
} from './request-queries';

function invalidateRequest(
    { realtime }: Context,
    authId: string,
    schools: { schoolId: string }[],
): void {
    realtime.invalidate([rooms.forAccount(authId)], ['account']);
    realtime.invalidate(
        schools.map(({ schoolId }) => rooms.forAdmins(schoolId)),
        ['people'],
    );
}

export async function requestDeletion(transaction: Context, authId: string): Promise<void> {
    const schools = await markDeletionRequested(transaction, authId);
    // Two admins who ask at the same moment must not each count on the other to stay.
    for (const { schoolId } of schools) await lockSchool(transaction, schoolId);
    const orphanedSchool = await findSchoolLeftWithoutAdmin(transaction, authId);
    if (orphanedSchool) {
        throw new ApiError(
            'conflict',
            `You are the last admin of ${orphanedSchool.name}. Another admin must join first.`,
        );
    }
    for (const { schoolId } of schools) {
        await notifyOffice(transaction, schoolId, {
            kind: 'deletion_request',
            body: `Someone has asked for their data to be deleted. It is due in ${DELETION_PERIOD_DAYS} days.`,
        });
    }
    invalidateRequest(transaction, authId, schools);
    // An account that belongs to no school has no office to wait for.
    await eraseAccountIfUnused(transaction, authId);
}

export async function withdrawDeletion(context: Context, authId: string): Promise<void> {
    invalidateRequest(context, authId, await clearDeletionRequest(context, authId));
}
