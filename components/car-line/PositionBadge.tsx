import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../src/theme';
import AppText from '../ui/AppText';

type Props = { position: number };

export default function PositionBadge({ position }: Props): ReactNode {
    return (
        <View style={styles.badge}>
            <AppText variant="title" color={colors.goldPage} style={styles.figure}>
                {position}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: sizes.target,
        minHeight: sizes.target,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.control,
        backgroundColor: colors.navy,
    },
    figure: { fontVariant: ['tabular-nums'] },
});
