import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones, type Tone } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon, { type IconName } from '../ui/Icon';

type Props = { icon: IconName; text: string; tone?: Tone; isStrong?: boolean };

/** One line of a ward's summary. */
export default function WardFact({ icon, text, tone, isStrong }: Props): ReactNode {
    const toneColor = tone && tones[tone].foreground;
    return (
        <View style={styles.row}>
            <Icon name={icon} size={20} color={toneColor ?? colors.goldDark} />
            <AppText variant={isStrong ? 'strong' : 'body'} color={toneColor} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
    text: { flexShrink: 1 },
});
