import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import WrapRow from './WrapRow';

type Props = { time?: string; label: string; detail?: string | null; icon: IconName; tone: Tone };

/** A time, what happened or is due then, and its status. For timelines and stops. */
export default function TimelineRow({ time, label, detail, icon, tone }: Props): ReactNode {
    return (
        <View style={styles.row}>
            <WrapRow style={styles.body}>
                {time ? (
                    <AppText variant="caption" color={colors.goldDark} style={styles.time}>
                        {time}
                    </AppText>
                ) : null}
                <View style={styles.text}>
                    <AppText variant="strong">{label}</AppText>
                    {detail ? <AppText variant="caption">{detail}</AppText> : null}
                </View>
            </WrapRow>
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
    time: { minWidth: 58, fontWeight: '800', fontVariant: ['tabular-nums'] },
    // Under large text the time moves above the label.
    body: { flex: 1, columnGap: spacing.md, rowGap: 0 },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
