import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { useScrollEdge } from '../../hooks/use-scroll-edge';
import { colors, radii, spacing, tones } from '../../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import PullToRefresh from './PullToRefresh';
import Touchable from './Touchable';

const CHEVRON_SIZE = 22;

export type Column<Item> = {
    title: string;
    /** The column's share of the width. Defaults to 1. */
    flex?: number;
    renderCell: (item: Item) => ReactNode;
};

type Props<Item> = {
    items: readonly Item[];
    getKey: (item: Item) => string;
    /** The row on a phone, usually a `ListRow`. */
    renderRow: (item: Item) => ReactNode;
    /** The table at desk width. Without it, rows are used at every width. */
    columns?: Column<Item>[];
    /** Makes a whole row pressable, so it must then hold no buttons. */
    onPressItem?: (item: Item) => void;
    /** Scrolls with the list. */
    header?: ReactNode;
    footer?: ReactNode;
    emptyState: ReactElement;
    isHighlighted?: (item: Item) => boolean;
    onEndReached?: () => void;
};

function renderCells<Item>(
    columns: Column<Item>[],
    getContent: (column: Column<Item>) => ReactNode,
    trailing: ReactNode,
): ReactNode {
    return (
        <View style={styles.cells}>
            {columns.map((column) => {
                const content = getContent(column);
                return (
                    <View key={column.title} style={[styles.cell, { flex: column.flex ?? 1 }]}>
                        {typeof content === 'object' ? content : <AppText>{content}</AppText>}
                    </View>
                );
            })}
            {trailing}
        </View>
    );
}

/** A virtualised list on one cream card. Its screen sets `hasOwnScroll`. */
export default function DataList<Item>({
    items,
    getKey,
    renderRow,
    columns,
    onPressItem,
    header,
    footer,
    emptyState,
    isHighlighted,
    onEndReached,
}: Props<Item>): ReactNode {
    const tableColumns = useIsDeskWidth() ? columns : undefined;
    const scrollEdgeProps = useScrollEdge();

    function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
        const style = [
            styles.row,
            index === 0 && !tableColumns && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
            isHighlighted?.(item) && styles.highlightedRow,
        ];
        const content = tableColumns
            ? renderCells(
                  tableColumns,
                  (column) => column.renderCell(item),
                  onPressItem && (
                      <Icon name="chevron-right" size={CHEVRON_SIZE} color={colors.goldDark} />
                  ),
              )
            : renderRow(item);
        if (!onPressItem)
            return (
                <View style={style} testID="list-row">
                    {content}
                </View>
            );
        return (
            <Touchable style={style} testID="list-row" onPress={() => onPressItem(item)}>
                {content}
            </Touchable>
        );
    }

    return (
        <FlashList
            {...scrollEdgeProps}
            data={items}
            keyExtractor={getKey}
            renderItem={renderItem}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            tabIndex={0}
            refreshControl={<PullToRefresh />}
            contentContainerStyle={styles.content}
            onEndReached={onEndReached}
            ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
            ListEmptyComponent={emptyState}
            ListHeaderComponent={
                <>
                    {header ? <View style={styles.header}>{header}</View> : null}
                    {tableColumns && items.length > 0 && (
                        <View style={[styles.row, styles.firstRow, styles.titleRow]}>
                            {renderCells(
                                tableColumns,
                                ({ title }) => (
                                    <AppText variant="overline">{title}</AppText>
                                ),
                                onPressItem && <View style={styles.chevronSpace} />,
                            )}
                        </View>
                    )}
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    row: {
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    highlightedRow: { backgroundColor: tones.warning.background },
    footer: { gap: spacing.md, paddingTop: spacing.md },
    titleRow: { backgroundColor: colors.inset },
    cells: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    chevronSpace: { width: CHEVRON_SIZE },
    cell: { alignItems: 'flex-start' },
});
