import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeaderButtons } from '../../hooks/use-header-buttons';
import { useIdentity } from '../../hooks/use-identity';
import { closeScreen } from '../../src/navigation/navigate';
import { colors, sizes, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import RoundButton from '../ui/RoundButton';

type Props = {
    title: string;
    titleLineCount?: number;
    overline?: string;
    hasBackButton: boolean;
    isWide?: boolean;
    isCentered: boolean;
    /** The actions opposite Back. */
    children: ReactNode;
};

export default function TaskHeader({
    title,
    titleLineCount,
    overline,
    hasBackButton,
    isWide,
    isCentered,
    children,
}: Props): ReactNode {
    const { school } = useIdentity();
    const [actionWidth, setActionWidth] = useState(0);
    useHeaderButtons({ hasBackButton, actionWidth, isWide });
    return (
        <View style={styles.header}>
            <View style={isCentered && styles.side}>
                {hasBackButton && (
                    <RoundButton icon="chevron-left" label="Back" onPress={closeScreen} />
                )}
            </View>
            <View style={styles.titles}>
                <AppText
                    variant="overline"
                    color={colors.navy}
                    isCentered={isCentered}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.5}
                >
                    {overline ?? school.name}
                </AppText>
                <AppText
                    variant="title"
                    role="heading"
                    isCentered={isCentered}
                    numberOfLines={titleLineCount}
                    maxFontSizeMultiplier={1.5}
                >
                    {title}
                </AppText>
            </View>
            <View style={styles.side}>
                <View
                    style={styles.actions}
                    onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
                >
                    {children}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: 64,
        paddingVertical: spacing.sm,
    },
    side: { alignItems: 'flex-start', minWidth: sizes.target },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: { flex: 1 },
});
