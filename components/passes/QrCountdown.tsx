import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QR_PERIOD_MS } from '../../contract/passes';
import { useServerTime } from '../../hooks/use-server-time';
import { colors, radii, spacing } from '../../src/theme';
import AppText from '../ui/AppText';

export default function QrCountdown(): ReactNode {
    const remainingMs = QR_PERIOD_MS - (useServerTime(1000) % QR_PERIOD_MS);
    return (
        <View style={styles.countdown}>
            <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * remainingMs) / QR_PERIOD_MS}%` }]} />
            </View>
            <AppText variant="caption" isCentered>{`New code in ${remainingMs / 1000} s`}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    countdown: { gap: spacing.xs },
    track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
    bar: { height: spacing.xs, backgroundColor: colors.navy },
});
