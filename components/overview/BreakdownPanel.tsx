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
                        <View style={styles.track}>
                            <View style={[styles.bar, { flex: rows.length / maxCount }]} />
                        </View>
                        <AppText variant="strong" style={styles.label}>
                            {label}
                        </AppText>
                        <AppText variant="heading">{rows.length}</AppText>
                        <Icon name="chevron-right" color={colors.goldDark} />
                    </Touchable>
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
    groups: { gap: spacing.xs },
    group: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        overflow: 'hidden',
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
    track: { position: 'absolute', inset: 0, flexDirection: 'row' },
    bar: { backgroundColor: colors.border },
    label: { flex: 1 },
});
