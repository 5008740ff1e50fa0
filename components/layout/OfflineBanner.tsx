import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/use-is-offline';
import { spacing, tones } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

export default function OfflineBanner(): ReactNode {
    if (!useIsOffline()) return null;
    return (
        <View style={styles.banner} role="alert">
            <Icon name="cloud-off-outline" size={18} color={tones.warning.foreground} />
            <AppText variant="caption" color={tones.warning.foreground} style={styles.text}>
                You are offline
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        backgroundColor: tones.warning.background,
    },
    text: { flexShrink: 1, fontWeight: '700' },
});
