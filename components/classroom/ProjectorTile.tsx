import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { markSent } from '../../src/services/carLineApi';
import { colors, radii, spacing } from '../../src/theme';
import type { Call } from '../../src/utils/classroomCalls';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const NAME_SIZE_PER_WIDTH = 0.1;
const DESTINATION_SIZE_PER_WIDTH = 0.075;
const LINE_HEIGHT_RATIO = 1.2;

type Props = { row: RosterRow; call: Call; width: number };

function buildTextStyle(fontSize: number): { fontSize: number; lineHeight: number } {
    return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** One called child, in type that scales with the tile. The whole tile is the "Sent" button. */
export default function ProjectorTile({ row, call, width }: Props): ReactNode {
    const mutation = useApiMutation(markSent);
    const destinationSize = width * DESTINATION_SIZE_PER_WIDTH;
    return (
        <Touchable
            aria-label={`Sent: ${row.studentName} to ${call.destination}`}
            disabled={mutation.isPending}
            onPress={() => mutation.run({ pickupId: row.id, sentTo: call.destination })}
            style={[styles.tile, { width }, call.icon === 'car' && styles.carTile]}
        >
            <AppText variant="display" style={buildTextStyle(width * NAME_SIZE_PER_WIDTH)}>
                {row.studentName}
            </AppText>
            <View style={styles.call}>
                <Icon name={call.icon} size={destinationSize * LINE_HEIGHT_RATIO} />
                <AppText
                    variant="strong"
                    color={colors.navy}
                    style={[styles.destination, buildTextStyle(destinationSize)]}
                >
                    {call.destination}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        justifyContent: 'space-between',
        gap: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    carTile: { backgroundColor: colors.goldPage },
    call: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    destination: { flex: 1 },
});
