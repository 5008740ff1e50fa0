import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { joinDetails } from '../../contract/text';
import { spacing } from '../../src/theme';
import { formatPlan } from '../../src/utils/pickupLabels';
import ClockInButton from './ClockInButton';
import RosterMarks from './RosterMarks';
import RosterStudent from './RosterStudent';

type Props = { row: RosterRow };

function RosterListRow({ row }: Props): ReactNode {
    const subtitle = joinDetails(row.classLabel, row.clubName, formatPlan(row));
    return (
        <View style={styles.row}>
            <RosterStudent row={row} subtitle={subtitle}>
                <RosterMarks row={row} />
            </RosterStudent>
            <ClockInButton row={row} />
        </View>
    );
}

/** The list creates its elements in a callback, where the React Compiler does not cache them. */
export default memo(RosterListRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
