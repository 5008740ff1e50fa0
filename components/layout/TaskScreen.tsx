import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIdentity } from '../../hooks/use-identity';
import { closeScreen } from '../../src/navigation/navigate';
import { colors, sizes, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import PullToRefresh from '../ui/PullToRefresh';
import RoundButton from '../ui/RoundButton';
import Backdrop from './Backdrop';
import ContentColumn from './ContentColumn';
import ScrollColumn from './ScrollColumn';

export type TaskScreenProps = {
    title: string;
    titleLineCount?: number;
    /** The small capitals over the title. Defaults to the school's name. */
    overline?: string;
    /** A `RoundButton` opposite Back. */
    headerAction?: ReactNode;
    /** Pinned under the content, within a thumb's reach. */
    footer?: ReactNode;
    isWide?: boolean;
    /** Set when a child, such as a virtualised list, does its own scrolling. */
    hasOwnScroll?: boolean;
    /** Adds pull to refresh, for a screen of live data. */
    isRefreshable?: boolean;
    children: ReactNode;
};

/** The gold screen on which a task is done. */
export default function TaskScreen({
    title,
    titleLineCount,
    overline,
    headerAction,
    footer,
    isWide,
    hasOwnScroll,
    isRefreshable,
    children,
}: TaskScreenProps): ReactNode {
    const { school } = useIdentity();
    const isOnStack = useNavigationState((state) => state.type === 'stack');
    const insets = useSafeAreaInsets();
    return (
        <Backdrop ground="gold">
            <ContentColumn isWide={isWide} style={styles.header}>
                <View style={styles.headerSide}>
                    {isOnStack && (
                        <RoundButton icon="chevron-left" label="Back" onPress={closeScreen} />
                    )}
                </View>
                <View style={styles.fill}>
                    <AppText variant="overline" color={colors.navy} isCentered numberOfLines={1}>
                        {overline ?? school.name}
                    </AppText>
                    <AppText
                        variant="title"
                        role="heading"
                        isCentered
                        numberOfLines={titleLineCount}
                        maxFontSizeMultiplier={1.5}
                    >
                        {title}
                    </AppText>
                </View>
                <View style={styles.headerSide}>{headerAction}</View>
            </ContentColumn>
            {hasOwnScroll ? (
                <ContentColumn isWide={isWide} style={styles.fill}>
                    {children}
                </ContentColumn>
            ) : (
                <ScrollColumn
                    isWide={isWide}
                    refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
                >
                    {children}
                </ScrollColumn>
            )}
            {footer ? <ContentColumn style={styles.footer}>{footer}</ContentColumn> : null}
            {isOnStack && <View style={{ height: insets.bottom }} />}
        </Backdrop>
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
    headerSide: { minWidth: sizes.target },
    fill: { flex: 1 },
    footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
