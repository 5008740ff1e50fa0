import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { getLocalTime } from '../../contract/school-time';
import { findAfternoonTimezone } from '../../dev/support/afternoon-timezone';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/support/database';
import { LOOPBACK_SETTINGS } from '../../dev/support/loopback-settings';
import { startMailInbox, type MailInbox } from '../../dev/support/mail-inbox';
import { BUILT_SERVER_FILE, startServerProcess } from '../../dev/support/server-process';
import { INVITE_CODE_PATTERN } from '../support/account-scenarios';
import { enterDetails, enterInviteCode, signIn } from './pages/account';
import { getWardCard } from './pages/family';
import { pressRelease, showPass } from './pages/gate';
import { addNewGuardian, addStudentInNewClass, addTeam } from './pages/office';
import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test as baseTest, VIEWPORTS } from './support/fixtures';

const ADMIN = { name: 'Alma Reyes', email: 'alma@example.org' };
const GUARDIAN = { name: 'Grace Okafor', relation: 'Mother', email: 'grace@example.org' };
const STUDENT_NAME = 'Maya Okafor';

type Deployment = { url: string; databaseUrl: string; inbox: MailInbox };

/** `deployment` is the built server in its own process, on the real clock and a database with no tables. */
const test = baseTest.extend<{ deployment: Deployment }>({
    deployment: async ({}, provide) => {
        const databaseName = `bellward_test_${randomUUID().slice(0, 8)}`;
        await createDatabaseIfMissing(databaseName);
        const databaseUrl = getDatabaseUrl(databaseName);
        const inbox = await startMailInbox();
        const server = await startServerProcess({
            ...LOOPBACK_SETTINGS,
            PORT: '0',
            DATABASE_URL: databaseUrl,
            SMTP_URL: inbox.smtpUrl,
        });
        await provide({ url: server.url, databaseUrl, inbox });
        await server.stop();
        await inbox.stop();
        await dropDatabase(databaseName);
    },
});

/** Creates a school that is open every day, wherever it is now afternoon, with its bell now. Returns the admin invite. */
async function createSchool({ databaseUrl }: Deployment) {
    const now = new Date();
    const timezone = findAfternoonTimezone(now);
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [
            path.join(BUILT_SERVER_FILE, '../admin.js'),
            'create-school',
            '--name=Birch Lane School',
            `--timezone=${timezone}`,
            `--dismissal=${getLocalTime(now, timezone)}`,
            '--weekdays=mon-sun',
        ],
        { env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
    return INVITE_CODE_PATTERN.exec(stdout)![0];
}

test('First day', async ({ deployment, camera, openDevice }) => {
    const { url, inbox } = deployment;
    const officePage = await openDevice({ permissions: ['camera'], viewport: VIEWPORTS.desk });
    const guardianPage = await openDevice();

    await test.step('the first admin joins', async () => {
        const inviteCode = await createSchool(deployment);
        await officePage.goto(url);
        await signIn(officePage, inbox, ADMIN.email);
        await enterInviteCode(officePage, inviteCode);
        await enterDetails(officePage, ADMIN.name);
    });

    await test.step('the office enters a class, a family and a team', async () => {
        await openTab(officePage, 'Students');
        await addStudentInNewClass(officePage, STUDENT_NAME, '2 Maple');
        await addNewGuardian(officePage, GUARDIAN);
        await pressButton(officePage, `Invite ${GUARDIAN.name}`);
        await pressButton(officePage, 'Done');
        await openTab(officePage, 'Teams');
        await addTeam(officePage, {
            name: 'Front team',
            gate: 'Front gate',
            leadName: ADMIN.name,
            classLabels: ['2 Maple'],
        });
    });

    await test.step('the guardian joins with the mailed invite', async () => {
        await guardianPage.goto(url);
        await signIn(guardianPage, inbox, GUARDIAN.email);
        const inviteMail = inbox.mails.find(({ subject }) => subject.includes('invites you'))!;
        await enterInviteCode(guardianPage, INVITE_CODE_PATTERN.exec(inviteMail.text)![0]);
        await enterDetails(guardianPage, GUARDIAN.name);
    });

    await test.step('the child is clocked in after the bell', async () => {
        await openTab(officePage, 'Roster');
        await pressButton(officePage, `Clock in ${STUDENT_NAME}`);
        await expect(getWardCard(guardianPage, STUDENT_NAME)).toContainText('Awaiting');
    });

    await test.step("the gate scans the guardian's pass", async () => {
        await openTab(guardianPage, 'My pass');
        // The QR rotates on the real clock, so one can expire between the screenshot and the scan.
        await expect(async () => {
            await showPass(camera, guardianPage);
            await officePage.goto(`${url}/verify`);
            await expect(getButton(officePage, 'Release')).toBeVisible();
        }).toPass();
    });

    await pressRelease(officePage);

    await expect(
        getVisibleText(officePage, `${STUDENT_NAME} left with ${GUARDIAN.name}.`),
    ).toBeVisible();
    await openTab(guardianPage, 'Home');
    await expect(getWardCard(guardianPage, STUDENT_NAME)).toContainText('Released');
});
