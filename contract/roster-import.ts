import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, fileSchema, idSchema, timestampSchema } from './fields';
import { columnFieldSchema } from './roster-columns';

export const MAX_ROSTER_MEGABYTES = 20;
export const MAX_ROSTER_BYTES = MAX_ROSTER_MEGABYTES * 1024 * 1024;
export const MAX_COLUMN_COUNT = 300;
export const MAX_PLATFORM_ID_LENGTH = 255;
export const ROSTER_TEMPLATE_FILE_NAME = 'bellward-roster.csv';

/** The OneRoster collections, in the order in which a sync reads them. */
export const PLATFORM_COLLECTIONS = ['orgs', 'users', 'classes', 'enrollments'] as const;
export type PlatformCollection = (typeof PLATFORM_COLLECTIONS)[number];

/** The lists of a preview whose entries change the school's data. */
export const CHANGE_KINDS = [
    'addedStudents',
    'changedStudents',
    'withdrawnStudents',
    'addedPeople',
    'changedPeople',
    'addedLinks',
    'removedLinks',
    'classTeachers',
] as const;

export const entryKindSchema = z.enum([...CHANGE_KINDS, 'rejectedRows', 'warnings']);
export type EntryKind = z.infer<typeof entryKindSchema>;

const previewEntrySchema = z.object({ title: z.string(), detail: z.string() });
export type PreviewEntry = z.infer<typeof previewEntrySchema>;

const importOptionsSchema = z.object({
    /** Which of the roster's schools to import. Null takes the only one, or the one last used. */
    orgKey: createTextSchema(MAX_PLATFORM_ID_LENGTH).nullable(),
    /** The admin's word that the roster lists every student, for a format that does not say. */
    isWholeSchool: z.boolean(),
    /** One item for each column of a spreadsheet. Null matches the columns by their headers. */
    columnFields: z.array(columnFieldSchema.nullable()).max(MAX_COLUMN_COUNT).nullable(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
    orgKey: null,
    isWholeSchool: false,
    columnFields: null,
};

const orgSummarySchema = z.object({
    orgKey: z.string(),
    name: z.string().nullable(),
    studentCount: z.number(),
    teacherCount: z.number(),
    guardianCount: z.number(),
    linkCount: z.number(),
});
export type OrgSummary = z.infer<typeof orgSummarySchema>;

const columnSchema = z.object({
    header: z.string(),
    sample: z.string(),
    field: columnFieldSchema.nullable(),
});
export type RosterColumn = z.infer<typeof columnSchema>;

const previewSchema = z.object({
    orgs: z.array(orgSummarySchema),
    /** The school that `counts` describe. Null until one is chosen, or if no student was read. */
    orgKey: z.string().nullable(),
    /** Empty unless the roster is a spreadsheet. */
    columns: z.array(columnSchema),
    /** Whether the source itself says that it lists every student. */
    coverage: z.enum(['complete', 'delta', 'unknown']),
    /** Set when the file is in a legacy code page, which was taken to be Windows-1252. */
    encodingWarning: z.string().nullable(),
    counts: z.record(entryKindSchema, z.number()),
    isMassWithdrawal: z.boolean(),
});
export type RosterPreview = z.infer<typeof previewSchema>;

export function hasChanges({ counts }: RosterPreview): boolean {
    return CHANGE_KINDS.some((kind) => counts[kind] > 0);
}

const progressSchema = z.object({
    collection: z.enum(PLATFORM_COLLECTIONS),
    recordCount: z.number(),
    /** Null when the platform sends no `X-Total-Count`. */
    totalCount: z.number().nullable(),
});
export type SyncProgress = z.infer<typeof progressSchema>;

const rosterImportSchema = z.object({
    previewId: idSchema,
    source: z.enum(['file', 'platform']),
    status: z.enum(['reading', 'failed', 'ready', 'applied']),
    updatedAt: timestampSchema,
    fileName: z.string().nullable(),
    options: importOptionsSchema,
    progress: progressSchema.nullable(),
    failureMessage: z.string().nullable(),
    preview: previewSchema.nullable(),
});
export type RosterImport = z.infer<typeof rosterImportSchema>;

const previewIdSchema = z.object({ previewId: idSchema });

export const rosterImportEndpoints = {
    /** The school's latest import. A school has one at a time. */
    getRosterImport: defineEndpoint({
        method: 'GET',
        path: '/roster-import',
        access: ['admin'],
        input: emptySchema,
        output: z.object({ rosterImport: rosterImportSchema.nullable() }),
    }),
    downloadRosterTemplate: defineEndpoint({
        method: 'GET',
        path: '/roster-import/template',
        access: ['admin'],
        input: emptySchema,
        output: fileSchema,
    }),
    /** Replaces the school's import with this file, and queues its preview. */
    uploadRoster: defineEndpoint({
        method: 'POST',
        path: '/roster-import/file',
        access: ['admin'],
        input: z.object({ fileName: createTextSchema(255) }),
        output: z.void(),
        maxUploadBytes: MAX_ROSTER_BYTES,
    }),
    /** Replaces the school's import with a read of its platform, and queues that read. */
    startPlatformSync: defineEndpoint({
        method: 'POST',
        path: '/roster-import/sync',
        access: ['admin'],
        input: emptySchema,
        output: z.void(),
    }),
    /** Queues a new preview of the same roster. */
    updateImportOptions: defineEndpoint({
        method: 'PUT',
        path: '/roster-import/previews/:previewId/options',
        access: ['admin'],
        input: previewIdSchema.extend(importOptionsSchema.shape),
        output: z.void(),
    }),
    listPreviewEntries: defineEndpoint({
        method: 'GET',
        path: '/roster-import/previews/:previewId/entries',
        access: ['admin'],
        input: previewIdSchema.extend({ kind: entryKindSchema }),
        output: z.array(previewEntrySchema),
    }),
    /** Saves exactly this preview. If the school's data has changed, queues a new one and answers 409. */
    applyRosterImport: defineEndpoint({
        method: 'POST',
        path: '/roster-import/previews/:previewId/apply',
        access: ['admin'],
        input: previewIdSchema.extend({ isMassWithdrawalConfirmed: z.boolean().default(false) }),
        output: z.void(),
    }),
    /** Deletes the upload and its preview, and stops a sync in progress. */
    discardRosterImport: defineEndpoint({
        method: 'DELETE',
        path: '/roster-import',
        access: ['admin'],
        input: emptySchema,
        output: z.void(),
    }),
};
