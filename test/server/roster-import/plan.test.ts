import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHANGE_KINDS } from '../../../contract/roster-import';
import { joinLines } from '../../support/roster-scenarios';
import { createSchoolFrom } from './school-model';

const WHOLE_SCHOOL = { isWholeSchool: true };

function buildFile(...rows: string[]) {
    return joinLines('ID,Name,Class,Parent name,Parent e-mail,Parent phone,Teacher', ...rows);
}

describe('recognising a student', () => {
    test('a child without an ID is followed into a new class by their guardian', async () => {
        const school = await createSchoolFrom(
            buildFile(',Jack Smith,2A,Ann Smith,ann@example.org'),
        );

        const { entries } = await school.previewFile(
            buildFile(',Jack Smith,3A,Ann Smith,ann@example.org'),
        );

        expect(entries.changedStudents).toEqual([
            { title: 'Jack Smith', detail: 'Class: 2A → 3A' },
        ]);
    });

    test('a namesake in another class with other guardians is a new student', async () => {
        const school = await createSchoolFrom(
            buildFile(',Jack Smith,2A,Ann Smith,ann@example.org'),
        );

        const { preview } = await school.previewFile(
            buildFile(',Jack Smith,5B,Cara Smith,cara@example.org'),
        );

        expect(preview.counts).toMatchObject({ addedStudents: 1, changedStudents: 0 });
    });

    test('a namesake in the same class with other guardians is rejected', async () => {
        const school = await createSchoolFrom(
            buildFile(',Jack Smith,2A,Ann Smith,ann@example.org'),
        );

        const { preview } = await school.previewFile(
            buildFile(',Jack Smith,2A,Cara Smith,cara@example.org'),
        );

        expect(preview.counts).toMatchObject({ rejectedRows: 1, addedLinks: 0 });
    });

    test('a child with a custody restriction never gets a second record', async () => {
        const school = await createSchoolFrom(
            buildFile(',Jack Smith,2A,Ann Smith,ann@example.org'),
        );
        school.getStudent('Jack Smith').hasRestriction = true;

        const { preview } = await school.previewFile(
            buildFile('7,Jack Smith,3A,Bob Smith,bob@example.org'),
        );

        expect(preview.counts).toMatchObject({ rejectedRows: 1, addedStudents: 0 });
    });

    test.each(['1,Hana Sato,5B', '1,Jack Brown,5B', '1,Jill Smith,2A,Cara Smith,cara@example.org'])(
        'the ID of another child in the row %s is rejected',
        async (row) => {
            const school = await createSchoolFrom(
                buildFile('1,Jack Smith,2A,Ann Smith,ann@example.org'),
            );

            const { preview } = await school.previewFile(buildFile(row));

            expect(preview.counts).toMatchObject({ rejectedRows: 1, changedStudents: 0 });
        },
    );

    test('twins whose IDs are swapped do not swap records', async () => {
        const family = '2A,Ann Smith,ann@example.org';
        const school = await createSchoolFrom(
            buildFile(`1,Jack Smith,${family}`, `2,Jill Smith,${family}`),
        );

        const { preview } = await school.previewFile(
            buildFile(`2,Jack Smith,${family}`, `1,Jill Smith,${family}`),
        );

        expect(preview.counts).toMatchObject({ rejectedRows: 2, changedStudents: 0 });
    });

    test('a corrected name under the same ID is a change', async () => {
        const school = await createSchoolFrom(buildFile('1,Jack Smiht,2A'));

        const { entries } = await school.previewFile(buildFile('1,Jack Smith,2A'));

        expect(entries.changedStudents).toMatchObject([
            { detail: 'Name: Jack Smiht → Jack Smith' },
        ]);
    });

    test('an ID that has lost its leading zeros is the same student', async () => {
        const school = await createSchoolFrom(buildFile('007,Jack Smith,2A'));

        const { preview } = await school.previewFile(buildFile('7,Jack Smith,3A'));

        expect(preview.counts).toMatchObject({ addedStudents: 0, changedStudents: 1 });
    });
});

