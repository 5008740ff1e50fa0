import { describe, expect, test } from 'vitest';
import { buildSheetXml, buildXlsxFile } from '../../../dev/support/roster-files';
import { matchColumns } from '../../../server/src/roster-import/spreadsheet/columns';
import { joinLines } from '../../support/roster-scenarios';
import { previewForEmptySchool } from './school-model';

function previewLines(...lines: string[]) {
    return previewForEmptySchool(joinLines(...lines));
}

describe('matching columns', () => {
    test.each([
        ['CHILD_FIRST_NAME', 'studentFirstName'],
        ['Legal Surname', 'studentLastName'],
        ['Student surname', 'studentLastName'],
        ['Pupil', 'studentName'],
        ['Student’s Name (required)', 'studentName'],
        ['admissionNo', 'studentId'],
        ['Reg Group', 'class'],
        ['Homeroom Teacher', 'teacherName'],
        ['Parent/Guardian E-mail', 'guardian1.email'],
        ['Parent surname', 'guardian1.lastName'],
        ['Mother’s mobile', 'guardian1.phone'],
        ['Contact_type', 'guardian1.contactType'],
        ['Student e-mail', null],
        ['Emergency contact name', null],
        ['Mother tongue', null],
    ])('the header %s is matched to %s', (header, field) => {
        expect(matchColumns([header])).toEqual([field]);
    });

    test('a bare e-mail column belongs to the guardian before it', () => {
        expect(matchColumns(['Name', 'Email', 'Parent', 'Email', 'Parent', 'Email'])).toEqual([
            'studentName',
            null,
            'guardian1.name',
            'guardian1.email',
            'guardian2.name',
            'guardian2.email',
        ]);
    });

    test('the better of two ID columns wins in either order', () => {
        expect(matchColumns(['State_id', 'Student_id'])).toEqual([null, 'studentId']);
    });

    test('a file without a name column has no plan', async () => {
        const { plan } = await previewLines('Vorname,Nachname', 'Jörg,Müller');

        expect(plan).toBeNull();
    });
});

describe('reading students', () => {
    test('one row for each contact gives one student', async () => {
        const { preview } = await previewLines(
            'Student_id,First_name,Last_name,Contact_name,Contact_relationship',
            '7,Maya,Okafor,Grace Okafor,Mother',
            '7,Maya,Okafor,Daniel Okafor,Father',
        );

        expect(preview.orgs).toMatchObject([{ studentCount: 1, linkCount: 2 }]);
    });

    test('a name written surname first is turned round', async () => {
        const { entries } = await previewLines('Name;Class', 'Okafor, Maya;2A', 'Leo King, Jr.;2A');

        expect(entries.addedStudents.map(({ title }) => title)).toEqual([
            'Maya Okafor',
            'Leo King, Jr.',
        ]);
    });

    test.each(['02', '2.0', '２'])('the grade %s stands in for a class', async (grade) => {
        const { entries } = await previewLines('Name,Grade', `Maya Okafor,${grade}`);

        expect(entries.addedStudents).toEqual([{ title: 'Maya Okafor', detail: 'Grade 2' }]);
    });

    test('instructions, repeated headers and totals are not students', async () => {
        const { preview } = await previewLines(
            'Name,Class',
            'Required: free text,Optional',
            'Maya Okafor,2A',
            'Name,Class',
            'Leo Okafor,5B',
            'Total: 2,',
        );

        expect(preview.counts).toMatchObject({ addedStudents: 2, rejectedRows: 0 });
    });

    test('a worksheet for each class names the classes', async () => {
        const workbook = buildXlsxFile({
            Maple: buildSheetXml([['Name'], ['Maya Okafor']]),
            Cedar: buildSheetXml([['Name'], ['Leo Okafor']]),
        });

        const { entries } = await previewForEmptySchool(workbook);

        expect(entries.addedStudents.map(({ detail }) => detail)).toEqual(['Maple', 'Cedar']);
    });

    test('a school column gives one roster for each school', async () => {
        const { preview } = await previewLines(
            'School,Name',
            'North,Maya Okafor',
            'South,Hana Sato',
        );

        expect(preview).toMatchObject({
            orgKey: null,
            orgs: [{ name: 'North' }, { name: 'South' }],
        });
    });

    test.each([
        ['8,,2A', 'The student has no name'],
        ['8,12345,2A', 'cannot be read as the student’s name'],
        ['1.23E+11,Leo Okafor,2A', 'The ID was rounded'],
        ['7,Hana Sato,2A', 'has the same ID as Maya Okafor'],
        ['8,Okafor, Leo,2A', 'more cells than the header'],
    ])('the row %s is rejected with its number and cause', async (row, cause) => {
        const { entries } = await previewLines('ID,Name,Class', '7,Maya Okafor,2A', '', row);

        expect(entries.rejectedRows).toEqual([
            { title: 'Row 4', detail: expect.stringContaining(cause) },
        ]);
    });

    test('two classmates of one name are not merged into a child with four parents', async () => {
        const { preview } = await previewLines(
            'Name,Class,Parent 1,Parent 2',
            'Jack Smith,2A,Ann Smith,Bob Smith',
            'Jack Smith,2A,Cara Smith,Dan Smith',
        );

        expect(preview.counts).toMatchObject({ addedLinks: 2, rejectedRows: 1 });
    });
});

