import type { ReactNode } from 'react';
import type { WardPlan } from '../../contract/plans';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import type { WardParams } from '../../src/navigation/routes/family';
import { getWardPlan } from '../../src/services/plansApi';
import QueryScreen from '../layout/QueryScreen';
import WardBoundary from '../wards/WardBoundary';

type Props = { params: WardParams; title: string; children: (plan: WardPlan) => ReactNode };

function PlanLoader({ params: { studentId, guardianId }, title, children }: Props): ReactNode {
    const query = useApiQuery(
        getWardPlan,
        { studentId, guardianId },
        { topics: ['plans', 'pickups', 'pickup_status', 'school'] },
    );
    return (
        <QueryScreen title={title} query={query} subject="the plan">
            {children}
        </QueryScreen>
    );
}

/** Loads a ward's plan for a screen that guardians and the office share. */
export default function WardPlanBoundary(props: Props): ReactNode {
    const { role } = useIdentity().user;
    if (role !== 'guardian') return <PlanLoader {...props} />;
    return (
        <WardBoundary studentId={props.params.studentId} title={props.title}>
            {() => <PlanLoader {...props} />}
        </WardBoundary>
    );
}
