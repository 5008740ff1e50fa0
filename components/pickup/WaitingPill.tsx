import type { ReactNode } from 'react';
import { useIsQueueDelayed, useWaitingKind } from '../../hooks/use-offline-queue';
import TonePill from '../ui/TonePill';

type Props = { pickupId: string };

/** Marks a row whose action is held in the offline queue. */
export default function WaitingPill({ pickupId }: Props): ReactNode {
    const waitingKind = useWaitingKind(pickupId);
    const isQueueDelayed = useIsQueueDelayed();
    if (!waitingKind || !isQueueDelayed) return null;
    return <TonePill label="Waiting to sync" icon="cloud-upload-outline" tone="warning" />;
}
