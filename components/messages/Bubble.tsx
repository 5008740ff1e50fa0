import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon, { type IconName } from '../ui/Icon';

type Props = {
    body: string;
    isOwn: boolean;
    senderName?: string;
    /** The time or the delivery state, at the end of the text. */
    footnote: string;
    footnoteIcon?: IconName;
};

export default function Bubble({
    body,
    isOwn,
    senderName,
    footnote,
    footnoteIcon,
}: Props): ReactNode {
    const footnoteColor = isOwn ? colors.goldGlow : colors.textTertiary;
    return (
        <View
            accessible
            testID="message"
            style={[styles.bubble, isOwn ? styles.own : styles.received]}
        >
            {senderName ? (
                <AppText variant="caption" color={colors.goldDark} style={styles.sender}>
                    {senderName}
                </AppText>
            ) : null}
            <AppText selectable color={isOwn ? colors.white : colors.text} style={styles.body}>
                {body}
            </AppText>
            <View style={styles.footnote}>
                <AppText variant="caption" color={footnoteColor}>
                    {footnote}
                </AppText>
                {footnoteIcon && <Icon name={footnoteIcon} size={16} color={footnoteColor} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        maxWidth: '84%',
        marginTop: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
        boxShadow: shadows.low,
    },
    own: {
        alignSelf: 'flex-end',
        borderBottomRightRadius: spacing.xs,
        backgroundColor: colors.navy,
    },
    received: {
        alignSelf: 'flex-start',
        borderBottomLeftRadius: spacing.xs,
        backgroundColor: colors.card,
    },
    sender: { fontWeight: '800' },
    body: { textAlign: 'auto' },
    footnote: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-end',
        gap: spacing.xs,
    },
});
