import type { ErrorBody } from '../../../contract/errors';
import type { ImportOptions, RosterPreview, SyncProgress } from '../../../contract/roster-import';
import type { PlatformCredentials } from './platform/client';

// Large values travel as JSON text, which the server passes between PostgreSQL and the worker
// without parsing it.

export type RosterSource =
    | { kind: 'file'; bytes: Buffer }
    | { kind: 'platform'; credentials: PlatformCredentials; allowedOrigins: string[] }
    | { kind: 'document'; documentJson: string };

export type WorkerTask = {
    source: RosterSource;
    options: ImportOptions;
    asOfDate: string;
    /** Absent for the operator's command, which previews against an empty school. */
    school?: { snapshotJson: string; erasedHashes: string[]; secretKey: string };
};

export type WorkerResult = {
    preview: RosterPreview;
    documentJson: string;
    entriesJson: string;
    planJson: string | null;
};

export type WorkerMessage =
    | { progress: SyncProgress }
    | { result: WorkerResult }
    | { refusal: ErrorBody }
    | { error: unknown };
