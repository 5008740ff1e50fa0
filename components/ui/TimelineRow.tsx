import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type Props = { time: string; label: string; detail?: string | null; icon: IconName; tone: Tone };

/** A time, what happened or is due then, and its status. For timelines and stops. */
export default function TimelineRow({ time, label, detail, icon, tone }: Props): ReactNode {
    return (
        <View style={styles.row}>
            <AppText variant="caption" color={colors.goldDark} style={styles.time}>
                {time}
            </AppText>
            <View style={styles.text}>
                <AppText variant="strong">{label}</AppText>
                {detail ? <AppText variant="caption">{detail}</AppText> : null}
            </View>
            <Icon name={icon} color={tones[tone].foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
    time: { minWidth: 58, maxWidth: '30%', fontWeight: '800', fontVariant: ['tabular-nums'] },
    text: { flex: 1 },
});
