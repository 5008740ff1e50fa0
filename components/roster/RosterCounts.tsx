import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { colors, radii, spacing } from '../../src/theme';
import { filterByStates, STATE_GROUPS } from '../../src/utils/rosterFilters';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Touchable from '../ui/Touchable';

type Props = {
    rows: RosterRow[];
    /** A comma-separated list of states. */
    statusFilter: string | null;
    onChange: (statusFilter: string | null) => void;
};

/** Four counts that add up to `rows`. Pressing one lists the names behind it. */
export default function RosterCounts({ rows, statusFilter, onChange }: Props): ReactNode {
    return (
        <Panel style={styles.panel}>
            {STATE_GROUPS.map(({ label, states }) => {
                const count = filterByStates(rows, states).length;
                const isSelected = statusFilter === states.join();
                const color = isSelected ? colors.white : undefined;
                return (
                    <Touchable
                        key={label}
                        role="checkbox"
                        aria-checked={isSelected}
                        aria-label={`${label}: ${count}`}
                        onPress={() => onChange(isSelected ? null : states.join())}
                        style={[styles.count, isSelected && styles.selected]}
                    >
                        <AppText variant="title" color={color} style={styles.figure}>
                            {count}
                        </AppText>
                        <AppText variant="caption" color={color} isCentered>
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.xs,
        padding: spacing.xs,
        borderRadius: radii.tile,
    },
    count: {
        flexGrow: 1,
        alignItems: 'center',
        padding: spacing.xs,
        borderRadius: radii.control,
    },
    selected: { backgroundColor: colors.navy },
    figure: { fontVariant: ['tabular-nums'] },
});
