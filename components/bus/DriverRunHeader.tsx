import type { ReactNode } from 'react';
import type { RunDetail } from '../../contract/runs';
import { useLocationSharingStore } from '../../src/state/locationSharingStore';
import { RUN_APPEARANCES } from '../../src/utils/runLabels';
import { countRiders } from '../../src/utils/runProgress';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import SharingNotice from './SharingNotice';

const SHARING_APPEARANCE = {
    label: 'Sharing',
    icon: 'map-marker-radius',
    tone: 'success',
} as const;

type Props = { run: RunDetail };

export default function DriverRunHeader({ run }: Props): ReactNode {
    const isSharing = useLocationSharingStore(({ status }) => status === 'sharing');
    const { total, aboard, dropped } = countRiders(run.riders);
    const isActive = run.status === 'active';
    return (
        <Panel
            title={
                run.status === 'ended'
                    ? `${dropped} of ${total} dropped off`
                    : `${aboard} of ${total} on board`
            }
            accessory={
                <TonePill
                    {...(isActive && isSharing ? SHARING_APPEARANCE : RUN_APPEARANCES[run.status])}
                />
            }
        >
            {isActive && <SharingNotice run={run} />}
        </Panel>
    );
}
