import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useScrollEdge } from '../../hooks/use-scroll-edge';
import { spacing } from '../../src/theme';
import ContentColumn from './ContentColumn';

type Props = Pick<ScrollViewProps, 'refreshControl'> & { isWide?: boolean; children: ReactNode };

export default function ScrollColumn({ isWide, refreshControl, children }: Props): ReactNode {
    const scrollEdgeProps = useScrollEdge();
    return (
        // Focusable, so that a keyboard can scroll content that has no controls.
        <ScrollView
            {...scrollEdgeProps}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
        >
            <ContentColumn isWide={isWide}>{children}</ContentColumn>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
