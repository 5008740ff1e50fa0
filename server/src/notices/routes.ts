import { noticeEndpoints } from '../../../contract/notices';
import { listWithheldUserIds } from '../access/restricted-employees';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { listAudienceOptions } from './audiences';
import {
    findReceivedNotice,
    findSentNotice,
    listSentNotices,
    listUnreadRecipients,
} from './queries';
import { sendNotice } from './rules';

export const noticeRoutes = [
    defineRoute(noticeEndpoints.sendNotice, ({ context, actor, input }) =>
        sendNotice(context, actor, input),
    ),

    defineRoute(noticeEndpoints.listSentNotices, ({ context, actor }) =>
        listSentNotices(context, actor),
    ),

    defineRoute(noticeEndpoints.getSentNotice, async ({ context, actor, input }) => {
        const notice = requireFound(await findSentNotice(context, actor, input.noticeId), 'notice');
        const withheldIds = await listWithheldUserIds(context, actor);
        const unreadRecipients = (await listUnreadRecipients(context, notice.id)).map(
            (recipient) =>
                withheldIds.includes(recipient.guardianId)
                    ? { ...recipient, phone: null }
                    : recipient,
        );
        return { ...notice, unreadRecipients };
    }),

    defineRoute(noticeEndpoints.listAudienceOptions, ({ context, actor }) =>
        listAudienceOptions(context, actor.schoolId),
    ),

    defineRoute(noticeEndpoints.getReceivedNotice, async ({ context, actor, input }) =>
        requireFound(await findReceivedNotice(context, actor.userId, input.noticeId), 'notice'),
    ),
];
