import type { ReactNode } from 'react';
import WardBusPanel from '../../components/bus/WardBusPanel';
import TaskScreen from '../../components/layout/TaskScreen';
import WardContactButtons from '../../components/messages/WardContactButtons';
import UndoButton from '../../components/pickup/UndoButton';
import PlanMenu from '../../components/plans/PlanMenu';
import Panel from '../../components/ui/Panel';
import WardBoundary from '../../components/wards/WardBoundary';
import WardMainAction from '../../components/wards/WardMainAction';
import WardPlanNotices from '../../components/wards/WardPlanNotices';
import WardSummary from '../../components/wards/WardSummary';
import WardTimeline from '../../components/wards/WardTimeline';
import type { Ward } from '../../contract/wards';
import type { ScreenProps } from '../../src/navigation/types';

const TITLE = 'Today’s pickup';

function renderWard(ward: Ward): ReactNode {
    return (
        <TaskScreen
            title={TITLE}
            isRefreshable
            footer={ward.mayCollect && <WardMainAction ward={ward} />}
        >
            <Panel testID="ward-summary">
                <WardSummary ward={ward}>
                    {ward.mayCollect && <WardPlanNotices ward={ward} />}
                </WardSummary>
                <WardContactButtons studentId={ward.id} />
            </Panel>
            {ward.mayCollect && ward.pickup?.status === 'on_bus' && (
                <WardBusPanel studentId={ward.id} />
            )}
            {ward.pickup && (
                <WardTimeline studentId={ward.id} pickupId={ward.pickup.id}>
                    {ward.mayCollect && (
                        <UndoButton pickupId={ward.pickup.id} studentName={ward.name} />
                    )}
                </WardTimeline>
            )}
            {ward.mayCollect && <PlanMenu title="Plan ahead" studentId={ward.id} />}
        </TaskScreen>
    );
}

export default function WardDetailScreen({ route }: ScreenProps<'WardDetail'>): ReactNode {
    return (
        <WardBoundary studentId={route.params.studentId} title={TITLE}>
            {renderWard}
        </WardBoundary>
    );
}
