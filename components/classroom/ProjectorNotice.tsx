import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { radii, spacing, tones, typography, type Tone } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon, { type IconName } from '../ui/Icon';

type Props = { tone: Tone; icon: IconName; text: string };

/** A callout that reads from across a room. */
export default function ProjectorNotice({ tone, icon, text }: Props): ReactNode {
    const { foreground, background } = tones[tone];
    const variant = useIsDeskWidth() ? 'display' : 'title';
    return (
        <View style={[styles.notice, { backgroundColor: background }]} role="alert">
            <Icon name={icon} size={typography[variant].lineHeight} color={foreground} />
            <AppText variant={variant} color={foreground} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
    },
    text: { flex: 1 },
});
