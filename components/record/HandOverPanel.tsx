import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNRESOLVED_STATUSES } from '../../contract/pickup-status';
import { formatAuthority, HAND_OVER_METHOD_LABELS, type PickupRecord } from '../../contract/record';
import { joinDetails } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import { spacing } from '../../src/theme';
import UndoButton from '../pickup/UndoButton';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import RecordStatusPill from './RecordStatusPill';

type Props = { record: PickupRecord };

export default function HandOverPanel({ record }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const { method, releasedAt } = record;
    const isEarlierDate = record.date < useToday();
    const valuesByLabel = {
        'Collected by': joinDetails(record.collectorName, record.collectorRelation),
        'On the authority of': formatAuthority(record),
        'Entered for them by': method && record.enteredByName,
        Method: method && HAND_OVER_METHOD_LABELS[method],
        Gate: record.gate,
        'Released by': record.releasedByName,
        'Released at': releasedAt && formatTime(releasedAt),
    };
    const facts = Object.entries(valuesByLabel).filter(([, value]) => value);

    return (
        <Panel title="Hand-over" accessory={<RecordStatusPill row={record} />} testID="hand-over">
            {record.isRestrictedRelease && (
                <Callout
                    tone="danger"
                    title="Left with someone who may not collect"
                    message="The office and the guardians who may collect were alerted."
                >
                    <AppButton
                        label="Call the guardians"
                        icon="phone"
                        variant="dangerOutline"
                        size="compact"
                        onPress={() => openScreen('Student', { studentId: record.studentId })}
                    />
                </Callout>
            )}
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
