import AlertsScreen from '../../../app/shared/alerts';
import AlertsBadge from '../../../components/notifications/AlertsBadge';
import CommunicationEffect from '../../../components/notifications/CommunicationEffect';
import { ALL_ROLES } from '../../../contract/roles';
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
    ],
};
