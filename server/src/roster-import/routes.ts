import { ApiError } from '../../../contract/errors';
import { rosterImportEndpoints } from '../../../contract/roster-import';
import { assertUnrestrictedInSchool } from '../access/restricted-employees';
import { defineRoute } from '../http/route';
import { applyRosterImport } from './apply';
import { publishImportChange } from './jobs';
import { requireCredentials } from './platform/connection';
import { deleteRosterImports, findPreviewEntries, findRosterImport } from './queries';
import { changeImportOptions, createMissingPreviewError, startImport } from './rules';
import { buildRosterTemplate } from './template';

export const rosterImportRoutes = [
    defineRoute(rosterImportEndpoints.getRosterImport, async ({ context, actor }) => {
        assertUnrestrictedInSchool(actor);
        return { rosterImport: (await findRosterImport(context, actor.schoolId)) ?? null };
    }),

    defineRoute(rosterImportEndpoints.downloadRosterTemplate, async () => buildRosterTemplate()),

    defineRoute(rosterImportEndpoints.uploadRoster, async ({ context, actor, input, upload }) => {
        if (upload.length === 0) throw new ApiError('invalid_input', 'The file is empty.');
        await startImport(context, actor.schoolId, {
            source: 'file',
            fileName: input.fileName,
            upload,
        });
    }),

    defineRoute(rosterImportEndpoints.startPlatformSync, async ({ context, actor }) => {
        await requireCredentials(context, actor.schoolId);
        await startImport(context, actor.schoolId, {
            source: 'platform',
            fileName: null,
            upload: null,
        });
    }),

    defineRoute(rosterImportEndpoints.updateImportOptions, ({ context, actor, input }) =>
        changeImportOptions(context, actor.schoolId, input),
    ),

    defineRoute(rosterImportEndpoints.listPreviewEntries, async ({ context, actor, input }) => {
        assertUnrestrictedInSchool(actor);
        const row = await findPreviewEntries(context, actor.schoolId, input);
        if (!row) throw createMissingPreviewError();
        return row.entries;
    }),

    defineRoute(rosterImportEndpoints.applyRosterImport, ({ context, actor, input }) => {
        assertUnrestrictedInSchool(actor);
        return applyRosterImport(context, actor.schoolId, input);
    }),

    defineRoute(rosterImportEndpoints.discardRosterImport, async ({ context, actor }) => {
        await deleteRosterImports(context, actor.schoolId);
        publishImportChange(context, actor.schoolId);
    }),
];
