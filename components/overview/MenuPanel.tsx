import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
                    <Touchable key={screen} onPress={() => openScreen(screen)} style={styles.tile}>
                        <Icon name={icon} size={24} color={colors.goldDark} />
                        <AppText variant="strong" color={colors.navy} style={styles.label}>
                            {label}
                        </AppText>
                        <ScreenBadge screen={screen} />
                    </Touchable>
                ))}
            </WrapRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1 },
    tiles: { alignItems: 'stretch' },
    tile: {
        flexGrow: 1,
        flexBasis: '40%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.gateTarget,
        padding: spacing.md,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset,
    },
    label: { flex: 1, fontSize: 14, lineHeight: 18 },
});
