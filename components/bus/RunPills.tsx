import type { ReactNode } from 'react';
import type { Run } from '../../contract/runs';
import { useRunLocation } from '../../hooks/use-runs';
import { useServerTime } from '../../hooks/use-server-time';
import { describeLocation, RUN_APPEARANCES } from '../../src/utils/runLabels';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import DelayPill from './DelayPill';

type Props = { run: Run };

/** A run's status for staff. An active run shows whether its position is live. */
export default function RunPills({ run }: Props): ReactNode {
    const location = useRunLocation(run);
    const now = useServerTime(5000);
    const { label, icon, tone } =
        run.status === 'active' ? describeLocation(location, now) : RUN_APPEARANCES[run.status];
    return (
        <WrapRow>
            <TonePill label={label} icon={icon} tone={tone} />
            <DelayPill run={run} />
        </WrapRow>
    );
}
