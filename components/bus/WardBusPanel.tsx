import type { ReactNode } from 'react';
import { useRunLocation, useWardRide } from '../../hooks/use-runs';
import { describeRide } from '../../src/utils/runLabels';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import DelayPill from './DelayPill';
import RunMap from './RunMap';
import StopTimeline from './StopTimeline';
import TrackingCallout from './TrackingCallout';

type Props = { studentId: string };

/** The map and the stops on Ward Detail. Draws nothing unless the ward is aboard. */
export default function WardBusPanel({ studentId }: Props): ReactNode {
    const ride = useWardRide(studentId);
    const location = useRunLocation(ride?.run);
    if (!ride) return null;

    const { run, stopId } = ride;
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
