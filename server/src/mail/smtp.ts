import nodemailer from 'nodemailer';
import { z } from 'zod';
import { isLoopbackUrl } from '../../../contract/server-url';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so that users' text can never become markup. */
export type Mail = { to: string; subject: string; text: string };

const recipientRejectionSchema = z.object({
    command: z.literal('RCPT TO'),
    // Enhanced status 5.1.x is a bad address. Other 5xx replies, such as a refused relay, can be mended.
    response: z.string().regex(/^5\d\d[ -]5\.1\./),
});

export function isRecipientRejection(error: unknown): boolean {
    return recipientRejectionSchema.safeParse(error).success;
}

export async function sendMail(settings: Settings, mail: Mail): Promise<void> {
    const transport = nodemailer.createTransport({
        url: settings.SMTP_URL,
        requireTLS: !isLoopbackUrl(settings.SMTP_URL),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({
        ...mail,
        from: settings.MAIL_FROM,
        to: { name: '', address: mail.to },
    });
}
