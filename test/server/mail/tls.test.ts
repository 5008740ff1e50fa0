import { expect, test as baseTest } from 'vitest';
import { LOOPBACK_SETTINGS } from '../../../dev/support/loopback-settings';
import { startMailInbox, type MailInbox } from '../../../dev/support/mail-inbox';
import { sendMail } from '../../../server/src/mail/smtp';
import { parseSettings } from '../../../server/src/settings';

/** Reaches the test's own inbox on 127.0.0.1, by a name that the loopback exemption does not list. */
const NON_EXEMPT_HOST = '[::ffff:127.0.0.1]';

/** The inbox offers no STARTTLS. */
const test = baseTest.extend<{ inbox: MailInbox }>({
    inbox: async ({}, provide) => {
        const inbox = await startMailInbox();
        await provide(inbox);
        await inbox.stop();
    },
});

function sendTestMail(SMTP_URL: string) {
    const settings = parseSettings({ ...LOOPBACK_SETTINGS, DATABASE_URL: 'unused', SMTP_URL });
    return sendMail(settings, { to: 'grace@example.org', subject: 'Code', text: '123456' });
}

test('mail to loopback needs no TLS', async ({ inbox }) => {
    await sendTestMail(inbox.smtpUrl);

    expect(inbox.mails).toHaveLength(1);
});

test.for(['', '?requireTLS=false', '?ignoreTLS=true', '?opportunisticTLS=true'])(
    'mail to any other host is not sent without TLS, with URL options %j',
    async (query, { inbox }) => {
        const sending = sendTestMail(`smtp://${NON_EXEMPT_HOST}:${inbox.port}${query}`);

        await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
        expect(inbox.mails).toEqual([]);
    },
);
