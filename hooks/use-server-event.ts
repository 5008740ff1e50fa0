import { useEffect, useEffectEvent } from 'react';
import type { ServerEvents } from '../contract/realtime';
import { subscribeToSocket } from '../src/services/socket';

export function useServerEvent<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
): void {
    const handleEvent = useEffectEvent(listener);
    useEffect(() => subscribeToSocket(event, (payload) => handleEvent(payload)), [event]);
}
