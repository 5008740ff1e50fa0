import type { ReactNode } from 'react';
import type { WardRide } from '../../contract/runs';
import { useRunLocation, useWardRide } from '../../hooks/use-runs';
import { describeRide } from '../../src/utils/runLabels';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import QueryBoundary from '../ui/QueryBoundary';
import DelayPill from './DelayPill';
import RunMap from './RunMap';
import StopTimeline from './StopTimeline';
import TrackingCallout from './TrackingCallout';

type Props = { studentId: string };

function RidePanel({ ride }: { ride: WardRide }): ReactNode {
    const { run, stopId } = ride;
    const location = useRunLocation(run);
    const ownStop = run.stops.find(({ id }) => id === stopId);
    return (
        <Panel title={run.routeName} accessory={<DelayPill run={run} />} testID="ward-bus">
            <TrackingCallout getStatus={(now) => describeRide(ride, location, now)} />
            {location && <RunMap run={run} location={location} highlightedStopId={stopId} />}
            <AppText
                variant="caption"
                isCentered
            >{`${run.driverName} is driving ${run.vehicle}`}</AppText>
            <StopTimeline
                stops={run.stops.filter(({ order }) => order <= (ownStop?.order ?? Infinity))}
                location={location}
                getDetail={(stop) => (stop === ownStop ? 'Your stop' : null)}
            />
        </Panel>
    );
}

/** The map and the stops on Ward Detail, for a ward who is aboard. */
export default function WardBusPanel({ studentId }: Props): ReactNode {
    return (
        <QueryBoundary query={useWardRide(studentId)} subject="the map">
            {({ ride }) => ride && <RidePanel ride={ride} />}
        </QueryBoundary>
    );
}
