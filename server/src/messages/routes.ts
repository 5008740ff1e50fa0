import { messageEndpoints, sendMessageEvent } from '../../../contract/messages';
import { splitPage } from '../../../contract/paging';
import { requireGuardianAccess } from '../access/guardians';
import { defineRoute } from '../http/route';
import { defineEventHandler } from '../realtime/event-handler';
import { getStudentTeachers, listContacts } from './contact-queries';
import { listMessages } from './message-queries';
import { markThreadRead, requireThread, sendMessage } from './rules';
import { startThread } from './start-thread';
import { listThreads } from './thread-queries';
import { selectCallTarget, toThread } from './thread-view';

const PAGE_SIZE = 40;

export const messageRoutes = [
    defineRoute(messageEndpoints.listThreads, async ({ context, actor }) => {
        const rows = await listThreads(context, actor);
        return rows.filter((row) => row.lastMessage).map((row) => toThread(row, actor.role));
    }),

    defineRoute(messageEndpoints.startThread, async ({ context, actor, input }) => ({
        threadId: await startThread(context, actor, input),
    })),

    defineRoute(messageEndpoints.getThread, async ({ context, actor, input }) =>
        toThread(await requireThread(context, actor, input.threadId), actor.role),
    ),

    defineRoute(messageEndpoints.listMessages, async ({ context, actor, input }) => {
        await requireThread(context, actor, input.threadId);
        const { rows, nextBeforeSequence } = splitPage(
            await listMessages(context, input.threadId, PAGE_SIZE + 1, input.beforeSequence),
            PAGE_SIZE,
        );
        return { messages: rows, nextBeforeSequence };
    }),

    defineRoute(messageEndpoints.sendMessage, ({ context, actor, input }) =>
        sendMessage(context, actor, input),
    ),

    defineRoute(messageEndpoints.markThreadRead, ({ context, actor, input }) =>
        markThreadRead(context, actor, input),
    ),

    defineRoute(messageEndpoints.listContacts, ({ context, actor }) =>
        listContacts(context, actor),
    ),

    defineRoute(messageEndpoints.getWardCallTarget, async ({ context, actor, input }) => {
        await requireGuardianAccess(context, actor.userId, input.studentId);
        const teachers = await getStudentTeachers(context, input.studentId);
        return { callTarget: selectCallTarget(teachers, actor.role) };
    }),
];

export const messageEventHandlers = [
    defineEventHandler(sendMessageEvent, ({ context, actor, input }) =>
        sendMessage(context, actor, input),
    ),
];