describe('recognising a guardian', () => {
    const JACK = '1,Jack Smith,2A,Ann Smith,ann@example.org';

    test('a new address updates a guardian who has not joined', async () => {
        const school = await createSchoolFrom(buildFile(JACK));

        const { entries } = await school.previewFile(buildFile(JACK.replace('ann@', 'new@')));

        expect(entries.changedPeople).toMatchObject([
            { detail: 'E-mail: ann@example.org → new@example.org' },
        ]);
    });

    test('a guardian who has joined keeps their name and address', async () => {
        const school = await createSchoolFrom(buildFile(JACK));
        school.getUser('Ann Smith').accountEmail = 'ann@example.org';

        const { plan } = await school.previewFile(
            buildFile(JACK.replace('Ann Smith', 'Bob Smith')),
        );

        expect(plan!.savedUsers.filter(({ id }) => id === school.getUser('Ann Smith').id)).toEqual(
            [],
        );
    });

    test('a stranger listed with a guardian’s address does not give that guardian a child', async () => {
        const school = await createSchoolFrom(buildFile(JACK));

        const { plan } = await school.previewFile(
            buildFile('2,Hana Sato,2A,Yuki Sato,ann@example.org'),
        );

        expect(plan!.addedLinks.map(({ guardianId }) => guardianId)).not.toContain(
            school.getUser('Ann Smith').id,
        );
    });

    test('an unlinked guardian is not linked again under a new address', async () => {
        const school = await createSchoolFrom(buildFile(JACK));
        school.snapshot.links[0]!.isUnlinked = true;

        const { preview } = await school.previewFile(buildFile(JACK.replace('ann@', 'new@')));

        expect(preview.counts.addedLinks).toBe(0);
    });

    test('a deactivated guardian gets no new link', async () => {
        const school = await createSchoolFrom(buildFile(JACK));
        school.getUser('Ann Smith').isActive = false;

        const { preview } = await school.previewFile(
            buildFile('2,Jill Smith,1A,Ann Smith,ann@example.org'),
        );

        expect(preview.counts).toMatchObject({ addedLinks: 0, addedPeople: 0 });
    });

    test('a guardian now marked as not allowed to collect is unlinked', async () => {
        const school = await createSchoolFrom(buildFile(JACK));

        const { entries } = await school.previewFile(
            joinLines('ID,Name,Parent,Can pick up', '1,Jack Smith,Ann Smith,No'),
        );

        expect(entries.removedLinks).toMatchObject([{ title: 'Ann Smith' }]);
    });
});

describe('withdrawing', () => {
    const [JACK, HANA] = ['1,Jack Smith,2A', ',Hana Sato,2A'];

    test('a partial list withdraws nobody', async () => {
        const school = await createSchoolFrom(buildFile(JACK, HANA));

        const { preview } = await school.previewFile(buildFile(JACK));

        expect(preview.counts.withdrawnStudents).toBe(0);
    });

    test('a list with a rejected row withdraws nobody', async () => {
        const school = await createSchoolFrom(buildFile(JACK, HANA));

        const { preview } = await school.previewFile(buildFile(JACK, ',,2A'), WHOLE_SCHOOL);

        expect(preview.counts.withdrawnStudents).toBe(0);
    });

    test('a student who was added by hand stays enrolled', async () => {
        const school = await createSchoolFrom(buildFile(JACK, HANA));
        school.getStudent('Hana Sato').isImported = false;

        const { preview } = await school.previewFile(buildFile(JACK), WHOLE_SCHOOL);

        expect(preview.counts.withdrawnStudents).toBe(0);
    });
});

describe('any roster', () => {
    // Few distinct values, so that namesakes, shared addresses and reused ids are frequent.
    const rowArbitrary = fc
        .tuple(
            fc.constantFrom('', '', '1', '2', '3'),
            fc.constantFrom('Jack Smith', 'Jill Smith', 'Hana Sato'),
            fc.constantFrom('2A', '5B', ''),
            fc.constantFrom('Ann Smith', 'Bob Smith', 'Yuki Sato', ''),
            fc.constantFrom('a@example.org', 'b@example.org', ''),
            fc.constantFrom('2025550101', '2025550102', ''),
            fc.constantFrom('Sam Whitfield', 'Nora Castellanos', ''),
        )
        .map((cells) => cells.join());
    const fileArbitrary = fc
        .array(rowArbitrary, { maxLength: 5 })
        .map((rows) => buildFile('9,Ada Okafor,1C', ...rows));
    const importArbitrary = fc.record({
        earlierFile: fileArbitrary,
        file: fileArbitrary,
        isWholeSchool: fc.boolean(),
    });

    test('a second run changes nothing', () =>
        fc.assert(
            fc.asyncProperty(importArbitrary, async ({ earlierFile, file, isWholeSchool }) => {
                const school = await createSchoolFrom(earlierFile);
                const firstRun = await school.importFile(file, { isWholeSchool });
                // The rest of a file can resolve the doubt for which a row was rejected.
                fc.pre(firstRun.entries.rejectedRows.length === 0);

                const { entries } = await school.previewFile(file, { isWholeSchool });

                expect(CHANGE_KINDS.flatMap((kind) => entries[kind])).toEqual([]);
            }),
            { numRuns: 300 },
        ));

    test('no two guardians end up with one address', () =>
        fc.assert(
            fc.asyncProperty(importArbitrary, async ({ earlierFile, file, isWholeSchool }) => {
                const school = await createSchoolFrom(earlierFile);

                await school.importFile(file, { isWholeSchool });

                const emails = school.snapshot.users.flatMap(({ email }) => email ?? []);
                expect(emails).toEqual([...new Set(emails)]);
            }),
            { numRuns: 200 },
        ));
});
