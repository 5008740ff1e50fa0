import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, spacing } from '../../src/theme';
import Backdrop from '../layout/Backdrop';
import BrandMark from '../layout/BrandMark';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

const MIN_HEIGHT_FOR_LARGE_BRAND = 740;

type Props = {
    overline?: string;
    title: string;
    message?: string;
    /** Keeps the brand to one line on every screen size, to leave room for a long form. */
    isDense?: boolean;
    children: ReactNode;
};

/** The navy screen with one cream card, on which people arrive before they have a role. */
export default function EntryScreen({
    overline,
    title,
    message,
    isDense,
    children,
}: Props): ReactNode {
    const insets = useSafeAreaInsets();
    const isLarge = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_BRAND && !isDense;
    return (
        <Backdrop ground="navy">
            <ScrollView
                role="main"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.content,
                    { paddingBottom: insets.bottom + spacing.md },
                ]}
            >
                <View style={[styles.brand, !isLarge && styles.inlineBrand]}>
                    <BrandMark size={isLarge ? 96 : 52} />
                    <View style={styles.wordmark}>
                        <AppText
                            variant="display"
                            color={colors.white}
                            allowFontScaling={false}
                            isCentered={isLarge}
                        >
                            Bellward
                        </AppText>
                        {!isDense && (
                            <AppText
                                variant={isLarge ? 'body' : 'caption'}
                                color={colors.goldGlow}
                                maxFontSizeMultiplier={1.3}
                                isCentered={isLarge}
                            >
                                Every child, safely handed over.
                            </AppText>
                        )}
                    </View>
                </View>
                <Panel style={styles.card}>
                    <View style={styles.introduction}>
                        {overline ? <AppText variant="overline">{overline}</AppText> : null}
                        <AppText variant="title" role="heading">
                            {title}
                        </AppText>
                        {message ? <AppText>{message}</AppText> : null}
                    </View>
                    {children}
                </Panel>
            </ScrollView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.md,
    },
    brand: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%', marginBottom: spacing.md },
    inlineBrand: { flexDirection: 'row', marginBottom: 0 },
    wordmark: { flexShrink: 1 },
    card: { width: '100%', maxWidth: 420, padding: spacing.xl, boxShadow: shadows.high },
    introduction: { gap: spacing.xs },
});
