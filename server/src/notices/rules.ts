import { ApiError } from '../../../contract/errors';
import type { AudienceOption, NewNotice, SentNotice } from '../../../contract/notices';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { notifyRecipients } from '../notifications/send';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import type { Actor } from '../session/authenticate';
import { findAudienceOption, listAudienceGuardians, reachesViewOnlyGuardians } from './audiences';
import { findSentNotice, insertNotice, insertRecipients } from './queries';

const SEND_LIMIT: RateLimit = {
    name: 'notice-send',
    maxCount: 60,
    windowSeconds: 600,
    message: 'You have sent 60 notices in ten minutes. Wait a few minutes and try again.',
};

async function notifyAudience(
    transaction: Context,
    notice: NewNotice,
    option: AudienceOption,
): Promise<void> {
    const recipients = await listAudienceGuardians(transaction, option);
    if (recipients.length === 0)
        throw new ApiError('conflict', `${option.name} has no guardians to alert.`);
    const notifications = await notifyRecipients(
        transaction,
        recipients,
        { kind: 'notice', body: notice.body, subjectId: notice.noticeId },
        { includesViewOnly: reachesViewOnlyGuardians(notice.audience) },
    );
    await insertRecipients(transaction, notice.noticeId, notifications);
}

/** A repeated send returns the stored notice, and alerts nobody again. */
export async function sendNotice(
    context: Context,
    actor: Actor,
    notice: NewNotice,
): Promise<SentNotice> {
    if (notice.audience === 'school' && actor.role !== 'admin') {
        throw new ApiError('forbidden', 'Only the office can alert the whole school.');
    }
    const option = requireFound(
        await findAudienceOption(context, actor.schoolId, notice),
        notice.audience,
    );
    await consumeRateLimit(context, SEND_LIMIT, actor.userId);
    await runTransaction(context, async (transaction) => {
        const isNew = await insertNotice(transaction, actor, notice, option.name);
        if (isNew) await notifyAudience(transaction, notice, option);
    });
    const sentNotice = requireFound(
        await findSentNotice(context, actor, notice.noticeId),
        'notice',
    );
    // The first attempt's reply was lost, and the form was edited before this one.
    if (sentNotice.body !== notice.body || sentNotice.audienceName !== option.name) {
        throw new ApiError(
            'conflict',
            'Your earlier version was already sent. Send again to add this one.',
        );
    }
    return sentNotice;
}
