import type { ReactNode } from 'react';
import { useRunLocation, useWardRide } from '../../hooks/use-runs';
import { describeLocation, describeRide } from '../../src/utils/runLabels';
import TrackingCallout from './TrackingCallout';

type Props = { studentId: string; userId: string };

/** The arrival estimate on a ward's card. Draws nothing unless the ward is aboard. */
export default function WardBusEta({ studentId, userId }: Props): ReactNode {
    const { data, isLoadingError } = useWardRide(studentId, userId);
    const ride = data?.ride;
    const location = useRunLocation(ride?.run);
    if (isLoadingError) return <TrackingCallout getStatus={(now) => describeLocation(null, now)} />;
    return ride && <TrackingCallout getStatus={(now) => describeRide(ride, location, now)} />;
}
