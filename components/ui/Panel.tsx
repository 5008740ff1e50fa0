import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../../src/theme';
import AppText from './AppText';
import WrapRow from './WrapRow';

type Props = ViewProps & {
    title?: string;
    /** Shown at the end of the title's line. */
    accessory?: ReactNode;
};

/** The opaque cream card that holds a screen's content. */
export default function Panel({
    title,
    accessory,
    style,
    children,
    ...viewProps
}: Props): ReactNode {
    return (
        <View style={[styles.panel, style]} {...viewProps}>
            {title !== undefined && (
                <WrapRow style={styles.header}>
                    <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                    {accessory}
                </WrapRow>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: shadows.low,
    },
    header: { justifyContent: 'space-between' },
    title: { flexShrink: 1 },
});
