import { create } from 'zustand';
import type { StoredAction } from '../services/offlineQueueStorage';

export type OfflineQueueState = {
    /** The signed-in account's unsent actions, oldest first. */
    waitingActions: StoredAction[];
    /** Accepted by the server, but not yet reflected in the queries on screen. */
    acceptedActions: StoredAction[];
    /** Shown until they are dismissed. */
    refusedActions: StoredAction[];
    /** The last attempt to send failed, and another is scheduled. */
    isRetrying: boolean;
};

export const useOfflineQueueStore = create<OfflineQueueState>(() => ({
    waitingActions: [],
    acceptedActions: [],
    refusedActions: [],
    isRetrying: false,
}));
