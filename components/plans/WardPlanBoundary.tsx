import type { ReactNode } from 'react';
import type { WardPlan } from '../../contract/plans';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import type { WardParams } from '../../src/navigation/routes/family';
import { getWardPlan } from '../../src/services/plansApi';
import QueryScreen from '../layout/QueryScreen';
import CallButton from '../messages/CallButton';
import WardBoundary from '../wards/WardBoundary';

type Props = { params: WardParams; title: string; children: (plan: WardPlan) => ReactNode };

function PlanLoader({ params: { studentId, guardianId }, title, children }: Props): ReactNode {
    const { user, school } = useIdentity();
    const query = useApiQuery(
        getWardPlan,
        { studentId, guardianId },
        { topics: ['plans', 'pickups', 'pickup_status', 'school'] },
    );
    // The office can change a plan by phone, which needs no data signal.
    const callButton = user.role === 'guardian' && (
        <CallButton name="the office" label="Call the office" phone={school.officePhone} />
    );
    return (
        <QueryScreen title={title} query={query} subject="the plan" errorAction={callButton}>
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
