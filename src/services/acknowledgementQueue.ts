import { AppState } from 'react-native';
import { MAX_NOTIFICATION_BATCH_SIZE } from '../../contract/notification';
import { useSessionStore } from '../state/sessionStore';
import { acknowledgeNotifications } from './notificationsApi';

const MIN_DELAY_MS = 500;
/** Spreads the requests of a whole school's guardians after the bell. */
const JITTER_MS = 2500;

const pendingSequences = new Set<number>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

export function flushAcknowledgements(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const sequences = [...pendingSequences];
    pendingSequences.clear();
    if (sequences.length === 0 || !useSessionStore.getState().session) return;
    // After a failure they stay undelivered, and the next fetch of the feed queues them again.
    acknowledgeNotifications({ sequences }).catch(() => {});
}

export function enqueueAcknowledgements(sequences: number[]): void {
    if (pendingSequences.size + sequences.length > MAX_NOTIFICATION_BATCH_SIZE)
        flushAcknowledgements();
    sequences.forEach((sequence) => pendingSequences.add(sequence));
    // Timers do not fire while a phone app is in the background.
    if (AppState.currentState === 'background') flushAcknowledgements();
    else flushTimer ??= setTimeout(flushAcknowledgements, MIN_DELAY_MS + Math.random() * JITTER_MS);
}
