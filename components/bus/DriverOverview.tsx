import type { ReactNode } from 'react';
import type { RunDetail } from '../../contract/runs';
import { useRunLocation } from '../../hooks/use-runs';
import { openScreen } from '../../src/navigation/navigate';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { formatRiderProgress, RIDER_APPEARANCES, RUN_APPEARANCES } from '../../src/utils/runLabels';
import { countRiders } from '../../src/utils/runProgress';
import CountGrid from '../ui/CountGrid';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import WideActionCard from '../ui/WideActionCard';
import DelayPanel from './DelayPanel';
import StopTimeline from './StopTimeline';

const ACTION_TITLES = {
    not_started: 'Open today’s run',
    active: 'Continue the run',
    ended: 'Review the run',
};

type Props = { run: RunDetail };

export default function DriverOverview({ run }: Props): ReactNode {
    const location = useRunLocation(run);
    const { total, expected, aboard, dropped } = countRiders(run.riders);
    const expectedLabel = run.status === 'ended' ? 'Did not board' : 'Still to board';
    return (
        <>
            <CountGrid
                counts={[
                    { label: 'Riders today', value: total, icon: 'account-group' },
                    { ...RIDER_APPEARANCES.expected, label: expectedLabel, value: expected },
                    { ...RIDER_APPEARANCES.aboard, value: aboard },
                    { ...RIDER_APPEARANCES.dropped, value: dropped },
                ]}
            />
            <WideActionCard
                title={ACTION_TITLES[run.status]}
                subtitle={`${run.routeName} · ${run.vehicle}`}
                icon={MODE_APPEARANCES[run.kind].icon}
                onPress={() => openScreen('DriverRun', { runId: run.id })}
            />
            <DelayPanel run={run} />
            <Panel title="Stops" accessory={<TonePill {...RUN_APPEARANCES[run.status]} />}>
                <StopTimeline
                    stops={run.stops}
                    location={location}
                    getDetail={({ id }) =>
                        formatRiderProgress(run.riders.filter(({ stopId }) => stopId === id))
                    }
                />
            </Panel>
        </>
    );
}
