import { useShallow } from 'zustand/react/shallow';
import type { ActionKind, StoredAction } from '../src/services/offlineQueueStorage';
import { useOfflineQueueStore, type OfflineQueueState } from '../src/state/offlineQueueStore';
import { useIsOffline } from './use-is-offline';

function listPendingActions(state: OfflineQueueState): StoredAction[] {
    return [...state.acceptedActions, ...state.waitingActions];
}

function mapKindsByPickupId(state: OfflineQueueState): Map<string, ActionKind> {
    return new Map(
        listPendingActions(state).flatMap(({ kind, targets }) =>
            targets.map(({ pickupId }) => [pickupId, kind] as const),
        ),
    );
}

/** The queued actions that the data on screen does not yet reflect, oldest first. */
export function useWaitingActions(): StoredAction[] {
    return useOfflineQueueStore(useShallow(listPendingActions));
}

/** The kind of the latest of `useWaitingActions` for each pickup id. */
export function useWaitingKinds(): Map<string, ActionKind> {
    return useOfflineQueueStore(useShallow(mapKindsByPickupId));
}

/** Renders again only when this pickup's entry in `useWaitingKinds` changes. */
export function useWaitingKind(pickupId: string): ActionKind | undefined {
    return useOfflineQueueStore((state) => mapKindsByPickupId(state).get(pickupId));
}

/** The signed-in account's unsent actions. A class clock-in counts once for each child. */
export function useWaitingActionCount(): number {
    return useOfflineQueueStore(({ waitingActions }) =>
        waitingActions.reduce((count, { targets }) => count + targets.length, 0),
    );
}

/** False while actions are sent as fast as they are made, when a waiting mark would only flicker. */
export function useIsQueueDelayed(): boolean {
    const isOffline = useIsOffline();
    return useOfflineQueueStore(({ isRetrying }) => isRetrying) || isOffline;
}
