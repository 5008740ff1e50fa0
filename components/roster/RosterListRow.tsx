import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { joinDetails } from '../../contract/text';
import { formatPlan } from '../../src/utils/pickupLabels';
import WrapRow from '../ui/WrapRow';
import ClockInButton from './ClockInButton';
import RosterMarks from './RosterMarks';
import RosterStudent from './RosterStudent';

type Props = { row: RosterRow };

function RosterListRow({ row }: Props): ReactNode {
    const subtitle = joinDetails(row.classLabel, row.clubName, formatPlan(row));
    return (
        <WrapRow>
            <View style={styles.student}>
                <RosterStudent row={row} subtitle={subtitle}>
                    <RosterMarks row={row} />
                </RosterStudent>
            </View>
            <ClockInButton row={row} />
        </WrapRow>
    );
}

/** The list creates its elements in a callback, where the React Compiler does not cache them. */
export default memo(RosterListRow);

const styles = StyleSheet.create({
    // Under large text, the button moves below the name.
    student: { flexGrow: 1, flexShrink: 1, flexBasis: 172 },
});
