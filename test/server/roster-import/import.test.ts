import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { custodyEndpoints } from '../../../contract/custody';
import { photoEndpoints } from '../../../contract/photos';
import {
    hasChanges,
    MAX_ROSTER_BYTES,
    rosterImportEndpoints,
} from '../../../contract/roster-import';
import { studentEndpoints } from '../../../contract/students';
import { generateStudents, toCsvFile } from '../../../dev/support/generated-roster';
import { buildXlsxFile } from '../../../dev/support/roster-files';
import { sql } from '../../../server/src/database/database';
import { addBus } from '../../support/bus-scenarios';
import { joinLines } from '../../support/roster-scenarios';
import { test } from './fixtures';
import { buildFile, LEO, MAYA } from './sample-rows';

describe('preview and apply', () => {
    test('a preview saves nothing', async ({ importer }) => {
        await importer.previewFile(buildFile(MAYA));

        expect(await importer.listStudents()).toEqual([]);
    });

    test('an imported student has a pickup today', async ({ importer, school }) => {
        await importer.importFile(buildFile(MAYA));

        expect(await school.getPickup(await importer.getStudent('Maya Okafor'))).toMatchObject({
            status: 'scheduled',
        });
    });

    test('one parent on three children’s rows is one guardian with three links', async ({
        importer,
    }) => {
        await importer.importFile(
            buildFile(MAYA, LEO, '3,Ada Okafor,1 Ash,G. Okafor,GRACE@example.org'),
        );

        expect(await importer.getStudent('Maya Okafor')).toMatchObject({
            guardians: [{ name: 'Grace Okafor', primary: true }],
            siblings: [{ name: 'Ada Okafor' }, { name: 'Leo Okafor' }],
        });
    });

    test('two unreadable rows of 300 are still named after the rest is applied', async ({
        importer,
    }) => {
        const students = generateStudents(300);
        Object.assign(students[9]!, { givenName: '', familyName: '' });
        Object.assign(students[199]!, { sourcedId: '1.2E+11' });

        await importer.importFile(toCsvFile(students));

        expect((await importer.getImport()).preview?.counts).toMatchObject({
            addedStudents: 298,
            rejectedRows: 2,
        });
        expect(await importer.listEntries('rejectedRows')).toEqual([
            { title: 'Row 11', detail: 'The student has no name.' },
            { title: 'Row 201', detail: expect.stringContaining('The ID was rounded') },
        ]);
    });

    test('a second run changes nothing', async ({ importer }) => {
        const file = toCsvFile(generateStudents(60));
        await importer.importFile(file);

        const { preview } = await importer.previewFile(file);

        expect(hasChanges(preview!)).toBe(false);
    });

    test('two concurrent applies of one preview save it once', async ({ importer }) => {
        await importer.previewFile(buildFile(MAYA));

        await Promise.all([importer.applyPreview(), importer.applyPreview()]);

        expect(await importer.listStudents()).toHaveLength(1);
    });

    test('a change between preview and apply demands a new preview', async ({
        importer,
        school,
    }) => {
        await importer.previewFile(buildFile(MAYA, LEO));
        await school.addStudent({ name: 'Maya Okafor' });

        await expect(importer.applyPreview()).rejects.toMatchObject({ code: 'conflict' });

        expect((await importer.waitForPreview()).preview?.counts).toMatchObject({
            addedStudents: 1,
            changedStudents: 1,
        });
    });

    test('a preview that a later upload has replaced cannot be applied', async ({
        importer,
        admin,
    }) => {
        const { previewId } = await importer.previewFile(buildFile(MAYA));
        await importer.previewFile(buildFile(LEO));

        await expect(
            admin.call(rosterImportEndpoints.applyRosterImport, { previewId }),
        ).rejects.toMatchObject({ code: 'not_found' });
    });

    test('a failure during apply saves nothing', async ({ importer, server, onTestFinished }) => {
        await importer.previewFile(
            joinLines('Name,Parent,Relation', 'Maya Okafor,Grace Okafor,Refused'),
        );
        await server.database.query(
            sql`ALTER TABLE guardian_links ADD CONSTRAINT refusal CHECK (relation <> 'Refused')`,
        );
        onTestFinished(async () => {
            await server.database.query(sql`ALTER TABLE guardian_links DROP CONSTRAINT refusal`);
        });

        await expect(importer.applyPreview()).rejects.toMatchObject({ code: 'internal' });

        expect(await importer.listStudents()).toEqual([]);
    });

    test('the admin’s column match replaces the automatic one', async ({ importer }) => {
        await importer.previewFile(joinLines('Nachname,Vorname,Klasse', 'Müller,Jörg,3b'));

        await importer.changeOptions({
            columnFields: ['studentLastName', 'studentFirstName', 'class'],
        });

        expect(await importer.listEntries('addedStudents')).toEqual([
            { title: 'Jörg Müller', detail: '3b' },
        ]);
    });

    test('every column of the template is matched', async ({ importer, admin }) => {
        const { bytes } = await admin.call(rosterImportEndpoints.downloadRosterTemplate);

        const { preview } = await importer.previewFile(`${bytes}1,Maya,Okafor`);

        expect(preview!.columns.filter(({ field }) => field)).toHaveLength(14);
    });
});

