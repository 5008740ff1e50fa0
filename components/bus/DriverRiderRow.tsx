import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Rider } from '../../contract/runs';
import { spacing } from '../../src/theme';
import Touchable from '../ui/Touchable';
import RiderButton from './RiderButton';
import RiderDialog from './RiderDialog';
import RiderSummary from './RiderSummary';

/** Also reserved while there is no button, so that the name wraps as before. */
const MIN_BUTTON_WIDTH = 96;

type Props = { runId: string; rider: Rider };

/** The row keeps its height when the rider's state changes, so that no button moves under a thumb. */
export default function DriverRiderRow({ runId, rider }: Props): ReactNode {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row} testID="rider-row">
            <Touchable style={styles.summary} onPress={() => setIsDialogOpen(true)}>
                <RiderSummary rider={rider} />
            </Touchable>
            <View style={{ minWidth: MIN_BUTTON_WIDTH * Math.min(fontScale, 2) }}>
                <RiderButton runId={runId} rider={rider} />
            </View>
            {isDialogOpen && (
                <RiderDialog runId={runId} rider={rider} onClose={() => setIsDialogOpen(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.sm,
    },
    // Under large text the button moves to its own line.
    summary: { flexGrow: 1, flexBasis: 180 },
});
