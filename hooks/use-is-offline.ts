import { useConnectionStore } from '../src/state/connectionStore';

export function useIsOffline(): boolean {
    return useConnectionStore((state) => state.status === 'offline');
}
