import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useFocusTrap } from '../../src/device/keyboard';
import { colors, radii, spacing } from '../../src/theme';
import AppText from './AppText';
import WrapRow from './WrapRow';

const MAX_WIDTH = 460;
const WINDOW_WIDTH_FRACTION = 0.92;

type Props = { title: string; onDismiss: () => void; actions: ReactNode; children: ReactNode };

/** A centred dialog. It is open for as long as it is mounted. */
export default function AppDialog({ title, onDismiss, actions, children }: Props): ReactNode {
    const dialogRef = useFocusTrap(onDismiss);
    const [visibleHeight, setVisibleHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const isScrollable = contentHeight > visibleHeight;
    const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_FRACTION, MAX_WIDTH);
    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
                <View
                    ref={dialogRef}
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    style={styles.frame}
                >
                    <AppText
                        variant="title"
                        role="heading"
                        aria-level={2}
                        maxFontSizeMultiplier={1.5}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        onLayout={({ nativeEvent }) =>
                            setVisibleHeight(Math.ceil(nativeEvent.layout.height))
                        }
                        onContentSizeChange={(_width, height) =>
                            setContentHeight(Math.floor(height))
                        }
                        style={isScrollable && styles.scrollEdges}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                    <WrapRow style={styles.actions}>{actions}</WrapRow>
                </View>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    // On iOS, Paper applies `maxWidth` and `maxHeight` to an inner view, relative to the dialog itself.
    dialog: {
        alignSelf: 'center',
        flexShrink: 1,
        maxHeight: '100%',
        marginHorizontal: 0,
        marginVertical: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    frame: { flexShrink: 1, marginTop: spacing.xl },
    title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    scrollEdges: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    actions: { justifyContent: 'flex-end', padding: spacing.lg },
});
