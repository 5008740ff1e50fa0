import { useOfflineQueueStore } from '../state/offlineQueueStore';
import { findActingUser, useSessionStore } from '../state/sessionStore';
import { ActionQueue, isWaiting } from './actionQueue';
import { sendAction } from './offlineQueueSender';
import type { ActionRequest, StoredAction } from './offlineQueueStorage';
import { invalidateAfterSave } from './queryClient';
import { subscribeToSocket } from './socket';
import { showErrorToast, showToast } from './toasts';

type AcceptanceListener = (action: StoredAction) => void;

const acceptanceListeners = new Set<AcceptanceListener>();
let activeQueue: ActionQueue | undefined;

/** Lets a cache apply an accepted action itself, in case the signal goes before its refetch. */
export function subscribeToAcceptedActions(listener: AcceptanceListener): () => void {
    acceptanceListeners.add(listener);
    return () => void acceptanceListeners.delete(listener);
}

/** Keeps `action` marked on its rows until the refetch ends, so that none flashes its old status. */
async function handleAcceptedAction(action: StoredAction): Promise<void> {
    const { setState } = useOfflineQueueStore;
    setState(({ acceptedActions }) => ({ acceptedActions: [...acceptedActions, action] }));
    acceptanceListeners.forEach((listener) => listener(action));
    await invalidateAfterSave();
    setState(({ acceptedActions }) => ({
        acceptedActions: acceptedActions.filter((other) => other !== action),
    }));
}

/** Replays the account's stored actions under its own `token`. Returns the function that stops it. */
export function startOfflineQueue(authId: string, token: string): () => void {
    const queue = new ActionQueue({
        authId,
        send: async (action) => {
            const conflicts = await sendAction(action, token);
            void (conflicts.length === 0 ? handleAcceptedAction(action) : invalidateAfterSave());
            return conflicts;
        },
        onActionsChange: (actions) =>
            useOfflineQueueStore.setState({
                waitingActions: actions.filter(isWaiting),
                refusedActions: actions.filter((action) => !isWaiting(action)),
            }),
        onRetryingChange: (isRetrying) => useOfflineQueueStore.setState({ isRetrying }),
    });
    activeQueue = queue;
    const unsubscribe = subscribeToSocket('connect', () => void queue.replay());
    void queue.replay();

    return () => {
        unsubscribe();
        queue.stop();
        activeQueue = undefined;
        useOfflineQueueStore.setState(useOfflineQueueStore.getInitialState());
    };
}

/** Queues `request` as the acting user. A failure to store it shows a toast. */
export async function enqueueAction(request: ActionRequest): Promise<void> {
    const user = findActingUser(useSessionStore.getState().session);
    if (!activeQueue || !user) return showToast('error', 'Sign in again to do this.');
    try {
        await activeQueue.enqueue(user.id, request);
    } catch {
        showToast('error', 'This was not saved. Free some space on this device and try again.');
    }
}

export function dismissRefusedActions(actions: StoredAction[]): void {
    activeQueue?.dismiss(actions).catch(showErrorToast);
}
