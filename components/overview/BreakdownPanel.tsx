import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../src/theme';
import type { RosterBreakdown } from '../../src/utils/rosterCounts';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Touchable from '../ui/Touchable';

type Props = { breakdown: RosterBreakdown; onPressGroup: (label: string) => void };

export default function BreakdownPanel({
    breakdown: { title, groups },
    onPressGroup,
}: Props): ReactNode {
    const maxCount = Math.max(...groups.map(({ rows }) => rows.length));
    return (
        <Panel title={title} style={styles.panel}>
            {groups.length === 0 && <AppText>Nobody.</AppText>}
            <View style={styles.groups}>
                {groups.map(({ label, rows }) => (
                    <Touchable
                        key={label}
                        aria-label={`${label}: ${rows.length}`}
                        onPress={() => onPressGroup(label)}
                        style={styles.group}
                    >
                        <View style={styles.label}>
                            <AppText variant="strong">{label}</AppText>
                            <View style={styles.track}>
                                <View style={[styles.bar, { flex: rows.length / maxCount }]} />
                            </View>
                        </View>
                        <AppText variant="heading" style={styles.count}>
                            {rows.length}
                        </AppText>
                        <Icon name="chevron-right" color={colors.goldDark} />
                    </Touchable>
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1 },
    groups: { gap: spacing.xs },
    group: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
    label: { flex: 1, gap: spacing.xs },
    track: { flexDirection: 'row' },
    bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.gold },
    count: { minWidth: spacing.section, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
