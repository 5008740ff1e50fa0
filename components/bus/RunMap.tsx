import type { ReactNode } from 'react';
import type { Run, RunLocation } from '../../contract/runs';
import { useServerTime } from '../../hooks/use-server-time';
import { getDevices } from '../../src/device/devices';
import { isLive } from '../../src/utils/runProgress';

type Props = { run: Run; location: RunLocation | null; highlightedStopId?: string | null };

export default function RunMap({ run, location, highlightedStopId }: Props): ReactNode {
    const { MapView } = getDevices();
    const now = useServerTime(1000);
    const isStale = location !== null && !isLive(location, now);
    return (
        <MapView
            kind={run.kind}
            stops={run.stops}
            location={location}
            isStale={isStale}
            highlightedStopId={highlightedStopId}
        />
    );
}
