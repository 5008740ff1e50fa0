import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../contract/errors';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../../../contract/roster-import';
import { enqueueJob } from '../background/jobs';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { lockSchool } from '../people/queries';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import { filePreviewJob, platformSyncJob, publishImportChange } from './jobs';
import {
    deleteRosterImports,
    insertRosterImport,
    lockRosterImport,
    resetPreview,
    type LockedImport,
    type NewImport,
} from './queries';

const PREVIEW_RATE_LIMIT: RateLimit = {
    name: 'roster-preview',
    maxCount: 200,
    windowSeconds: 3600,
    message: 'A school can preview 200 rosters an hour. Try again later.',
};

export function createMissingPreviewError(): ApiError {
    return new ApiError(
        'not_found',
        'This preview has expired or has been replaced by a newer one.',
    );
}

export async function requireLockedImport(
    transaction: Context,
    schoolId: string,
    previewId: string,
): Promise<LockedImport> {
    const rosterImport = await lockRosterImport(transaction, schoolId, previewId);
    if (!rosterImport) throw createMissingPreviewError();
    return rosterImport;
}

export async function startImport(
    context: Context,
    schoolId: string,
    source: Pick<NewImport, 'source' | 'fileName' | 'upload'>,
): Promise<void> {
    await consumeRateLimit(context, PREVIEW_RATE_LIMIT, schoolId);
    await runTransaction(context, async (transaction) => {
        const previewId = randomUUID();
        await lockSchool(transaction, schoolId);
        await deleteRosterImports(transaction, schoolId);
        await insertRosterImport(transaction, schoolId, {
            ...source,
            previewId,
            options: DEFAULT_IMPORT_OPTIONS,
        });
        await enqueueJob(transaction, source.upload ? filePreviewJob : platformSyncJob, {
            previewId,
        });
        publishImportChange(transaction, schoolId);
    });
}

/** Plans the stored roster again, against the school's present data. */
export async function queueNewPreview(
    transaction: Context,
    schoolId: string,
    options: ImportOptions,
): Promise<void> {
    const previewId = randomUUID();
    await resetPreview(transaction, schoolId, previewId, options);
    await enqueueJob(transaction, filePreviewJob, { previewId });
    publishImportChange(transaction, schoolId);
}

export async function changeImportOptions(
    context: Context,
    schoolId: string,
    { previewId, ...options }: ImportOptions & { previewId: string },
): Promise<void> {
    await consumeRateLimit(context, PREVIEW_RATE_LIMIT, schoolId);
    await runTransaction(context, async (transaction) => {
        const { status } = await requireLockedImport(transaction, schoolId, previewId);
        if (status !== 'ready')
            throw new ApiError('conflict', 'This import has no preview to change.');
        await queueNewPreview(transaction, schoolId, options);
    });
}
