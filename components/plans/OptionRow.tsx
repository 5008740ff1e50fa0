import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../src/theme';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

type Props = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
    isSelected: boolean;
    isDisabled?: boolean;
    onPress: () => void;
    /** Shown under the row while it is selected. */
    children?: ReactNode;
};

/** One row of a radio group. */
export default function OptionRow({
    isSelected,
    isDisabled,
    children,
    ...rowProps
}: Props): ReactNode {
    const radioIcon = isSelected ? 'check-circle' : 'circle-outline';
    return (
        <View style={[styles.option, isSelected && styles.selected]}>
            <ListRow
                {...rowProps}
                role="radio"
                aria-checked={isSelected}
                disabled={isDisabled}
                trailing={
                    isDisabled ? (
                        <Icon name="cancel" size={26} color={colors.textTertiary} />
                    ) : (
                        <Icon
                            name={radioIcon}
                            size={26}
                            color={isSelected ? colors.navy : colors.goldDark}
                        />
                    )
                }
            />
            {isSelected && children}
        </View>
    );
}

const styles = StyleSheet.create({
    option: {
        gap: spacing.md,
        marginHorizontal: -spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.tile,
        borderWidth: 1.5,
        borderColor: 'transparent',
    },
    selected: { borderColor: colors.navy, backgroundColor: colors.white },
});
