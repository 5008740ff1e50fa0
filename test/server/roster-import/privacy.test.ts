import { describe, expect } from 'vitest';
import { deletionEndpoints } from '../../../contract/deletion';
import { rosterImportEndpoints } from '../../../contract/roster-import';
import { sql } from '../../../server/src/database/database';
import { createImportClient, joinLines } from '../../support/roster-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from './fixtures';
import { buildFile, MAYA } from './sample-rows';

async function readStoredImport(server: TestServer, schoolId: string) {
    const rows = await server.database.query(
        sql`SELECT *, encode(upload, 'escape') AS upload_text FROM roster_imports WHERE school_id = ${schoolId}`,
    );
    return JSON.stringify(rows);
}

describe('privacy', () => {
    test('an erased guardian is not brought back', async ({ importer, school, admin }) => {
        const guardian = await school.addPerson('guardian', { email: 'grace@example.org' });
        await guardian.call(deletionEndpoints.requestDeletion);
        await admin.call(deletionEndpoints.erasePerson, { userId: guardian.id });

        await importer.importFile(buildFile(MAYA));

        expect((await importer.getStudent('Maya Okafor')).guardians).toEqual([]);
    });

    test('passwords in an export are not kept with its preview', async ({
        importer,
        server,
        school,
    }) => {
        await importer.previewFile(
            joinLines(
                'sourcedId,role,givenName,familyName,password',
                '1,student,Maya,Okafor,hunter2',
            ),
        );

        expect(await readStoredImport(server, school.id)).not.toContain('hunter2');
    });

    test('an applied import keeps no copy of the roster', async ({ importer, server, school }) => {
        await importer.importFile(buildFile(MAYA));

        expect(await readStoredImport(server, school.id)).not.toContain('Okafor');
    });

    test('a preview is deleted after twelve hours', async ({ importer, server }) => {
        await importer.previewFile(buildFile(MAYA));

        server.clock.setTime('21:30');
        await server.runSweeps();

        expect(await importer.getImport()).toBeNull();
    });

    test('another school cannot read a preview', async ({ server, admin }) => {
        const otherAdmin = await (await server.addSchool()).addPerson('admin');
        const { previewId } = await createImportClient(server, otherAdmin).previewFile(
            buildFile(MAYA),
        );

        await expect(
            admin.call(rosterImportEndpoints.listPreviewEntries, {
                previewId,
                kind: 'addedStudents',
            }),
        ).rejects.toMatchObject({ code: 'not_found' });
    });
});
