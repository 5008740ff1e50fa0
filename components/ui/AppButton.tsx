import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const PALETTES = {
    solid: { foreground: colors.white, background: colors.navy, border: colors.navy },
    outline: { foreground: colors.navy, background: colors.white, border: colors.goldDark },
    text: { foreground: colors.navy, background: 'transparent', border: 'transparent' },
    success: {
        foreground: colors.white,
        background: tones.success.foreground,
        border: tones.success.foreground,
    },
    danger: {
        foreground: colors.white,
        background: tones.danger.foreground,
        border: tones.danger.foreground,
    },
    dangerOutline: {
        foreground: tones.danger.foreground,
        background: colors.white,
        border: tones.danger.foreground,
    },
};

const DISABLED_PALETTE = {
    ...tones.neutral,
    foreground: colors.textTertiary,
    border: tones.neutral.background,
};

type Props = {
    label: string;
    onPress: () => void;
    variant?: keyof typeof PALETTES;
    /** `gate` is for a gate or a driver's seat, and `compact` for a list row. */
    size?: 'compact' | 'regular' | 'gate';
    icon?: IconName;
    isBusy?: boolean;
    isDisabled?: boolean;
    /** Says what the button acts on when its label does not, as in "Clock in Maya Okafor". */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
};

/** Paper's Button keeps its label on one line, which clips it under large text. */
export default function AppButton({
    label,
    onPress,
    variant = 'solid',
    size = 'regular',
    icon,
    isBusy = false,
    isDisabled = false,
    accessibilityLabel,
    style,
}: Props): ReactNode {
    const { foreground, background, border } = isDisabled ? DISABLED_PALETTE : PALETTES[variant];
    return (
        <Touchable
            onPress={() => onPress()}
            disabled={isDisabled || isBusy}
            aria-busy={isBusy}
            aria-label={accessibilityLabel ?? label}
            style={[
                styles.button,
                styles[size],
                { backgroundColor: background, borderColor: border },
                style,
            ]}
        >
            {isBusy && <ActivityIndicator color={foreground} aria-hidden />}
            {!isBusy && icon && (
                <Icon name={icon} color={foreground} size={size === 'gate' ? 26 : 20} />
            )}
            <AppText
                variant={size === 'gate' ? 'title' : 'strong'}
                color={foreground}
                isCentered
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        maxWidth: '100%',
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
        borderWidth: 1.5,
    },
    compact: { paddingHorizontal: spacing.md },
    regular: { minHeight: 50, paddingHorizontal: spacing.lg },
    gate: { minHeight: sizes.gateTarget, paddingHorizontal: spacing.lg, borderRadius: radii.tile },
    label: { flexShrink: 1 },
});
