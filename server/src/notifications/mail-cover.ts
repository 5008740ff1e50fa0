import { DateTime } from 'luxon';
import { addMinutes } from '../../../contract/school-time';
import { formatList } from '../../../contract/text';
import { enqueueJobs, type Job } from '../background/jobs';
import type { Sweep } from '../background/sweeps';
import { runTransaction } from '../database/transaction';
import { deliverMail, MAIL_JOB_OPTIONS } from '../mail/queue';
import type { Mail } from '../mail/smtp';
import {
    listCoveredNotifications,
    settleMailCover,
    tryLockMailCover,
    type CoverBatch,
    type CoveredNotification,
} from './mail-cover-queries';
import { getNotificationSettings } from './settings-queries';

const ACKNOWLEDGEMENT_TIMEOUT_MINUTES = 1;

function formatEntry({ body, sentAt, timezone }: CoveredNotification): string {
    const localTime = DateTime.fromISO(sentAt, { zone: timezone });
    return `${localTime.toFormat('ccc d LLL, HH:mm', { locale: 'en' })}\n${body}`;
}

function buildCoverMail(to: string, notifications: CoveredNotification[], appUrl: string): Mail {
    const schoolNames = new Set(notifications.map(({ schoolName }) => schoolName));
    const paragraphs = [
        ...notifications.map(formatEntry),
        `Open Bellward for the latest: ${appUrl}`,
        'This came by e-mail because Bellward was not open on any of your devices. You can turn these e-mails off in Settings.',
    ];
    return {
        to,
        subject: `Dismissal update from ${formatList([...schoolNames])}`,
        text: paragraphs.join('\n\n'),
    };
}

/** The mail is built on each attempt, so that access lost during an SMTP outage still counts. */
export const mailCoverJob: Job<CoverBatch> = {
    name: 'mail-cover',
    ...MAIL_JOB_OPTIONS,
    run: async (context, batch) => {
        const { isMailCoverEnabled } = await getNotificationSettings(context, batch.authId);
        if (!isMailCoverEnabled) return;
        const notifications = await listCoveredNotifications(context, batch);
        const address = notifications[0]?.email;
        if (!address) return;
        await deliverMail(
            context,
            buildCoverMail(address, notifications, context.settings.PUBLIC_URL),
        );
    },
};

/** Nothing can wake a closed app, so what no device acknowledges in time goes out by e-mail. */
export const mailCoverSweep: Sweep = {
    name: 'mail-cover',
    intervalMs: 2000,
    run: (context) =>
        runTransaction(context, async (transaction) => {
            if (!(await tryLockMailCover(transaction))) return;
            const deadline = addMinutes(context.clock.now(), -ACKNOWLEDGEMENT_TIMEOUT_MINUTES);
            const batches = await settleMailCover(transaction, deadline);
            if (batches.length > 0) await enqueueJobs(transaction, mailCoverJob, batches);
        }),
};
