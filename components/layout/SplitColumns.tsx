import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { spacing } from '../../src/theme';

type Props = { first: ReactNode; second: ReactNode };

/** Two columns at desk width. On a phone, `second` follows `first`. */
export default function SplitColumns({ first, second }: Props): ReactNode {
    const isDeskWidth = useIsDeskWidth();
    const columnStyle = [styles.stack, isDeskWidth && styles.deskColumn];
    return (
        <View style={[styles.stack, isDeskWidth && styles.deskRow]}>
            <View style={columnStyle}>{first}</View>
            <View style={columnStyle}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
    deskRow: { flexDirection: 'row' },
    deskColumn: { flex: 1 },
});
