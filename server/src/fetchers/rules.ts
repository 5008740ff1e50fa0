import { ApiError } from '../../../contract/errors';
import { MAX_FETCHER_COUNT } from '../../../contract/fetchers';
import type { PhotoChange } from '../../../contract/photos';
import { invalidateStudents } from '../access/guardians';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { requireFound } from '../http/errors';
import { attachPhoto } from '../photos/attach';
import { publishPlans } from '../plans/apply-change';
import { removeFetcherPlans } from '../plans/arrangement-queries';
import {
    listPlannableWards,
    lockWards,
    type Authority,
    type FamilyScope,
} from '../plans/authority';
import { recordAndNotify } from '../plans/change-log';
import { deferFallbackWalks, listPlansPastCutoff } from '../plans/cutoff';
import {
    deactivateFetcher,
    deleteApprovals,
    insertApprovals,
    listAccessibleStudentIds,
    listApprovedFetchers,
    listApprovedStudentIds,
    lockOwnFetcher,
    revokeUnplannedPasses,
    updatePlanModes,
    upsertFetcher,
    type FetcherInput,
    type FetcherRow,
} from './queries';

type FetcherForm = FetcherInput & { photoId?: PhotoChange };

/** Says nothing of the restriction or its note, which other guardians never see. */
const RESTRICTED_NAME_MESSAGE =
    'This person cannot be added here. Please contact the school office.';

function listPlannableIds(authority: Authority): string[] {
    return listPlannableWards(authority).map(({ id }) => id);
}

/** Takes effect at once, whatever the change cut-off: nobody may collect on a withdrawn approval. */
async function revokeApprovals(
    transaction: Context,
    authority: Authority,
    fetcherId: string,
    keptStudentIds: string[],
): Promise<void> {
    const { schoolId, today } = authority.actor;
    const approvedIds = await listApprovedStudentIds(transaction, fetcherId);
    const studentIds = approvedIds.filter((id) => !keptStudentIds.includes(id));
    if (studentIds.length === 0) return;
    assertUnrestricted(authority.actor, studentIds);
    await lockWards(transaction, schoolId, studentIds);
    // Approvals that had already lapsed with the guardian's rights are deleted without a notification.
    const scope = {
        ...authority,
        studentIds: listPlannableIds(authority).filter((id) => studentIds.includes(id)),
    };
    const previousPlans = await listPlansPastCutoff(transaction, scope);

    await deleteApprovals(transaction, fetcherId, studentIds);
    await removeFetcherPlans(transaction, studentIds, today, fetcherId);
    await revokeUnplannedPasses(transaction, fetcherId, today);
    await recordAndNotify(transaction, scope, scope.studentIds, {
        kind: 'fetcher_removed',
        fetcherId,
    });
    await deferFallbackWalks(transaction, scope, previousPlans, fetcherId);
    await publishPlans(transaction, schoolId, studentIds);
}

/** Stores a fetcher of any kind with exactly these approvals. Returns the newly approved students. */
export async function storeFetcher(
    transaction: Context,
    authority: Authority,
    fetcher: FetcherInput,
): Promise<string[]> {
    const { fetcherId, studentIds } = fetcher;
    requireFound(await upsertFetcher(transaction, authority, fetcher), 'fetcher');
    const approvedIds = await insertApprovals(transaction, fetcher);
    const accessibleIds = await listAccessibleStudentIds(transaction, fetcherId);
    if (!studentIds.every((id) => accessibleIds.includes(id))) {
        throw new ApiError('conflict', RESTRICTED_NAME_MESSAGE, { name: RESTRICTED_NAME_MESSAGE });
    }
    await revokeApprovals(transaction, authority, fetcherId, studentIds);
    return approvedIds;
}

async function assertBelowFetcherLimit(context: Context, authority: Authority): Promise<void> {
    const fetchers = await listApprovedFetchers(context, listPlannableIds(authority));
    const ownFetchers = fetchers.filter(({ guardianId }) => guardianId === authority.guardianId);
    if (ownFetchers.length >= MAX_FETCHER_COUNT) {
        throw new ApiError(
            'conflict',
            `A guardian can approve up to ${MAX_FETCHER_COUNT} fetchers. Remove one first.`,
        );
    }
}

function hasNewDetails(
    previous: FetcherRow,
    { name, relation, kind, photoId }: FetcherForm,
): boolean {
    const hasNewPhoto = photoId !== undefined && photoId !== previous.photoId;
    return (
        hasNewPhoto ||
        name !== previous.name ||
        relation !== previous.relation ||
        kind !== previous.kind
    );
}

export async function saveFetcher(
    transaction: Context,
    scope: FamilyScope,
    form: FetcherForm,
): Promise<void> {
    const { actor, studentIds } = scope;
    const { fetcherId } = form;
    const previous = await lockOwnFetcher(transaction, scope.guardianId, fetcherId);
    if (!previous) await assertBelowFetcherLimit(transaction, scope);
    const approvedIds = await storeFetcher(transaction, scope, form);
    await attachPhoto(transaction, actor, { table: 'fetchers', id: fetcherId }, form.photoId);
    await recordAndNotify(transaction, scope, approvedIds, { kind: 'fetcher_approved', fetcherId });

    if (previous && hasNewDetails(previous, form)) {
        const keptIds = studentIds.filter((id) => !approvedIds.includes(id));
        await updatePlanModes(transaction, form, actor.today);
        await recordAndNotify(transaction, scope, keptIds, { kind: 'fetcher_edited', fetcherId });
        await invalidateStudents(transaction, actor.schoolId, keptIds, ['pickups']);
    }
    await publishPlans(transaction, actor.schoolId, studentIds);
}

/** The row stays, inactive, because past pickups and the change log name it. */
export async function removeFetcher(
    transaction: Context,
    authority: Authority,
    fetcherId: string,
): Promise<void> {
    requireFound(await lockOwnFetcher(transaction, authority.guardianId, fetcherId), 'fetcher');
    await revokeApprovals(transaction, authority, fetcherId, []);
    await deactivateFetcher(transaction, fetcherId);
    await attachPhoto(transaction, authority.actor, { table: 'fetchers', id: fetcherId }, null);
}
