import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';

type Props = { replies: string[]; onSend: (body: string) => void };

export default function QuickReplies({ replies, onSend }: Props): ReactNode {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {replies.map((reply) => (
                <AppButton
                    key={reply}
                    label={reply}
                    accessibilityLabel={`Send: ${reply}`}
                    variant="outline"
                    size="compact"
                    onPress={() => onSend(reply)}
                    style={styles.reply}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Runs to the edges of the column, so that a cut-off reply shows that there are more.
    strip: { flexGrow: 0, marginHorizontal: -spacing.md },
    content: { gap: spacing.sm, paddingHorizontal: spacing.md },
    reply: { maxWidth: undefined, borderRadius: radii.pill, borderWidth: 1 },
});