describe('reading guardians', () => {
    const HEADER = 'Name,Parent name,Parent e-mail,Parent phone';

    test('parents who share a phone number stay apart', async () => {
        const { preview } = await previewLines(
            HEADER,
            'Maya Okafor,Grace Okafor,,2025550101',
            'Hana Sato,Yuki Sato,,2025550101',
        );

        expect(preview.orgs).toMatchObject([{ guardianCount: 2 }]);
    });

    test('a parent without an address is recognised by name and phone', async () => {
        const { preview } = await previewLines(
            HEADER,
            'Maya Okafor,Grace Okafor,,(202) 555-0101',
            'Leo Okafor,GRACE OKAFOR,,+1 202 555 0101',
        );

        expect(preview.orgs).toMatchObject([{ guardianCount: 1, linkCount: 2 }]);
    });

    test('parents who have only a name in common stay apart', async () => {
        const { preview } = await previewLines(
            HEADER,
            'Ana García,María García,,',
            'Luis García,María García,,',
        );

        expect(preview.orgs).toMatchObject([{ guardianCount: 2 }]);
    });

    test('a parent with an address but no name is linked', async () => {
        const { entries } = await previewLines(HEADER, 'Maya Okafor,,Grace@Example.org,');

        expect(entries.addedLinks).toEqual([
            { title: 'grace@example.org', detail: 'Parent of Maya Okafor' },
        ]);
    });

    test('one address typed for two families reaches only one of them', async () => {
        const { plan } = await previewLines(
            HEADER,
            'Maya Okafor,Grace Okafor,office@example.org,',
            'Hana Sato,Yuki Sato,office@example.org,',
        );

        expect(plan!.savedUsers.map(({ email }) => email)).toEqual(['office@example.org', null]);
    });

    test('a mistyped address is reported and the child is still imported', async () => {
        const { entries } = await previewLines(HEADER, 'Maya Okafor,Grace Okafor,grace@example,');

        expect(entries).toMatchObject({
            addedStudents: [{ title: 'Maya Okafor' }],
            warnings: [{ title: 'Row 2', detail: expect.stringContaining('grace@example') }],
        });
    });

    test.each([
        ['Mother,Primary,', 1],
        ['Aunt,Guardian,', 1],
        ['Stepfather,,', 1],
        ['Mother,Emergency,', 0],
        ['Grandmother,Family,', 0],
        ['Neighbour,,', 0],
        ['Father,Guardian,No', 0],
        ['Father (no contact),Guardian,', 0],
    ])('a contact listed as %s makes %i links', async (cells, linkCount) => {
        const { preview } = await previewLines(
            'Name,Contact name,Contact relationship,Contact type,Can pick up',
            `Maya Okafor,Sam Okafor,${cells}`,
        );

        expect(preview.counts.addedLinks).toBe(linkCount);
    });
});
