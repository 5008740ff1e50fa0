import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Role } from '../../contract/roles';
import { RAIL_SECTIONS_BY_ROLE, TABS_BY_ROLE, type MenuEntry } from '../../src/navigation/menus';
import { openMenuScreen } from '../../src/navigation/navigate';
import { colors, radii, sizes, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import BrandMark from './BrandMark';
import ScreenBadge from './ScreenBadge';

const BRAND_HEIGHT = 72;

type Props = { role: Role; activeScreen: string | undefined };

/** Replaces the tab bar at desk width, and stays beside every screen. */
export default function SideRail({ role, activeScreen }: Props): ReactNode {
    const windowHeight = useWindowDimensions().height;
    const scrollViewRef = useRef<ScrollView>(null);
    const activeEntryRef = useRef<View>(null);
    const scrollOffsetRef = useRef(0);

    // A link or a reload can open a screen whose entry is scrolled out of view.
    useEffect(() => {
        activeEntryRef.current?.measureInWindow((_x, y, _width, height) => {
            if (y >= BRAND_HEIGHT && y + height <= windowHeight) return;
            scrollViewRef.current?.scrollTo({
                y: scrollOffsetRef.current + y - windowHeight / 2,
                animated: false,
            });
        });
    }, [activeScreen, windowHeight]);

    function renderEntry({ screen, label, icon }: MenuEntry): ReactNode {
        const isActive = screen === activeScreen;
        const color = isActive ? colors.navy : colors.card;
        return (
            <Touchable
                key={screen}
                ref={isActive ? activeEntryRef : undefined}
                role="tab"
                aria-selected={isActive}
                onPress={() => openMenuScreen(screen)}
                style={[styles.entry, isActive && styles.activeEntry]}
            >
                <Icon name={icon} size={20} color={isActive ? colors.navy : colors.gold} />
                <AppText variant="strong" color={color} style={styles.label}>
                    {label}
                </AppText>
                <ScreenBadge screen={screen} />
            </Touchable>
        );
    }

    return (
        <View style={styles.rail} role="navigation">
            <View style={styles.brand}>
                <BrandMark size={40} />
                <AppText variant="title" color={colors.card}>
                    Bellward
                </AppText>
            </View>
            <ScrollView
                ref={scrollViewRef}
                onScroll={({ nativeEvent }) => {
                    scrollOffsetRef.current = nativeEvent.contentOffset.y;
                }}
                scrollEventThrottle={100}
                contentContainerStyle={styles.entries}
            >
                <View role="tablist">{TABS_BY_ROLE[role].map(renderEntry)}</View>
                {RAIL_SECTIONS_BY_ROLE[role].map(({ title, entries }) => (
                    <View key={title}>
                        <AppText variant="overline" color={colors.gold} style={styles.sectionTitle}>
                            {title}
                        </AppText>
                        <View role="tablist" aria-label={title}>
                            {entries.map(renderEntry)}
                        </View>
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    rail: {
        width: sizes.sideRail,
        borderRightWidth: 1,
        borderRightColor: colors.navyRaised,
        backgroundColor: colors.navy,
    },
    brand: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: BRAND_HEIGHT,
        paddingHorizontal: spacing.lg,
    },
    entries: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
    sectionTitle: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
    entry: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
    activeEntry: { backgroundColor: colors.goldPage },
    label: { flex: 1, fontSize: 14 },
});
