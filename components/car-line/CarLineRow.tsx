import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import type { CarLineEntry } from '../../contract/car-line';
import { useFormatters } from '../../hooks/use-formatters';
import { openScreen } from '../../src/navigation/navigate';
import { colors, radii, spacing } from '../../src/theme';
import CustodyPill from '../custody/CustodyPill';
import RosterStudent from '../roster/RosterStudent';
import AppButton from '../ui/AppButton';
import ListRow from '../ui/ListRow';
import TonePill from '../ui/TonePill';
import RoundButton from '../ui/RoundButton';
import WrapRow from '../ui/WrapRow';
import PositionBadge from './PositionBadge';

type Props = {
    entry: CarLineEntry;
    position: number;
    rowsByPickupId: Map<string, RosterRow>;
    onRemove: (entry: CarLineEntry) => void;
};

function renderProgress(gate: string, sentTo: string | null): ReactNode {
    if (!sentTo) return <TonePill label="Called" icon="bell-ring" tone="warning" />;
    if (sentTo === gate) return <TonePill label="On the way" icon="run" tone="success" />;
    return <TonePill label={`Was sent to ${sentTo}`} icon="alert" tone="danger" />;
}

export default function CarLineRow({
    entry,
    position,
    rowsByPickupId,
    onRemove,
}: Props): ReactNode {
    const { formatTime } = useFormatters();
    const children = entry.calls.flatMap(({ pickupId, sentTo }) => {
        const row = rowsByPickupId.get(pickupId);
        return row ? { row, sentTo } : [];
    });
    return (
        <View style={styles.entry}>
            <ListRow
                title={entry.holderName}
                subtitle={`Here since ${formatTime(entry.joinedAt)}`}
                leading={<PositionBadge position={position} />}
                trailing={
                    <RoundButton
                        icon="close"
                        label={`Remove ${entry.holderName} from the line`}
                        onPress={() => onRemove(entry)}
                    />
                }
            />
            <View style={styles.children}>
                {children.map(({ row, sentTo }) => (
                    <RosterStudent key={row.id} row={row} subtitle={row.classLabel ?? undefined}>
                        <WrapRow style={styles.marks}>
                            {renderProgress(entry.gate, sentTo)}
                            {row.emergency && (
                                <TonePill label="Emergency" icon="alert-octagon" tone="danger" />
                            )}
                            {row.hasCustodyWarning && <CustodyPill />}
                        </WrapRow>
                    </RosterStudent>
                ))}
            </View>
            <AppButton
                label="Verify"
                accessibilityLabel={`Verify ${entry.holderName}`}
                icon="qrcode-scan"
                size={position === 1 ? 'gate' : 'compact'}
                variant={position === 1 ? 'solid' : 'outline'}
                onPress={() =>
                    openScreen('CarLineVerify', { studentId: children[0]?.row.studentId })
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { gap: spacing.sm },
    children: {
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
    marks: { gap: spacing.xs, maxWidth: '100%' },
});
