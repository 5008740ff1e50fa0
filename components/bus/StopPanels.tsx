import { Fragment, type ReactNode } from 'react';
import { isAboard, type Rider, type RunDetail } from '../../contract/runs';
import { formatCount } from '../../contract/text';
import { useRunLocation } from '../../hooks/use-runs';
import { groupByStop } from '../../src/utils/runProgress';
import Panel from '../ui/Panel';
import StopRow from './StopRow';

type Props = { run: RunDetail; renderRider: (rider: Rider) => ReactNode };

/** One panel for each stop at which someone gets off, in driving order. */
export default function StopPanels({ run, renderRider }: Props): ReactNode {
    const location = useRunLocation(run);
    const groups = groupByStop(run.stops, run.riders).filter((group) => group.riders.length > 0);
    return groups.map((group) => (
        <Panel key={group.stop?.id ?? 'no-stop'}>
            <StopRow
                stop={group.stop}
                location={location}
                hasRiderAboard={group.riders.some(isAboard)}
                detail={formatCount(group.riders.length, 'rider')}
            />
            {group.riders.map((rider) => (
                <Fragment key={rider.pickupId}>{renderRider(rider)}</Fragment>
            ))}
        </Panel>
    ));
}
