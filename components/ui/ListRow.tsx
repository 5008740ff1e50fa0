import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { colors, sizes, spacing } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** `trailing` moves under the text when it would leave less than this, as under large text. */
const MIN_TEXT_WIDTH = 120;

type Props = Pick<PressableProps, 'role' | 'aria-checked' | 'disabled' | 'testID'> & {
    title: string;
    subtitle?: string | null;
    icon?: IconName;
    /** Shown in place of `icon`, such as an avatar. */
    leading?: ReactNode;
    /** A pressable row shows a chevron by default. Put a button here only if the row is not pressable. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Shown under the subtitle. */
    children?: ReactNode;
};

export default function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    onPress,
    children,
    ...pressableProps
}: Props): ReactNode {
    const content = (
        <>
            {icon ? <IconTile icon={icon} /> : leading}
            <View style={styles.body}>
                <View style={styles.text}>
                    <AppText variant="strong">{title}</AppText>
                    {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                    {children}
                </View>
                {trailing ?? (onPress && <Icon name="chevron-right" color={colors.goldDark} />)}
            </View>
        </>
    );
    if (!onPress)
        return (
            <View style={styles.row} testID={pressableProps.testID}>
                {content}
            </View>
        );
    return (
        <Touchable onPress={() => onPress()} style={styles.row} {...pressableProps}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.target },
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.md,
        rowGap: spacing.sm,
    },
    text: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: MIN_TEXT_WIDTH,
        gap: 2,
        alignItems: 'flex-start',
    },
});
