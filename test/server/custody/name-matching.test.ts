import fc from 'fast-check';
import { expect } from 'vitest';
import { peopleEndpoints } from '../../../contract/people';
import { profileEndpoints } from '../../../contract/profile';
import { sql } from '../../../server/src/database/database';
import { approveFetcher } from '../../support/family-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import {
    addOffice,
    getStudentRecord,
    linkGuardian,
    listWardNames,
    renamePerson,
} from '../../support/office-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

const BARRED_NAME = 'Victor Boateng';

const wordArbitrary = fc.stringMatching(/^[a-z]{2,9}$/);
const wordsArbitrary = fc.array(wordArbitrary, { minLength: 2, maxLength: 4 });

const RESPELLINGS: ((words: string[]) => string)[] = [
    (words) => words.join(' ').toUpperCase(),
    (words) => [...words].reverse().join(', '),
    (words) => `  ${words.join('\u00a0 ')} `,
    (words) => words.join('-'),
    (words) => words.join(''),
    (words) => `Dr. ${words.join(' ')} Jr`,
    (words) =>
        words
            .join(' ')
            .replace(/[aeiou]/g, '$&\u0301')
            .normalize('NFC'),
    (words) => [...words.join(' ')].join('\u200b'),
];

async function isNameMatch({ database }: TestServer, firstName: string, secondName: string) {
    const { isMatch } = await database.queryOne<{ isMatch: boolean }>(
        sql`SELECT is_name_match(split_name_words(${firstName}), split_name_words(${secondName})) AS is_match`,
    );
    return isMatch;
}

test('a name matches every respelling of itself, in both directions', async ({ server }) => {
    await fc.assert(
        fc.asyncProperty(
            wordsArbitrary,
            fc.constantFrom(...RESPELLINGS),
            async (words, respell) => {
                expect(await isNameMatch(server, words.join(' '), respell(words))).toBe(true);
                expect(await isNameMatch(server, respell(words), words.join(' '))).toBe(true);
            },
        ),
    );
});

test('two people who share only a surname never match', async ({ server }) => {
    await fc.assert(
        fc.asyncProperty(
            fc.uniqueArray(wordArbitrary, { minLength: 3, maxLength: 3 }),
            async ([first, second, surname]) => {
                expect(
                    await isNameMatch(server, `${first} ${surname}`, `${second} ${surname}`),
                ).toBe(false);
            },
        ),
    );
});

test.for([
    ['Søren Łukasz Weiß', 'soren lukasz weiss'],
    ['Seán O’Brien', 'Sean OBrien'],
    ['Đặng Văn Minh', 'Minh Dang'],
    ['ИВАН ПЕТРОВ', 'иван петров'],
    ['ΝΊΚΟΣ ΠΑΠΆΣ', 'Νικος Παπας'],
    ['王伟', '王 伟'],
    ['مُحَمَّد علي', 'محمد علي'],
] as const)('%s matches %s', async ([firstName, secondName], { server }) => {
    expect(await isNameMatch(server, firstName, secondName)).toBe(true);
});

test('a name without letters matches nobody', async ({ server }) => {
    expect(await isNameMatch(server, '...', BARRED_NAME)).toBe(false);
});

test('a guardian who is barred by name stays barred after renaming themselves', async ({
    school,
}) => {
    const { coGuardian, maya } = await addOffice(school);
    await restrictPerson(school, maya, { name: coGuardian.name });

    await coGuardian.call(profileEndpoints.updateProfile, {
        name: 'John Smith',
        phone: '+1 202 555 0142',
    });

    expect(await listWardNames(coGuardian)).toEqual(['Leo Okafor']);
});

test('a barred person who joins, renames and is linked later sees nothing', async ({ school }) => {
    const { admin, maya } = await addOffice(school);
    await restrictPerson(school, maya, { name: BARRED_NAME });
    const newcomer = await school.addPerson('guardian', { name: BARRED_NAME });

    await renamePerson(admin, newcomer, 'John Smith');
    await linkGuardian(admin, maya, newcomer);

    expect(await listWardNames(newcomer)).toEqual([]);
});

test('a renamed barred person stays barred after a change of role', async ({ school }) => {
    const { admin, maya } = await addOffice(school);
    const driver = await school.addPerson('driver', { name: BARRED_NAME });
    await restrictPerson(school, maya, { name: BARRED_NAME });
    await renamePerson(admin, driver, 'John Smith');

    const { id } = await admin.call(peopleEndpoints.changeRole, {
        userId: driver.id,
        role: 'guardian',
    });
    await linkGuardian(admin, maya, { ...driver, id }, true);

    const { guardians } = await getStudentRecord(admin, maya);
    expect(guardians[0]).toMatchObject({ name: 'John Smith', access: 'barred' });
});

test('a fetcher with a barred name cannot be approved under a new name', async ({ school }) => {
    const { guardian, maya, leo } = await addOffice(school);
    await restrictPerson(school, maya, { name: BARRED_NAME });
    const fetcherId = await approveFetcher(guardian, [leo], { name: BARRED_NAME });

    await expect(
        approveFetcher(guardian, [maya, leo], { fetcherId, name: 'John Smith' }),
    ).rejects.toMatchObject({ code: 'conflict' });
});
