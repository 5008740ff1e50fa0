import type {
    EntryKind,
    ImportOptions,
    PreviewEntry,
    RosterImport,
    SyncProgress,
} from '../../../contract/roster-import';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { WorkerResult } from './worker-protocol';

export type NewImport = Pick<RosterImport, 'previewId' | 'source' | 'fileName' | 'options'> & {
    upload: Buffer | null;
};

export type LockedImport = RosterImport & { snapshotHash: string | null };

export type PendingImport = Pick<RosterImport, 'options'> & {
    schoolId: string;
    timezone: string;
    upload: Buffer | null;
    document: string | null;
};

const IMPORT_COLUMNS = sql`
    preview_id, source, status, updated_at, file_name, options, progress, failure_message, preview
`;

export function findRosterImport(
    { database }: Context,
    schoolId: string,
): Promise<RosterImport | undefined> {
    return database.queryFirst(
        sql`SELECT ${IMPORT_COLUMNS} FROM roster_imports WHERE school_id = ${schoolId}`,
    );
}

export function lockRosterImport(
    { database }: Context,
    schoolId: string,
    previewId: string,
): Promise<LockedImport | undefined> {
    return database.queryFirst(sql`
        SELECT ${IMPORT_COLUMNS}, snapshot_hash
        FROM roster_imports
        WHERE school_id = ${schoolId} AND preview_id = ${previewId}
        FOR UPDATE
    `);
}

export function findPreviewEntries(
    { database }: Context,
    schoolId: string,
    { previewId, kind }: { previewId: string; kind: EntryKind },
): Promise<{ entries: PreviewEntry[] } | undefined> {
    return database.queryFirst(sql`
        SELECT entries -> ${kind}::text AS entries
        FROM roster_imports
        WHERE school_id = ${schoolId} AND preview_id = ${previewId} AND entries ? ${kind}::text
    `);
}

export async function insertRosterImport(
    { database, clock }: Context,
    schoolId: string,
    { previewId, source, fileName, options, upload }: NewImport,
): Promise<void> {
    await database.query(sql`
        INSERT INTO roster_imports (school_id, preview_id, source, status, updated_at, file_name, options, upload)
        VALUES (${schoolId}, ${previewId}, ${source}, 'reading', ${clock.now()}, ${fileName}, ${options}, ${upload})
    `);
}

/** Discards the preview, and keeps the parsed roster for the next one. */
export async function resetPreview(
    { database, clock }: Context,
    schoolId: string,
    previewId: string,
    options: ImportOptions,
): Promise<void> {
    await database.query(sql`
        UPDATE roster_imports
        SET preview_id = ${previewId}, status = 'reading', updated_at = ${clock.now()}, options = ${options},
            progress = NULL, preview = NULL, entries = NULL, plan = NULL, snapshot_hash = NULL
        WHERE school_id = ${schoolId}
    `);
}

export function findPendingImport(
    { database }: Context,
    previewId: string,
): Promise<PendingImport | undefined> {
    return database.queryFirst(sql`
        SELECT school_id, timezone, options, upload, document
        FROM roster_imports
        JOIN schools ON schools.id = school_id
        WHERE preview_id = ${previewId} AND status = 'reading'
    `);
}

/** Returns false if the import has been discarded or replaced. */
export async function saveProgress(
    { database }: Context,
    previewId: string,
    progress: SyncProgress,
): Promise<boolean> {
    const rows = await database.query(sql`
        UPDATE roster_imports SET progress = ${progress} WHERE preview_id = ${previewId} RETURNING school_id
    `);
    return rows.length > 0;
}

export async function savePreview(
    { database, clock }: Context,
    previewId: string,
    { preview, documentJson, entriesJson, planJson }: WorkerResult,
    snapshotHash: string,
): Promise<void> {
    await database.query(sql`
        UPDATE roster_imports
        SET status = 'ready', updated_at = ${clock.now()}, upload = NULL, document = ${documentJson},
            preview = ${preview}, entries = ${entriesJson}, plan = ${planJson}, snapshot_hash = ${snapshotHash}
        WHERE preview_id = ${previewId} AND status = 'reading'
    `);
}

export async function saveFailure(
    { database, clock }: Context,
    previewId: string,
    message: string,
): Promise<void> {
    await database.query(sql`
        UPDATE roster_imports
        SET status = 'failed', updated_at = ${clock.now()}, failure_message = ${message},
            upload = NULL, document = NULL
        WHERE preview_id = ${previewId} AND status = 'reading'
    `);
}

/** Keeps the counts, and the rejected rows that the admin has yet to correct. */
export async function markApplied({ database, clock }: Context, schoolId: string): Promise<void> {
    await database.query(sql`
        UPDATE roster_imports
        SET status = 'applied', updated_at = ${clock.now()}, document = NULL, plan = NULL,
            preview = jsonb_set(preview, '{columns}', '[]'),
            entries = jsonb_build_object('rejectedRows', entries -> 'rejectedRows')
        WHERE school_id = ${schoolId}
    `);
}

export async function deleteRosterImports({ database }: Context, schoolId: string): Promise<void> {
    await database.query(sql`DELETE FROM roster_imports WHERE school_id = ${schoolId}`);
}

export function deleteImportsBefore(
    { database }: Context,
    cutoff: Date,
): Promise<{ schoolId: string }[]> {
    return database.query(
        sql`DELETE FROM roster_imports WHERE updated_at < ${cutoff} RETURNING school_id`,
    );
}
