import { randomUUID } from 'expo-crypto';
import { sendMessageEvent, type Message, type Thread } from '../../contract/messages';
import {
    addUnsentMessage,
    removeUnsentMessage,
    setSending,
    type UnsentMessage,
} from '../state/outboxStore';
import { addToHistory } from './messageCache';
import { emitClientEvent } from './socket';
import { showErrorToast } from './toasts';

/** Shows a stored message in its thread, in place of its unsent copy if this device has one. */
export async function receiveMessage(message: Message): Promise<void> {
    await addToHistory(message);
    removeUnsentMessage(message.id);
}

/** Never retried automatically: "Running 10 minutes late" must not arrive an hour afterwards. */
export async function transmitMessage({
    id,
    threadId,
    senderId,
    body,
}: UnsentMessage): Promise<void> {
    setSending(id, true);
    try {
        await receiveMessage(
            await emitClientEvent(sendMessageEvent, senderId, { messageId: id, threadId, body }),
        );
    } catch (error) {
        showErrorToast(error);
    } finally {
        setSending(id, false);
    }
}

export function sendMessage(thread: Thread, body: string): Promise<void> {
    const message = { id: randomUUID(), threadId: thread.id, senderId: thread.viewerId, body };
    addUnsentMessage(message);
    return transmitMessage(message);
}
