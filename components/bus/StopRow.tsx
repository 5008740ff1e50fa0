import type { ReactNode } from 'react';
import type { Stop } from '../../contract/bus-routes';
import type { RunLocation } from '../../contract/runs';
import { useFormatters } from '../../hooks/use-formatters';
import { useServerTime } from '../../hooks/use-server-time';
import { formatStopTitle } from '../../src/utils/runLabels';
import { findLiveEta, isStopPassed } from '../../src/utils/runProgress';
import TimelineRow from '../ui/TimelineRow';

const PASSED_APPEARANCE = { icon: 'check-circle', tone: 'success' } as const;
const MISSED_APPEARANCE = {
    icon: 'alert',
    tone: 'danger',
    detail: 'A rider is still on board',
} as const;

type Props = {
    stop: Stop | null;
    location: RunLocation | null;
    detail: string | null;
    /** Makes a passed stop a warning. */
    hasRiderAboard?: boolean;
};

export default function StopRow({ stop, location, detail, hasRiderAboard }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const now = useServerTime(1000);
    const rowProps = { label: formatStopTitle(stop), detail };
    if (stop && isStopPassed(location, stop)) {
        return (
            <TimelineRow
                {...rowProps}
                time="Passed"
                {...(hasRiderAboard ? MISSED_APPEARANCE : PASSED_APPEARANCE)}
            />
        );
    }
    const eta = stop && findLiveEta(location, stop, now);
    return (
        <TimelineRow
            {...rowProps}
            time={eta ? formatTime(eta) : undefined}
            icon="map-marker"
            tone={eta ? 'info' : 'neutral'}
        />
    );
}
