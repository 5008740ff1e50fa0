import { expect } from 'vitest';
import { startMailInbox, type MailInbox } from '../../../dev/support/mail-inbox';
import { sql } from '../../../server/src/database/database';
import { enqueueMails } from '../../../server/src/mail/queue';
import { addAwaitingStudent, releaseFamily, restrictPerson } from '../../support/gate-scenarios';
import { isolatedTest } from '../fixtures';

/** The SMTP server is down until `restoreSmtp` is called. It resolves with the mail that arrives then. */
const test = isolatedTest.extend<{ restoreSmtp: () => Promise<MailInbox['mails']> }>({
    restoreSmtp: async ({ server }, provide) => {
        let restoredInbox: MailInbox | undefined;
        await server.inbox.stop();
        await provide(async () => {
            restoredInbox = await startMailInbox(server.inbox.port);
            await server.runSweeps();
            // The queue times its retries by the database's clock, which the test clock cannot move.
            await server.database.query(sql`UPDATE pgboss.job SET start_after = created_on`);
            await server.runSweeps();
            return restoredInbox.mails;
        });
        await restoredInbox?.stop();
    },
});

async function failFirstAttempt(server: TestServer) {
    server.clock.advanceSeconds(61);
    await server.runSweeps();
    expect(
        await server.database.query(sql`SELECT FROM pgboss.job WHERE state = 'retry'`),
    ).not.toEqual([]);
}

test('a release during an SMTP outage is mailed once afterwards', async ({
    server,
    school,
    restoreSmtp,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);
    await failFirstAttempt(server);

    const mails = await restoreSmtp();

    expect(mails).toMatchObject([
        { to: guardian.email, text: expect.stringContaining('Maya Okafor left school') },
    ]);
});

test('a guardian who is barred during an SMTP outage gets no mail afterwards', async ({
    server,
    school,
    restoreSmtp,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);
    await failFirstAttempt(server);

    await restrictPerson(school, student, guardian, 'barred');

    expect(await restoreSmtp()).toEqual([]);
});

test('mail queued in bulk during an SMTP outage all arrives afterwards', async ({
    server,
    restoreSmtp,
}) => {
    const addresses = ['ada@example.org', 'ben@example.org', 'cleo@example.org'];
    await enqueueMails(
        server.context,
        addresses.map((to) => ({ to, subject: 'Invite', text: 'Welcome' })),
    );
    await failFirstAttempt(server);

    const mails = await restoreSmtp();

    expect(mails.map(({ to }) => to).sort()).toEqual(addresses);
});
