import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    icon?: IconName;
    /** `button` is for a chip that opens a chooser. */
    role?: 'radio' | 'checkbox' | 'button';
    accessibilityLabel?: string;
};

export default function OptionChip({
    label,
    isSelected,
    onPress,
    icon,
    role = 'radio',
    accessibilityLabel,
}: Props): ReactNode {
    const color = isSelected ? colors.white : colors.navy;
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel ?? label}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={() => onPress()}
            style={[styles.chip, isSelected && styles.selected]}
        >
            {icon && <Icon name={icon} size={18} color={color} />}
            <AppText variant="strong" color={color} style={styles.label}>
                {label}
            </AppText>
            {role === 'button' && <Icon name="chevron-down" size={18} color={color} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        paddingHorizontal: spacing.md,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.goldDark,
        backgroundColor: colors.white,
    },
    selected: { borderColor: colors.navy, backgroundColor: colors.navy },
    label: { flexShrink: 1, fontSize: 14 },
});
