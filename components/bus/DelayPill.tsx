import type { ReactNode } from 'react';
import type { Run } from '../../contract/runs';
import TonePill from '../ui/TonePill';

type Props = { run: Run };

export default function DelayPill({ run }: Props): ReactNode {
    if (run.delayMinutes === null || run.status === 'ended') return null;
    return <TonePill label={`${run.delayMinutes} min late`} icon="clock-alert" tone="warning" />;
}
