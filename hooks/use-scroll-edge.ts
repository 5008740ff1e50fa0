import { useState } from 'react';
import { StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';
import { colors } from '../src/theme';

type ScrollEdgeProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
    style: ViewStyle;
};

/** Props that give a scroll view a line along its top edge while content is scrolled under it. */
export function useScrollEdge(): ScrollEdgeProps {
    const [isScrolled, setIsScrolled] = useState(false);
    return {
        onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
        scrollEventThrottle: 16,
        style: isScrolled ? styles.visibleEdge : styles.hiddenEdge,
    };
}

const styles = StyleSheet.create({
    hiddenEdge: { borderTopWidth: 1, borderTopColor: 'transparent' },
    visibleEdge: { borderTopWidth: 1, borderTopColor: colors.divider },
});
