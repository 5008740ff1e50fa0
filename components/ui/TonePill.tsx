import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type Props = { label: string; icon: IconName; tone: Tone };

export default function TonePill({ label, icon, tone }: Props): ReactNode {
    const { foreground, background } = tones[tone];
    return (
        <View style={[styles.pill, { backgroundColor: background }]}>
            <Icon name={icon} size={16} color={foreground} />
            <AppText variant="caption" color={foreground} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1, fontWeight: '700' },
});
