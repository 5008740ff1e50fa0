import { enqueueJob, type Job } from '../background/jobs';
import type { Context } from '../context';
import { sql } from '../database/database';
import { computeKeyedHash, decryptText, encryptText } from '../security/secrets';
import { isRecipientRejection, sendMail, type Mail } from './smtp';

const RETRY_DELAY_SECONDS = 10;
const RETRY_PERIOD_SECONDS = 7 * 24 * 3600;

/** Mail holds sign-in and invite codes, so the queue stores it encrypted. */
type MailPayload = { recipientHash: string; encryptedMail: string };

export const mailJob: Job<MailPayload> = {
    name: 'mail',
    concurrency: 10,
    expireInSeconds: 45,
    retryDelaySeconds: RETRY_DELAY_SECONDS,
    retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS,
    run: async ({ settings, logger }, { encryptedMail }) => {
        const mail = JSON.parse(await decryptText(settings, 'mail', encryptedMail)) as Mail;
        try {
            await sendMail(settings, mail);
        } catch (error) {
            if (!isRecipientRejection(error)) throw error;
            logger.warn({ error }, 'SMTP server permanently rejected the recipient');
        }
    },
};

function hashRecipient({ settings }: Context, address: string): string {
    return computeKeyedHash(settings, 'mail-recipient', address).toString('base64url');
}

/** Queues `mail` durably. Urgent mail goes ahead of a backlog, such as a school's invites. */
export async function enqueueMail(
    context: Context,
    mail: Mail,
    { isUrgent = false } = {},
): Promise<void> {
    const payload = {
        recipientHash: hashRecipient(context, mail.to),
        encryptedMail: await encryptText(context.settings, 'mail', JSON.stringify(mail)),
    };
    await enqueueJob(context, mailJob, payload, isUrgent ? 1 : 0);
}

export async function deleteQueuedMail(context: Context, address: string): Promise<void> {
    await context.database.query(sql`
        DELETE FROM pgboss.job
        WHERE name = ${mailJob.name} AND data ->> 'recipientHash' = ${hashRecipient(context, address)}
    `);
}
