import type { ReactNode } from 'react';
import { useRunLocation, useWardRide } from '../../hooks/use-runs';
import { describeRide } from '../../src/utils/runLabels';
import TrackingCallout from './TrackingCallout';

type Props = { studentId: string; userId: string };

/** The arrival estimate on a ward's card. Draws nothing unless the ward is aboard. */
export default function WardBusEta({ studentId, userId }: Props): ReactNode {
    const ride = useWardRide(studentId, userId);
    const location = useRunLocation(ride?.run);
    return ride && <TrackingCallout getStatus={(now) => describeRide(ride, location, now)} />;
}
