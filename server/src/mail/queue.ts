import { enqueueJob, enqueueJobs, type Job } from '../background/jobs';
import type { Context } from '../context';
import { sql } from '../database/database';
import { computeKeyedHash, decryptText, encryptText } from '../security/secrets';
import { isRecipientRejection, sendMail, type Mail } from './smtp';

const RETRY_DELAY_SECONDS = 10;
const RETRY_PERIOD_SECONDS = 7 * 24 * 3600;

/** Mail holds sign-in and invite codes, so the queue stores it encrypted. */
type MailPayload = { recipientHash: string; encryptedMail: string };

/** Retries for long enough to outlast an SMTP outage. */
export const MAIL_JOB_OPTIONS = {
    concurrency: 10,
    expireInSeconds: 45,
    retryDelaySeconds: RETRY_DELAY_SECONDS,
    retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS,
};

/** For a job's `run`: rejects only if a retry could succeed. */
export async function deliverMail({ settings, logger }: Context, mail: Mail): Promise<void> {
    try {
        await sendMail(settings, mail);
    } catch (error) {
        if (!isRecipientRejection(error)) throw error;
        logger.warn({ error }, 'SMTP server permanently rejected the recipient');
    }
}

export const mailJob: Job<MailPayload> = {
    name: 'mail',
    ...MAIL_JOB_OPTIONS,
    run: async (context, { encryptedMail }) => {
        const json = await decryptText(context.settings, 'mail', encryptedMail);
        await deliverMail(context, JSON.parse(json) as Mail);
    },
};

function hashRecipient({ settings }: Context, address: string): string {
    return computeKeyedHash(settings, 'mail-recipient', address).toString('base64url');
}

async function buildPayload(context: Context, mail: Mail): Promise<MailPayload> {
    return {
        recipientHash: hashRecipient(context, mail.to),
        encryptedMail: await encryptText(context.settings, 'mail', JSON.stringify(mail)),
    };
}

/** Queues `mail` durably. Urgent mail goes ahead of a backlog, such as a school's invites. */
export async function enqueueMail(
    context: Context,
    mail: Mail,
    { isUrgent = false } = {},
): Promise<void> {
    await enqueueJob(context, mailJob, await buildPayload(context, mail), isUrgent ? 1 : 0);
}

/** Queues all of `mails` durably, in one statement. */
export async function enqueueMails(context: Context, mails: readonly Mail[]): Promise<void> {
    const payloads = await Promise.all(mails.map((mail) => buildPayload(context, mail)));
    await enqueueJobs(context, mailJob, payloads);
}

export async function deleteQueuedMail(context: Context, address: string): Promise<void> {
    await context.database.query(sql`
        DELETE FROM pgboss.job
        WHERE name = ${mailJob.name} AND data ->> 'recipientHash' = ${hashRecipient(context, address)}
    `);
}
