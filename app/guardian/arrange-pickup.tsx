import type { ReactNode } from 'react';
import ArrangementForm from '../../components/plans/ArrangementForm';
import WardPlanBoundary from '../../components/plans/WardPlanBoundary';
import type { ScreenProps } from '../../src/navigation/types';

export default function ArrangePickupScreen({
    route: { params },
}: ScreenProps<'ArrangePickup'>): ReactNode {
    return (
        <WardPlanBoundary title="Arrange pickup" params={params}>
            {(plan) => (
                <ArrangementForm
                    key={plan.ward.id}
                    plan={plan}
                    guardianId={params.guardianId}
                    initialDate={
                        params.date ??
                        plan.upcomingPickups.find((pickup) => pickup.canArrange)?.date ??
                        plan.schoolDates[0]
                    }
                />
            )}
        </WardPlanBoundary>
    );
}
