import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ward } from '../../contract/wards';
import { useIdentity } from '../../hooks/use-identity';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import { openDialer } from '../../src/services/dialer';
import { colors, spacing } from '../../src/theme';
import WardBusEta from '../bus/WardBusEta';
import AppButton from '../ui/AppButton';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Touchable from '../ui/Touchable';
import ArrivedHomeButton from './ArrivedHomeButton';
import WardFact from './WardFact';
import WardSummary from './WardSummary';

type Props = { ward: Ward };

export default function WardCard({ ward }: Props): ReactNode {
    const today = useToday();
    const canConfirmArrival =
        ward.mayCollect && ward.date === today && ward.pickup?.status === 'released';
    const { schools } = useIdentity().account;
    const officePhone = schools.find(({ id }) => id === ward.schoolId)?.officePhone;
    return (
        <Panel style={styles.card}>
            <Touchable
                testID="ward-card"
                style={styles.summary}
                onPress={() => openScreen('WardDetail', { studentId: ward.id })}
            >
                <WardSummary
                    ward={ward}
                    trailing={<Icon name="chevron-right" size={28} color={colors.goldDark} />}
                >
                    {ward.mayCollect && ward.pendingPlan && (
                        <WardFact
                            icon="timer-sand"
                            tone="warning"
                            text="A change is waiting for the office"
                        />
                    )}
                    {ward.mayCollect && ward.pickup?.status === 'on_bus' && (
                        <WardBusEta studentId={ward.id} userId={ward.guardianId} />
                    )}
                </WardSummary>
            </Touchable>
            {canConfirmArrival && (
                <View style={styles.action}>
                    {ward.collectedBy?.isRestricted && officePhone ? (
                        <AppButton
                            label="Call the office"
                            icon="phone"
                            variant="danger"
                            onPress={() => openDialer(officePhone)}
                        />
                    ) : null}
                    <ArrivedHomeButton
                        studentId={ward.id}
                        userId={ward.guardianId}
                        accessibilityLabel={`Arrived home: ${ward.name}`}
                    />
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    action: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
