import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import UndoButton from '../../components/pickup/UndoButton';
import PendingPlanCallout from '../../components/plans/PendingPlanCallout';
import PlanMenu from '../../components/plans/PlanMenu';
import Callout from '../../components/ui/Callout';
import Panel from '../../components/ui/Panel';
import WardBoundary from '../../components/wards/WardBoundary';
import WardMainAction from '../../components/wards/WardMainAction';
import WardSummary from '../../components/wards/WardSummary';
import WardTimeline from '../../components/wards/WardTimeline';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import type { CollectableWard, Ward } from '../../contract/wards';
import type { ScreenProps } from '../../src/navigation/types';

const TITLE = 'Today’s pickup';

function renderCallouts({ id, pickup, pendingPlan }: CollectableWard): ReactNode {
    if (!pickup || !OPEN_STATUSES.includes(pickup.status)) return null;
    return (
        <>
            {pickup.emergency && (
                <Callout
                    tone="danger"
                    title="The school changed today’s plan"
                    message={pickup.emergencyReason ?? undefined}
                />
            )}
            {pendingPlan && <PendingPlanCallout studentId={id} plan={pendingPlan} />}
        </>
    );
}

function renderWard(ward: Ward): ReactNode {
    return (
        <TaskScreen title={TITLE} footer={ward.mayCollect && <WardMainAction ward={ward} />}>
            <Panel testID="ward-summary">
                <WardSummary ward={ward}>{ward.mayCollect && renderCallouts(ward)}</WardSummary>
            </Panel>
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
