import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../contract/messages';
import { saveDraft, useOutboxStore } from '../../src/state/outboxStore';
import { colors, radii, sizes, spacing, tones, typography } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import LengthCounter from './LengthCounter';
import QuickReplies from './QuickReplies';

const MAX_VISIBLE_LINE_COUNT = 5;

type Props = { draftKey: string; quickReplies: string[]; onSend: (body: string) => void };

export default function Composer({ draftKey, quickReplies, onSend }: Props): ReactNode {
    const draft = useOutboxStore(({ draftsByKey }) => draftsByKey[draftKey] ?? '');
    const body = draft.trim();
    // The input has no `maxLength`, which would silently cut a pasted text.
    const canSend = body.length > 0 && body.length <= MAX_MESSAGE_LENGTH;

    function sendDraft(): void {
        onSend(body);
        saveDraft(draftKey, '');
    }

    return (
        <View style={styles.composer}>
            {draft === '' && <QuickReplies replies={quickReplies} onSend={onSend} />}
            <LengthCounter length={body.length} />
            <View style={styles.row}>
                <View style={styles.field}>
                    {/* An invisible copy sizes the field, so that it grows alike on every platform. */}
                    <AppText
                        aria-hidden
                        numberOfLines={MAX_VISIBLE_LINE_COUNT}
                        style={[styles.text, styles.sizer]}
                    >
                        {`${draft} `}
                    </AppText>
                    <TextInput
                        multiline
                        aria-label="Message"
                        placeholder="Message"
                        placeholderTextColor={colors.textTertiary}
                        textAlignVertical="top"
                        value={draft}
                        onChangeText={(text) => saveDraft(draftKey, text)}
                        style={[styles.text, StyleSheet.absoluteFill]}
                    />
                </View>
                <Touchable
                    aria-label="Send"
                    disabled={!canSend}
                    onPress={sendDraft}
                    style={[styles.sendButton, !canSend && styles.disabled]}
                >
                    <Icon name="send" color={canSend ? colors.white : colors.textTertiary} />
                </Touchable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: spacing.sm, paddingBottom: spacing.md },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    field: {
        flex: 1,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.goldDark,
        backgroundColor: colors.white,
    },
    text: {
        ...typography.body,
        color: colors.text,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.tile,
    },
    sizer: { opacity: 0 },
    sendButton: {
        width: sizes.target + spacing.xs,
        height: sizes.target + spacing.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.navy,
    },
    disabled: { backgroundColor: tones.neutral.background },
});
