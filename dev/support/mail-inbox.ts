import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { to: string; subject: string; text: string; receivedAt: Date };

export type MailInbox = {
    port: number;
    smtpUrl: string;
    /** Oldest first. */
    mails: ReceivedMail[];
    stop: () => Promise<void>;
};

/**
 * A real SMTP server on loopback that keeps what it receives in memory. It awaits `beforeReply`
 * before it accepts each mail.
 */
export async function startMailInbox(
    requestedPort = 0,
    beforeReply?: () => Promise<unknown>,
): Promise<MailInbox> {
    const mails: ReceivedMail[] = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData: (stream, session, callback) => {
            simpleParser(stream).then(async ({ subject = '', text = '' }) => {
                await beforeReply?.();
                for (const { address } of session.envelope.rcptTo) {
                    mails.push({ to: address, subject, text, receivedAt: new Date() });
                }
                callback();
            }, callback);
        },
    });
    const listener = smtpServer.listen(requestedPort, '127.0.0.1');
    await once(listener, 'listening');
    // A sender that is killed mid-message resets its connection.
    smtpServer.on('error', () => {});
    const { port } = listener.address() as AddressInfo;
    return {
        port,
        smtpUrl: `smtp://127.0.0.1:${port}`,
        mails,
        stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
