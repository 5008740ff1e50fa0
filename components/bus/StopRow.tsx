import type { ReactNode } from 'react';
import type { Stop } from '../../contract/bus-routes';
import type { RunLocation } from '../../contract/runs';
import { useFormatters } from '../../hooks/use-formatters';
import { useServerTime } from '../../hooks/use-server-time';
import { formatStopTitle } from '../../src/utils/runLabels';
import { findLiveEta, isStopPassed } from '../../src/utils/runProgress';
import TimelineRow from '../ui/TimelineRow';

type Props = { stop: Stop | null; location: RunLocation | null; detail: string | null };

export default function StopRow({ stop, location, detail }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const now = useServerTime(1000);
    const rowProps = { label: formatStopTitle(stop), detail };
    if (stop && isStopPassed(location, stop)) {
        return <TimelineRow {...rowProps} time="Passed" icon="check-circle" tone="success" />;
    }
    const eta = stop && findLiveEta(location, stop, now);
    return (
        <TimelineRow
            {...rowProps}
            time={eta ? formatTime(eta) : 'Stop'}
            icon="map-marker"
            tone={eta ? 'info' : 'neutral'}
        />
    );
}
