import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing } from '../../src/theme';

type Props = ViewProps & { isWide?: boolean };

/** Centres a screen's content and limits its width. */
export default function ContentColumn({ isWide, style, ...viewProps }: Props): ReactNode {
    return <View style={[styles.column, isWide && styles.wide, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    column: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.column,
        gap: spacing.md,
        paddingHorizontal: spacing.md,
    },
    wide: { maxWidth: sizes.wideColumn },
});
