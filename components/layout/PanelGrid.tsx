import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';

type Props = { minColumnWidth: number; children: ReactNode };

/** Lays panels out in as many columns as fit, which on a phone is one. */
export default function PanelGrid({ minColumnWidth, children }: Props): ReactNode {
    return (
        <View style={styles.grid}>
            {Children.map(children, (panel) => (
                <View style={[styles.cell, { flexBasis: minColumnWidth }]}>{panel}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    cell: { flexGrow: 1, flexShrink: 1 },
});
