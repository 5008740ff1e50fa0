import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { colors, spacing } from '../../src/theme';
import PullToRefresh from '../ui/PullToRefresh';
import Backdrop from './Backdrop';
import ContentColumn from './ContentColumn';
import ScrollColumn from './ScrollColumn';
import TaskHeader from './TaskHeader';

export type TaskScreenProps = {
    title: string;
    titleLineCount?: number;
    /** The small capitals over the title. Defaults to the school's name. */
    overline?: string;
    /** A `RoundButton` opposite Back. */
    headerAction?: ReactNode;
    /** Pinned under the content, within a thumb's reach. A wide screen at a desk has it in the header. */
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
    headerAction,
    footer,
    isWide,
    hasOwnScroll,
    isRefreshable,
    children,
    ...headerProps
}: TaskScreenProps): ReactNode {
    const hasToolbar = useIsDeskWidth() && isWide;
    const isOnStack = useNavigationState((state) => state.type === 'stack');
    const insets = useSafeAreaInsets();
    return (
        <Backdrop ground="gold">
            <ContentColumn isWide={isWide}>
                <TaskHeader
                    {...headerProps}
                    hasBackButton={isOnStack}
                    isWide={isWide}
                    isCentered={!hasToolbar}
                >
                    {headerAction}
                    {hasToolbar && footer}
                </TaskHeader>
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
            {footer && !hasToolbar ? (
                <View style={styles.footerBar}>
                    <ContentColumn style={styles.footer}>{footer}</ContentColumn>
                </View>
            ) : null}
            {isOnStack && <View style={{ height: insets.bottom }} />}
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footerBar: { borderTopWidth: 1, borderTopColor: colors.divider },
    footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
