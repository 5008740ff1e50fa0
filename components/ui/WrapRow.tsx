import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../src/theme';

/** Lays chips, pills or buttons side by side, and wraps them when they do not fit. */
export default function WrapRow({ style, ...viewProps }: ViewProps): ReactNode {
    return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
