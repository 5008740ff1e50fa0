import { describe, expect, test } from 'vitest';
import { generateStudents, toOneRosterData } from '../../../dev/support/generated-roster';
import { buildZipFile } from '../../../dev/support/roster-files';
import { joinLines } from '../../support/roster-scenarios';
import { createSchoolFrom, previewForEmptySchool } from './school-model';

const ORGS = joinLines(
    'sourcedId,name,type',
    'district,Valley District,district',
    'alder,Alder Grove,school',
);
const USER_HEADER =
    'sourcedId,status,orgSourcedIds,role,givenName,familyName,email,agentSourcedIds,grades';
const MAYA = 'maya,,alder,student,Maya,Okafor,,grace,02';
const LEO = 'leo,,alder,student,Leo,Okafor,,grace,05';
const GRACE = 'grace,,alder,parent,Grace,Okafor,grace@example.org,,';

function buildExport(mode: 'bulk' | 'delta', userLines: string[], otherFiles = {}) {
    return buildZipFile({
        'manifest.csv': joinLines('propertyName,value', `file.users,${mode}`),
        'orgs.csv': ORGS,
        'users.csv': joinLines(USER_HEADER, ...userLines),
        ...otherFiles,
    });
}

function previewUsers(...userLines: string[]) {
    return previewForEmptySchool(buildExport('bulk', userLines));
}

/** A 1.2 export of Maya and her agent Sam. */
function previewRoles(...roleLines: string[]) {
    return previewForEmptySchool(
        buildExport('bulk', [], {
            'users.csv': joinLines(
                'sourcedId,givenName,familyName,agentSourcedIds',
                'maya,Maya,Okafor,sam',
                'sam,Sam,Okafor,',
            ),
            'roles.csv': joinLines(
                'userSourcedId,role,orgSourcedId,beginDate,endDate,,',
                ...roleLines,
            ),
        }),
    );
}

describe('formats', () => {
    test('1.0 is read from an enclosing directory without a manifest', async () => {
        const { preview } = await previewForEmptySchool(
            buildZipFile({
                'export/Orgs.csv': ORGS,
                'export/Users.csv': joinLines(
                    USER_HEADER.replace('agentSourcedIds', 'agents'),
                    MAYA,
                    GRACE,
                ),
                '__MACOSX/export/._Users.csv': '\0',
            }),
        );

        expect(preview).toMatchObject({
            coverage: 'unknown',
            orgs: [{ name: 'Alder Grove', studentCount: 1, linkCount: 1 }],
        });
    });

    test('REST responses saved as JSON files are read', async () => {
        const collections = Object.entries(toOneRosterData(generateStudents(3)));
        const files = collections.map(([name, records]) => [
            `${name}.json`,
            JSON.stringify({ [name]: records }),
        ]);

        const { preview } = await previewForEmptySchool(buildZipFile(Object.fromEntries(files)));

        expect(preview.orgs).toMatchObject([
            { studentCount: 3, teacherCount: 1, guardianCount: 4, linkCount: 6 },
        ]);
    });

    test('a users.csv on its own does not make students of parents', async () => {
        const { preview } = await previewForEmptySchool(joinLines(USER_HEADER, MAYA, GRACE));

        expect(preview.orgs).toMatchObject([{ studentCount: 1, guardianCount: 1 }]);
    });

    test('ragged rows and padded ids are accepted', async () => {
        const { preview } = await previewUsers(`${MAYA},,`, ' grace ,,alder,Parent,Grace,Okafor');

        expect(preview.counts).toMatchObject({ addedLinks: 1, rejectedRows: 0 });
    });

    test('an export without students is refused', async () => {
        await expect(previewUsers(GRACE)).rejects.toThrow('lists no students');
    });
});

