import NoticeScreen from '../../../app/guardian/notice';
import AlertsScreen from '../../../app/shared/alerts';
import MessagesScreen from '../../../app/shared/messages';
import NewMessageScreen from '../../../app/shared/new-message';
import ThreadScreen from '../../../app/shared/thread';
import AlertParentsScreen from '../../../app/staff/alert-parents';
import SentNoticeScreen from '../../../app/staff/sent-notice';
import MessagesBadge from '../../../components/messages/MessagesBadge';
import AlertsBadge from '../../../components/notifications/AlertsBadge';
import CommunicationEffect from '../../../components/notifications/CommunicationEffect';
import { ALL_ROLES, STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type CommunicationParams = {
    Messages: undefined;
    NewMessage: undefined;
    Thread: { threadId: string };
    Alerts: undefined;
    Notice: { noticeId: string };
    AlertParents: { studentId?: string } | undefined;
    SentNotice: { noticeId: string };
};

export const communicationRoutes: RouteGroup = {
    SessionEffect: CommunicationEffect,
    screens: [
        {
            name: 'Alerts',
            title: 'Alerts',
            path: 'alerts',
            roles: ALL_ROLES,
            component: AlertsScreen,
            Badge: AlertsBadge,
        },
        {
            name: 'Messages',
            title: 'Messages',
            path: 'messages',
            roles: ALL_ROLES,
            component: MessagesScreen,
            Badge: MessagesBadge,
        },
        {
            name: 'NewMessage',
            title: 'New message',
            path: 'new-message',
            roles: ALL_ROLES,
            component: NewMessageScreen,
        },
        {
            name: 'Thread',
            title: 'Conversation',
            path: 'messages/:threadId',
            roles: ALL_ROLES,
            component: ThreadScreen,
        },
        {
            name: 'Notice',
            title: 'School notice',
            path: 'notices/:noticeId',
            roles: ['guardian'],
            component: NoticeScreen,
        },
        {
            name: 'AlertParents',
            title: 'Alert parents',
            path: 'alert-parents',
            roles: STAFF_ROLES,
            component: AlertParentsScreen,
        },
        {
            name: 'SentNotice',
            title: 'Sent notice',
            path: 'alert-parents/:noticeId',
            roles: STAFF_ROLES,
            component: SentNoticeScreen,
        },
    ],
};
