import { invalidateAllQueries, invalidateTopics } from './queryClient';
import { refreshAccount } from './sessionLifecycle';
import { getSocket, subscribeToSocket } from './socket';

const ACCOUNT_RETRY_DELAY_MS = 5000;

/** Refetches the account and the queries that socket events outdate. Returns the function that stops it. */
export function startDataRefresh(): () => void {
    const socket = getSocket();
    let accountTimer: ReturnType<typeof setTimeout> | undefined;

    /** A failure leaves the cached account, so it is retried without a toast. */
    function refreshAccountSilently(): void {
        clearTimeout(accountTimer);
        if (!socket.connected) return;
        refreshAccount().catch(() => {
            accountTimer = setTimeout(refreshAccountSilently, ACCOUNT_RETRY_DELAY_MS);
        });
    }

    const unsubscribers = [
        subscribeToSocket('connect', () => {
            refreshAccountSilently();
            void invalidateAllQueries();
        }),
        subscribeToSocket('pickup:update', () => void invalidateTopics(['pickup_status'])),
        subscribeToSocket('data:changed', ({ topics }) => {
            if (topics.includes('account')) refreshAccountSilently();
            void invalidateTopics(topics);
        }),
    ];
    return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        clearTimeout(accountTimer);
    };
}
