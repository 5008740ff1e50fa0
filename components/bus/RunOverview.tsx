import type { ReactNode } from 'react';
import type { RunDetail } from '../../contract/runs';
import { joinDetails } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useRunLocation } from '../../hooks/use-runs';
import { describeLocation, formatRiderProgress, RUN_APPEARANCES } from '../../src/utils/runLabels';
import CallButton from '../messages/CallButton';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import DelayPill from './DelayPill';
import RunMap from './RunMap';
import TrackingCallout from './TrackingCallout';

type Props = { run: RunDetail };

export default function RunOverview({ run }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const location = useRunLocation(run);
    const details = joinDetails(
        run.vehicle,
        run.startedAt && `Started ${formatTime(run.startedAt)}`,
        run.endedAt && `Ended ${formatTime(run.endedAt)}`,
    );
    return (
        <Panel>
            <ListRow
                icon="steering"
                title={run.driverName}
                subtitle={details}
                trailing={<CallButton name={run.driverName} phone={run.driverPhone} />}
            />
            <WrapRow>
                <TonePill {...RUN_APPEARANCES[run.status]} />
                <DelayPill run={run} />
                <AppText variant="caption">{formatRiderProgress(run.riders)}</AppText>
            </WrapRow>
            {run.status === 'active' && (
                <TrackingCallout getStatus={(now) => describeLocation(location, now)} />
            )}
            <RunMap run={run} location={location} />
        </Panel>
    );
}
