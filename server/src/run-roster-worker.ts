import { fork } from 'node:child_process';
import path from 'node:path';
import { ApiError } from '../../contract/errors';
import type { SyncProgress } from '../../contract/roster-import';
import type { WorkerMessage, WorkerResult, WorkerTask } from './roster-import/worker-protocol';

const MAX_HEAP_MEGABYTES = 256;

export const FILE_TIMEOUT_MINUTES = 2;
export const SYNC_TIMEOUT_MINUTES = 20;

// This module stays beside the worker's entry point, so that the path holds in src/ and in dist/.
const EXTENSION = path.extname(__filename);
const WORKER_FILE = path.join(__dirname, `roster-worker${EXTENSION}`);
const LOADER_ARGS = EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [];

type WorkerOptions = { onProgress?: (progress: SyncProgress) => void; signal?: AbortSignal };

function createExitError(exitSignal: NodeJS.Signals | null, timeoutMinutes: number): Error {
    if (exitSignal === 'SIGKILL') {
        return new ApiError(
            'too_large',
            `Reading the roster took too long. The limit is ${timeoutMinutes} minutes.`,
        );
    }
    // V8 aborts the process when its heap is full.
    if (exitSignal === 'SIGABRT' || exitSignal === 'SIGTRAP') {
        return new ApiError(
            'too_large',
            `The roster is too large to read. The limit is ${MAX_HEAP_MEGABYTES} MB of memory. Export one school at a time.`,
        );
    }
    return new Error(`Roster worker exited without a result (signal ${exitSignal})`);
}

/**
 * Parses and plans a roster in a child process, so that no file can block the server's event loop
 * or exhaust its memory. Rejects with an `ApiError` if the roster is refused.
 */
export function runRosterWorker(
    task: WorkerTask,
    { onProgress, signal }: WorkerOptions = {},
): Promise<WorkerResult> {
    const timeoutMinutes =
        task.source.kind === 'platform' ? SYNC_TIMEOUT_MINUTES : FILE_TIMEOUT_MINUTES;
    const child = fork(WORKER_FILE, {
        execArgv: [...LOADER_ARGS, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        timeout: timeoutMinutes * 60_000,
        killSignal: 'SIGKILL',
        signal,
    });
    return new Promise<WorkerResult>((resolve, reject) => {
        child.on('message', (message: WorkerMessage) => {
            if ('progress' in message) onProgress?.(message.progress);
            if ('result' in message) resolve(message.result);
            if ('refusal' in message)
                reject(new ApiError(message.refusal.code, message.refusal.message));
            if ('error' in message) reject(message.error);
        });
        child.on('error', reject);
        child.on('exit', (_exitCode, exitSignal) =>
            reject(createExitError(exitSignal, timeoutMinutes)),
        );
        child.send(task);
    }).finally(() => child.kill('SIGKILL'));
}
