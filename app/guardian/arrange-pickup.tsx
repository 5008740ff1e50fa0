import type { ReactNode } from 'react';
import ArrangementForm from '../../components/plans/ArrangementForm';
import WardPlanBoundary from '../../components/plans/WardPlanBoundary';
import type { ScreenProps } from '../../src/navigation/types';
import { listOpenDates } from '../../src/utils/planOptions';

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
                    initialDate={params.date ?? listOpenDates(plan, 'canArrange')[0]}
                />
            )}
        </WardPlanBoundary>
    );
}
