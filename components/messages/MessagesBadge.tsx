import type { ReactNode } from 'react';
import { useThreads } from '../../hooks/use-threads';
import CountBadge from '../ui/CountBadge';

export default function MessagesBadge(): ReactNode {
    const { data: threads = [] } = useThreads();
    return <CountBadge count={threads.reduce((total, thread) => total + thread.unreadCount, 0)} />;
}
