import { ApiError } from '../../../contract/errors';
import type { Context } from '../context';
import { ACCESS_TOPICS, revokeLapsedGrants } from '../custody/access-change';
import { runTransaction } from '../database/transaction';
import { lockSchool } from '../people/queries';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import {
    deleteLinks,
    disableCachedPlans,
    insertClasses,
    insertLinks,
    lockPlannedUsers,
    refreshStatistics,
    savePlatformSchoolId,
    updateClassTeachers,
    upsertStudents,
    upsertUsers,
    withdrawStudents,
} from './apply-queries';
import { publishImportChange } from './jobs';
import { markApplied } from './queries';
import { queueNewPreview, requireLockedImport } from './rules';
import { getSnapshotHash } from './snapshot-queries';

type ApplyRequest = { previewId: string; isMassWithdrawalConfirmed: boolean };

async function writePlan(transaction: Context, schoolId: string): Promise<void> {
    await savePlatformSchoolId(transaction, schoolId);
    await insertClasses(transaction, schoolId);
    await upsertUsers(transaction, schoolId);
    await updateClassTeachers(transaction, schoolId);
    const savedIds = await upsertStudents(transaction, schoolId);
    const withdrawnIds = await withdrawStudents(transaction, schoolId);
    const linkedIds = await insertLinks(transaction, schoolId);
    const unlinkedIds = (await deleteLinks(transaction, schoolId)).map(
        ({ studentId }) => studentId,
    );
    await markApplied(transaction, schoolId);
    await refreshStatistics(transaction);

    // Last, because these take the pickup locks on which the gate waits.
    await syncPickups(transaction, schoolId, [
        ...new Set([...savedIds, ...withdrawnIds, ...linkedIds]),
    ]);
    await revokeLapsedGrants(transaction, schoolId, [...new Set(unlinkedIds)]);
    transaction.realtime.invalidate(
        [rooms.forSchool(schoolId)],
        [...ACCESS_TOPICS, 'invites', 'school'],
    );
    publishImportChange(transaction, schoolId);
}

/** Applies a preview in one transaction. A repeated call for the same preview succeeds. */
export async function applyRosterImport(
    context: Context,
    schoolId: string,
    request: ApplyRequest,
): Promise<void> {
    const outcome = await runTransaction(context, async (transaction) => {
        await disableCachedPlans(transaction);
        await lockSchool(transaction, schoolId);
        const { status, preview, options, snapshotHash } = await requireLockedImport(
            transaction,
            schoolId,
            request.previewId,
        );
        if (status === 'applied') return 'applied';
        if (status !== 'ready' || !preview || preview.orgKey === null) {
            throw new ApiError('conflict', 'This import has no preview to apply yet.');
        }
        if (preview.isMassWithdrawal && !request.isMassWithdrawalConfirmed) {
            throw new ApiError(
                'conflict',
                'This import removes many students or guardians. Confirm that first.',
            );
        }
        await lockPlannedUsers(transaction, schoolId);
        if ((await getSnapshotHash(transaction, schoolId)) !== snapshotHash) {
            await queueNewPreview(transaction, schoolId, options);
            return 'stale';
        }
        await writePlan(transaction, schoolId);
        return 'applied';
    });
    // Thrown after the commit, which queues the new preview.
    if (outcome === 'stale') {
        throw new ApiError(
            'conflict',
            'The school’s records changed after this preview, so nothing was saved. Check the new preview.',
        );
    }
}
