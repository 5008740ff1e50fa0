import type { ReactNode } from 'react';
import type { Ward } from '../../contract/wards';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import WardBusEta from '../bus/WardBusEta';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Touchable from '../ui/Touchable';
import WardFact from './WardFact';
import WardSummary from './WardSummary';

type Props = { ward: Ward };

export default function WardCard({ ward }: Props): ReactNode {
    return (
        <Touchable
            testID="ward-card"
            onPress={() => openScreen('WardDetail', { studentId: ward.id })}
        >
            <Panel>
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
            </Panel>
        </Touchable>
    );
}
