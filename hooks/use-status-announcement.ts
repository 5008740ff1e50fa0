import { useEffect } from 'react';
import { announceMessage } from '../src/device/screen-reader';

/** Announces `message` when it appears or changes. `aria-live` would leave out iOS. */
export function useStatusAnnouncement(message: string | false): void {
    useEffect(() => {
        if (message) announceMessage(message);
    }, [message]);
}
