import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
    createDatabaseIfMissing,
    dropDatabase,
    getDatabaseUrl,
} from '../../../dev/support/database';
import { createSchool, inviteAdmin } from '../../../server/src/admin-commands/schools';
import { parseWeekdays } from '../../../server/src/admin-commands/weekdays';

const SCHOOL_ARGS = [
    '--name',
    'Alder Grove',
    '--timezone',
    'america/new york',
    '--dismissal',
    '3:15 pm',
];
const INVITE_PATTERN = /Admin invite: (\w{4}-){3}\w{4}/;

/** Points `DATABASE_URL` at a new database without tables, until the test ends. */
async function provideEmptyDatabase() {
    const databaseName = `bellward_test_${randomUUID().slice(0, 8)}`;
    await createDatabaseIfMissing(databaseName);
    vi.stubEnv('DATABASE_URL', getDatabaseUrl(databaseName));
    onTestFinished(async () => {
        vi.unstubAllEnvs();
        await dropDatabase(databaseName);
    });
}

/** Runs the command in its own process, without any settings. */
function runAdminCommand(...args: string[]) {
    return spawnSync(process.execPath, ['--require', 'tsx/cjs', 'server/src/admin.ts', ...args], {
        env: { ...process.env, DATABASE_URL: '' },
        encoding: 'utf8',
    });
}

test('create-school migrates an empty database and prints the school and an invite', async () => {
    await provideEmptyDatabase();

    const output = await createSchool(SCHOOL_ARGS);

    expect(output).toContain(
        '15:15 America/New_York on Monday, Tuesday, Wednesday, Thursday, Friday',
    );
    expect(output).toMatch(INVITE_PATTERN);
});

test('create-school run twice does not create a second school', async () => {
    await provideEmptyDatabase();
    await createSchool(SCHOOL_ARGS);

    await expect(createSchool(SCHOOL_ARGS)).rejects.toThrow('Use invite-admin');
});

test('invite-admin issues another invite for a school’s name', async () => {
    await provideEmptyDatabase();
    await createSchool(SCHOOL_ARGS);

    expect(await inviteAdmin(['--school', 'alder grove'])).toMatch(INVITE_PATTERN);
});

test('an invalid option ends the command with one line that names it', () => {
    expect(runAdminCommand('create-school', ...SCHOOL_ARGS, '--dismissal', '3:15')).toMatchObject({
        status: 1,
        stderr: '--dismissal "3:15" is invalid. Enter a time such as 15:00 or 3:00 pm.\n',
    });
});

test.each([
    ['mon-fri', [1, 2, 3, 4, 5]],
    ['Sunday to Thursday', [1, 2, 3, 4, 7]],
    ['Mon, Tues, Thu-Fri', [1, 2, 4, 5]],
    ['1,2,6', [1, 2, 6]],
])('the weekdays "%s" are %j', (text, weekdays) => {
    expect(parseWeekdays(text)).toEqual(weekdays);
});

test('a weekday abbreviated to an ambiguous letter is refused', () => {
    expect(() => parseWeekdays('mon,t')).toThrow('has no day "t"');
});

test('preview-roster prints counts as JSON without a database', () => {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'bellward-roster-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const filePath = path.join(directory, 'roster.csv');
    writeFileSync(filePath, 'School,Name,Parent\nAlder Grove,Maya Okafor,Grace Okafor');

    const { stdout } = runAdminCommand('preview-roster', filePath, '--json');

    expect(JSON.parse(stdout)).toEqual([
        { name: 'Alder Grove', students: 1, teachers: 0, guardians: 1, links: 1 },
    ]);
});
