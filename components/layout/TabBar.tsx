import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MenuEntry } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import { colors, radii, sizes, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import ScreenBadge from './ScreenBadge';

type Props = { tabs: MenuEntry[]; activeScreen: string | undefined };

export default function TabBar({ tabs, activeScreen }: Props): ReactNode {
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
            {tabs.map(({ screen, label, icon }) => {
                const isActive = screen === activeScreen;
                return (
                    <Touchable
                        key={screen}
                        role="tab"
                        aria-selected={isActive}
                        onPress={() => openScreen(screen)}
                        style={styles.tab}
                    >
                        <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                            <Icon name={icon} color={isActive ? colors.navy : colors.card} />
                        </View>
                        <AppText
                            variant="caption"
                            color={isActive ? colors.goldPage : colors.card}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                            style={styles.label}
                        >
                            {label}
                        </AppText>
                        <View style={styles.badge}>
                            <ScreenBadge screen={screen} />
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.navyRaised,
        backgroundColor: colors.navy,
    },
    tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
    indicator: {
        width: 52,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    activeIndicator: { backgroundColor: colors.goldPage },
    label: { fontSize: 12, fontWeight: '700' },
    badge: {
        position: 'absolute',
        top: 2,
        left: '55%',
        width: sizes.target,
        flexDirection: 'row',
        pointerEvents: 'none',
    },
});
