import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { transmitMessage } from '../../src/services/messageOutbox';
import { requestConfirmation } from '../../src/state/confirmationStore';
import {
    removeUnsentMessage,
    useOutboxStore,
    type UnsentMessage,
} from '../../src/state/outboxStore';
import { spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import WrapRow from '../ui/WrapRow';
import Bubble from './Bubble';

type Props = { message: UnsentMessage };

async function discardMessage({ id }: UnsentMessage): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: 'Discard this message?',
        message: 'It has not been sent.',
        confirmLabel: 'Discard',
        isDestructive: true,
    });
    if (isConfirmed) removeUnsentMessage(id);
}

export default function UnsentMessageRow({ message }: Props): ReactNode {
    const isSending = useOutboxStore(({ sendingIds }) => sendingIds.includes(message.id));
    if (isSending)
        return <Bubble isOwn body={message.body} footnote="Sending" footnoteIcon="clock-outline" />;
    return (
        <View>
            <Bubble isOwn body={message.body} footnote="Not sent" footnoteIcon="alert-circle" />
            <WrapRow style={styles.actions}>
                <AppButton
                    label="Discard"
                    variant="text"
                    size="compact"
                    onPress={() => discardMessage(message)}
                />
                <AppButton
                    label="Send again"
                    icon="refresh"
                    variant="danger"
                    size="compact"
                    onPress={() => transmitMessage(message)}
                />
            </WrapRow>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { justifyContent: 'flex-end', paddingVertical: spacing.xs },
});
