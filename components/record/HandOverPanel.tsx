import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNRESOLVED_STATUSES } from '../../contract/pickup-status';
import { HAND_OVER_METHOD_LABELS, type PickupRecord } from '../../contract/record';
import { joinDetails } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import { spacing } from '../../src/theme';
import PickupStatusPill from '../pickup/PickupStatusPill';
import UndoButton from '../pickup/UndoButton';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

type Props = { record: PickupRecord };

export default function HandOverPanel({ record }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const { method, releasedAt } = record;
    const isEarlierDate = record.date < useToday();
    const valuesByLabel = {
        'Collected by': joinDetails(record.collectorName, record.collectorRelation),
        'On the authority of': method && (record.authorisedByName ?? 'The default plan'),
        'Entered for them by': method && record.enteredByName,
        Method: method && HAND_OVER_METHOD_LABELS[method],
        Gate: record.gate,
        'Released by': record.releasedByName,
        'Released at': releasedAt && formatTime(releasedAt),
    };
    const facts = Object.entries(valuesByLabel).filter(([, value]) => value);

    return (
        <Panel
            title="Hand-over"
            accessory={<PickupStatusPill pickup={record} />}
            testID="hand-over"
        >
            {facts.length === 0 && <AppText>No hand-over is on record for this day.</AppText>}
            <WrapRow style={styles.facts}>
                {facts.map(([label, value]) => (
                    <View key={label} accessible style={styles.fact}>
                        <AppText variant="caption">{label}</AppText>
                        <AppText variant="strong">{value}</AppText>
                    </View>
                ))}
            </WrapRow>
            {isEarlierDate && UNRESOLVED_STATUSES.includes(record.status) && (
                <AppButton
                    label="Close that day"
                    icon="flag-checkered"
                    onPress={() => openScreen('CloseDay', { date: record.date })}
                />
            )}
            <UndoButton pickupId={record.id} studentName={record.studentName} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    facts: { alignItems: 'flex-start', gap: spacing.md },
    fact: { flexGrow: 1, flexBasis: '40%' },
});
