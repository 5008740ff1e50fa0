import type { ReactNode } from 'react';
import { useServerTime } from '../../hooks/use-server-time';
import type { TrackingStatus } from '../../src/utils/runLabels';
import Callout from '../ui/Callout';

type Props = { getStatus: (now: number) => TrackingStatus };

/** Keeps the countdown and the position's age current, without rendering its parent again. */
export default function TrackingCallout({ getStatus }: Props): ReactNode {
    const { label, detail, icon, tone } = getStatus(useServerTime(1000));
    return <Callout title={label} message={detail} icon={icon} tone={tone} />;
}