describe('withdrawals', () => {
    test('a mass withdrawal needs its own confirmation', async ({ importer }) => {
        await importer.importFile(buildFile(MAYA, LEO));
        await importer.previewFile(buildFile(MAYA));
        await importer.changeOptions({ isWholeSchool: true });

        await expect(importer.applyPreview()).rejects.toThrow('Confirm that first');
    });

    test('a student whom the office withdrew stays withdrawn', async ({
        importer,
        school,
        admin,
    }) => {
        const student = await school.addStudent({ name: 'Maya Okafor' });
        await admin.call(studentEndpoints.withdrawStudent, { studentId: student.id });

        await importer.importFile(buildFile(MAYA));

        expect(await importer.listStudents()).toMatchObject([{ withdrawnAt: expect.any(String) }]);
    });
});

describe('what the office set by hand', () => {
    test('an unlink survives', async ({ importer, school, admin }) => {
        const guardian = await school.addPerson('guardian', { name: 'Grace Okafor' });
        const student = await school.addStudent({ name: 'Maya Okafor', guardians: [guardian] });
        await admin.call(studentEndpoints.unlinkGuardian, {
            studentId: student.id,
            guardianId: guardian.id,
        });

        await importer.importFile(buildFile(MAYA));

        expect((await importer.getStudent('Maya Okafor')).guardians).toEqual([]);
    });

    test('a barred person is not linked under another name', async ({
        importer,
        school,
        admin,
    }) => {
        const student = await school.addStudent({ name: 'Maya Okafor' });
        await admin.call(custodyEndpoints.addRestriction, {
            studentIds: [student.id],
            guardianId: null,
            personName: 'Robert Okafor',
            kind: 'barred',
            note: '',
        });

        await importer.importFile(buildFile('1,Maya Okafor,2 Maple,Bob Okafor,bob@example.org'));

        expect((await importer.getStudent('Maya Okafor')).guardians).toEqual([]);
    });

    test('a route and a photo survive a change of class', async ({ importer, school, admin }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider({ name: 'Maya Okafor' });
        const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'navy' } });
        const { photoId } = await admin.call(
            photoEndpoints.uploadPhoto,
            {},
            await image.jpeg().toBuffer(),
        );
        await admin.call(studentEndpoints.setStudentPhoto, { studentId: rider.id, photoId });

        await importer.importFile(buildFile(MAYA));

        expect(await importer.listStudents()).toMatchObject([
            {
                classLabel: '2 Maple',
                routeId: bus.routeId,
                defaultMode: 'bus',
                photoUrl: `/photos/${photoId}`,
            },
        ]);
    });
});

describe('limits', () => {
    test('an oversized file is refused with the limit', async ({ importer }) => {
        await expect(importer.previewFile(Buffer.alloc(MAX_ROSTER_BYTES + 1))).rejects.toThrow(
            'The limit is 20 MB',
        );
    });

    test('a small workbook that expands to billions of cells is refused with the limit', async ({
        importer,
    }) => {
        const lastCellXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
        const workbook = buildXlsxFile({
            Sheet1: `<worksheet><sheetData>${lastCellXml}</sheetData></worksheet>`,
        });

        expect(await importer.previewFile(workbook)).toMatchObject({
            status: 'failed',
            failureMessage: expect.stringContaining('The limit is'),
        });
    });
});
