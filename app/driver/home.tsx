import type { ReactNode } from 'react';
import CallOfficeButton from '../../components/bus/CallOfficeButton';
import DriverOverview from '../../components/bus/DriverOverview';
import NoRunState from '../../components/bus/NoRunState';
import RoleHomeScreen from '../../components/layout/RoleHomeScreen';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { findCurrentRun, useDriverRuns } from '../../hooks/use-driver-runs';

export default function DriverHomeScreen(): ReactNode {
    const query = useDriverRuns();
    return (
        <RoleHomeScreen headerAction={<CallOfficeButton />}>
            <QueryBoundary query={query} subject="today’s run">
                {(runs) => {
                    const run = findCurrentRun(runs);
                    return run ? <DriverOverview run={run} /> : <NoRunState />;
                }}
            </QueryBoundary>
        </RoleHomeScreen>
    );
}
