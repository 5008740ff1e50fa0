import { useEffect } from 'react';
import { announceAlert } from '../src/device/screen-reader';

/** Announces the `message` of a view with `role="alert"` when it appears or changes. */
export function useAlertAnnouncement(message: string | false | undefined): void {
    useEffect(() => {
        if (message) announceAlert(message);
    }, [message]);
}
