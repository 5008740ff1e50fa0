import { ApiError } from '../../contract/errors';
import { createErasedPersonMatcher } from './erasure/identifiers';
import { readRosterFile, type RosterDocument } from './roster-import/files/read-roster-file';
import type { Snapshot } from './roster-import/plan/types';
import { OneRosterClient } from './roster-import/platform/client';
import { readPlatform } from './roster-import/platform/read-platform';
import { buildPreview, EMPTY_SNAPSHOT } from './roster-import/preview';
import type {
    RosterSource,
    WorkerMessage,
    WorkerResult,
    WorkerTask,
} from './roster-import/worker-protocol';

// The entry point of the child process that `runRosterWorker` starts for one task.

const RETRY_DELAYS_MS = [1000, 4000, 15_000];

function sendMessage(message: WorkerMessage): void {
    process.send?.(message);
}

async function readSource(source: RosterSource): Promise<RosterDocument> {
    if (source.kind === 'document') return JSON.parse(source.documentJson) as RosterDocument;
    if (source.kind === 'file') return readRosterFile(source.bytes);
    const { credentials, allowedOrigins } = source;
    const client = new OneRosterClient(credentials, {
        allowedOrigins,
        retryDelaysMs: RETRY_DELAYS_MS,
    });
    return readPlatform(client, (progress) => sendMessage({ progress }));
}

async function runTask({ source, options, asOfDate, school }: WorkerTask): Promise<WorkerResult> {
    const document = await readSource(source);
    const { preview, entries, plan } = buildPreview(document, {
        options,
        asOfDate,
        snapshot: school ? (JSON.parse(school.snapshotJson) as Snapshot) : EMPTY_SNAPSHOT,
        isErased: school
            ? createErasedPersonMatcher({ SECRET_KEY: school.secretKey }, school.erasedHashes)
            : () => false,
    });
    return {
        preview,
        documentJson: JSON.stringify(document),
        entriesJson: JSON.stringify(entries),
        planJson: plan && JSON.stringify(plan),
    };
}

process.on('disconnect', () => process.exit());
process.on('message', async (task: WorkerTask) => {
    try {
        sendMessage({ result: await runTask(task) });
    } catch (error) {
        sendMessage(
            error instanceof ApiError
                ? { refusal: { code: error.code, message: error.message } }
                : { error },
        );
    }
});
