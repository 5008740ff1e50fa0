import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuSection } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import { colors, radii, sizes, spacing } from '../../src/theme';
import ScreenBadge from '../layout/ScreenBadge';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Touchable from '../ui/Touchable';
import WrapRow from '../ui/WrapRow';

type Props = { section: MenuSection };

export default function MenuPanel({ section }: Props): ReactNode {
    return (
        <Panel title={section.title} style={styles.panel}>
            <WrapRow style={styles.tiles}>
                {section.entries.map(({ screen, label, icon }) => (
                    <View key={screen} style={styles.cell}>
                        <Touchable onPress={() => openScreen(screen)} style={styles.tile}>
                            <Icon name={icon} size={24} color={colors.goldDark} />
                            <AppText
                                variant="strong"
                                color={colors.navy}
                                isCentered
                                style={styles.label}
                            >
                                {label}
                            </AppText>
                            <View style={styles.badge}>
                                <ScreenBadge screen={screen} />
                            </View>
                        </Touchable>
                    </View>
                ))}
            </WrapRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1 },
    // Padded cells of half the width keep both columns equal, which a gap would not.
    tiles: { alignItems: 'stretch', gap: 0, margin: -spacing.xs },
    cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: spacing.xs },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: sizes.gateTarget,
        padding: spacing.sm,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset,
    },
    badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    label: { fontSize: 14, lineHeight: 18 },
});
