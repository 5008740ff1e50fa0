import { ApiError } from '../../../contract/errors';
import type { SyncProgress } from '../../../contract/roster-import';
import { addMinutes, getLocalDate } from '../../../contract/school-time';
import type { Job } from '../background/jobs';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { listErasedIdentifierHashes } from '../erasure/identifier-queries';
import { rooms } from '../realtime/commands';
import { FILE_TIMEOUT_MINUTES, runRosterWorker, SYNC_TIMEOUT_MINUTES } from '../run-roster-worker';
import { requireCredentials } from './platform/connection';
import {
    deleteImportsBefore,
    findPendingImport,
    saveFailure,
    savePreview,
    saveProgress,
    type PendingImport,
} from './queries';
import { getSnapshot } from './snapshot-queries';
import type { RosterSource } from './worker-protocol';

const IMPORT_RETENTION_MINUTES = 12 * 60;

type PreviewPayload = { previewId: string };

export function publishImportChange({ realtime }: Context, schoolId: string): void {
    realtime.invalidate([rooms.forAdmins(schoolId)], ['roster_import']);
}

async function getSource(context: Context, pending: PendingImport): Promise<RosterSource> {
    if (pending.document) return { kind: 'document', documentJson: pending.document };
    if (pending.upload) return { kind: 'file', bytes: pending.upload };
    return {
        kind: 'platform',
        credentials: await requireCredentials(context, pending.schoolId),
        allowedOrigins: context.settings.PLATFORM_ALLOWED_ORIGINS,
    };
}

async function computePreview(
    context: Context,
    previewId: string,
    pending: PendingImport,
): Promise<void> {
    const { schoolId, timezone, options } = pending;
    const cancellation = new AbortController();

    async function reportProgress(progress: SyncProgress): Promise<void> {
        if (!(await saveProgress(context, previewId, progress))) cancellation.abort();
        publishImportChange(context, schoolId);
    }

    const { snapshotJson, snapshotHash } = await getSnapshot(context, schoolId);
    const erasedHashes = await listErasedIdentifierHashes(context, schoolId);
    const task = {
        source: await getSource(context, pending),
        options,
        asOfDate: getLocalDate(context.clock.now(), timezone),
        school: { snapshotJson, erasedHashes, secretKey: context.settings.SECRET_KEY },
    };
    const result = await runRosterWorker(task, {
        signal: cancellation.signal,
        onProgress: (progress) =>
            reportProgress(progress).catch((error: unknown) =>
                context.logger.warn({ error, previewId }, 'Saving sync progress failed'),
            ),
    });
    await savePreview(context, previewId, result, snapshotHash);
}

async function runPreviewJob(context: Context, { previewId }: PreviewPayload): Promise<void> {
    const pending = await findPendingImport(context, previewId);
    if (!pending) return;
    try {
        await computePreview(context, previewId, pending);
    } catch (error) {
        if (error instanceof Error && error.name === 'AbortError') return;
        if (!(error instanceof ApiError))
            context.logger.error({ error, previewId }, 'Roster preview failed');
        const message =
            error instanceof ApiError
                ? error.message
                : 'Something went wrong on the server. Try again.';
        await saveFailure(context, previewId, message);
    }
    publishImportChange(context, pending.schoolId);
}

export const filePreviewJob: Job<PreviewPayload> = {
    name: 'roster-preview',
    concurrency: 1,
    expireInSeconds: (FILE_TIMEOUT_MINUTES + 1) * 60,
    retryLimit: 3,
    retryDelaySeconds: 5,
    run: runPreviewJob,
};

/** A queue of its own, so that a slow platform delays no other school's upload. */
export const platformSyncJob: Job<PreviewPayload> = {
    ...filePreviewJob,
    name: 'platform-sync',
    concurrency: 2,
    expireInSeconds: (SYNC_TIMEOUT_MINUTES + 1) * 60,
};

export const importRetentionSweep: Sweep = {
    name: 'roster-import-retention',
    intervalMs: 600_000,
    run: async (context) => {
        const cutoff = addMinutes(context.clock.now(), -IMPORT_RETENTION_MINUTES);
        for (const { schoolId } of await deleteImportsBefore(context, cutoff)) {
            publishImportChange(context, schoolId);
        }
    },
};
