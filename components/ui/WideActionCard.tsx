import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = { title: string; subtitle: string; icon: IconName; onPress: () => void };

/** A home screen's main action. */
export default function WideActionCard({ title, subtitle, icon, onPress }: Props): ReactNode {
    return (
        <Touchable onPress={() => onPress()} style={styles.card}>
            <Icon name={icon} size={32} color={colors.goldPage} />
            <View style={styles.text}>
                <AppText variant="title" color={colors.white}>
                    {title}
                </AppText>
                <AppText variant="caption" color={colors.goldGlow}>
                    {subtitle}
                </AppText>
            </View>
            <Icon name="chevron-right" size={32} color={colors.gold} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1.5,
        borderColor: colors.gold,
        backgroundColor: colors.navyRaised,
        boxShadow: shadows.high,
    },
    text: { flex: 1 },
});
