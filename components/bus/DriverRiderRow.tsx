import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rider } from '../../contract/runs';
import { spacing } from '../../src/theme';
import Touchable from '../ui/Touchable';
import RiderButton from './RiderButton';
import RiderDialog from './RiderDialog';
import RiderSummary from './RiderSummary';

type Props = { runId: string; rider: Rider };

/** The row keeps its height when the rider's state changes, so that no button moves under a thumb. */
export default function DriverRiderRow({ runId, rider }: Props): ReactNode {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <View style={styles.row} testID="rider-row">
            <Touchable
                style={styles.summary}
                aria-live="polite"
                onPress={() => setIsDialogOpen(true)}
            >
                <RiderSummary rider={rider} />
            </Touchable>
            <RiderButton runId={runId} rider={rider} />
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
