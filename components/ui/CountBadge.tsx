import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../src/theme';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

type Props = { count: number };

/** Paper's Badge has a fixed height, which clips its count under large text. */
export default function CountBadge({ count }: Props): ReactNode {
    if (count === 0) return null;
    return (
        <View style={styles.badge}>
            <AppText
                color={colors.white}
                isCentered
                maxFontSizeMultiplier={1.3}
                style={styles.count}
            >
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignSelf: 'center',
        minWidth: 20,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: tones.danger.foreground,
    },
    count: { fontSize: 12, lineHeight: 20, fontWeight: '700' },
});