describe('people', () => {
    test('a link named from both sides is made once', async () => {
        const { entries } = await previewUsers(MAYA, 'grace,,alder,guardian,Grace,Okafor,,maya,');

        expect(entries.addedLinks).toEqual([
            { title: 'Grace Okafor', detail: 'Guardian of Maya Okafor' },
        ]);
    });

    test.each(['relative', 'teacher', 'administrator'])(
        'an agent who is a %s is not linked',
        async (role) => {
            const { entries } = await previewUsers(MAYA, GRACE.replace('parent', role));

            expect(entries.addedLinks).toEqual([]);
        },
    );

    test('a parent who has one record for each child is one guardian', async () => {
        const { preview } = await previewUsers(
            MAYA,
            GRACE,
            LEO.replace('grace', 'grace2'),
            GRACE.replace('grace', 'grace2'),
        );

        expect(preview.orgs).toMatchObject([{ guardianCount: 1, linkCount: 2 }]);
    });

    test('a teacher can be a guardian too', async () => {
        const { preview } = await previewRoles(
            'maya,student,alder',
            'sam,teacher,alder',
            'sam,guardian,alder',
        );

        expect(preview.orgs).toMatchObject([{ teacherCount: 1, guardianCount: 1 }]);
    });

    test('an org that is not typed school is offered if it has students', async () => {
        const { preview } = await previewUsers(MAYA.replace('alder', 'district'));

        expect(preview.orgKey).toBe('district');
    });

    test.each([
        ['2026-09-01,', 1],
        ['1/09/2026,25/07/2027', 1],
        ['46266,46600', 1],
        ['2026-09-01,2027-02-02', 0],
        ['2027-02-04,', 0],
    ])('a guardian role dated %s makes %i links on 3 February 2027', async (dates, linkCount) => {
        const { preview } = await previewRoles('maya,student,alder', `sam,guardian,alder,${dates}`);

        expect(preview.counts).toMatchObject({ addedLinks: linkCount, rejectedRows: 0 });
    });

    test('a date whose day and month order matters is rejected', async () => {
        const { entries } = await previewRoles('maya,student,alder,,01/06/2027');

        expect(entries.rejectedRows).toMatchObject([
            { detail: expect.stringContaining('day first or month first') },
        ]);
    });

    test('the current homeroom is the class', async () => {
        const file = buildExport('bulk', [MAYA], {
            'classes.csv': joinLines(
                'sourcedId,title,classType',
                'c1,Art,scheduled',
                'c2,1 Ash,homeroom',
                'c3,2 Maple,homeroom',
            ),
            'enrollments.csv': joinLines(
                'classSourcedId,userSourcedId,endDate',
                'c1,maya,',
                'c2,maya,2026-07-01',
                'c3,maya,',
            ),
        });

        const { entries } = await previewForEmptySchool(file);

        expect(entries.addedStudents).toEqual([{ title: 'Maya Okafor', detail: '2 Maple' }]);
    });
});

describe('a later export', () => {
    async function previewLaterExport(mode: 'bulk' | 'delta', userLines: string[]) {
        const school = await createSchoolFrom(buildExport('bulk', [MAYA, LEO, GRACE]));
        return school.previewFile(buildExport(mode, userLines));
    }

    test('a bulk export withdraws a student whom it leaves out', async () => {
        const { entries } = await previewLaterExport('bulk', [MAYA, GRACE]);

        expect(entries.withdrawnStudents).toMatchObject([{ title: 'Leo Okafor' }]);
    });

    test.each([
        ['no name', 'leo,,alder,student,,,,,'],
        ['no id', ',,alder,student,Leo,Okafor,,,'],
        ['only its first cell', 'leo'],
    ])('a student whose row has %s is not withdrawn', async (_fault, line) => {
        const { preview } = await previewLaterExport('bulk', [MAYA, GRACE, line]);

        expect(preview.counts).toMatchObject({ rejectedRows: 1, withdrawnStudents: 0 });
    });

    test('a bulk export without agents removes no links', async () => {
        const { preview } = await previewLaterExport(
            'bulk',
            [MAYA, LEO].map((line) => line.replace('grace', '')),
        );

        expect(preview.counts.removedLinks).toBe(0);
    });

    test('a platform that replaces every id keeps the same people', async () => {
        const lines = [MAYA, LEO, GRACE].map((line) =>
            line.replace(/\b(maya|leo|grace),/g, 'new-$1,'),
        );

        const { preview } = await previewLaterExport('bulk', lines);

        expect(preview.counts).toMatchObject({
            changedStudents: 2,
            addedStudents: 0,
            withdrawnStudents: 0,
            addedPeople: 0,
        });
    });

    test('a delta removes nobody whom it does not name', async () => {
        const { preview } = await previewLaterExport('delta', [MAYA.replace('grace', '')]);

        expect(preview.counts).toMatchObject({ withdrawnStudents: 0, removedLinks: 0 });
    });

    test('a delta withdraws a student whom it marks tobedeleted', async () => {
        const { entries } = await previewLaterExport('delta', ['leo,tobedeleted']);

        expect(entries.withdrawnStudents).toMatchObject([{ title: 'Leo Okafor' }]);
    });

    test('a delta unlinks a guardian whom it marks tobedeleted', async () => {
        const { preview } = await previewLaterExport('delta', ['grace,tobedeleted']);

        expect(preview.counts.removedLinks).toBe(2);
    });

    test('a delta links a new sibling to a guardian whom it does not repeat', async () => {
        const { preview } = await previewLaterExport('delta', [
            'ada,active,alder,student,Ada,Okafor,,grace,01',
        ]);

        expect(preview.counts).toMatchObject({ addedLinks: 1, addedPeople: 0 });
    });
});
