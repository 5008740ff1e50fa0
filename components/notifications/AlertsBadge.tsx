import type { ReactNode } from 'react';
import { useUnreadNotificationCount } from '../../hooks/use-notification-feed';
import CountBadge from '../ui/CountBadge';

export default function AlertsBadge(): ReactNode {
    return <CountBadge count={useUnreadNotificationCount()} />;
}
