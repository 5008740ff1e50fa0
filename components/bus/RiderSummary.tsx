import type { ReactNode } from 'react';
import type { Rider } from '../../contract/runs';
import { joinDetails } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useIsQueueDelayed, useWaitingKind } from '../../hooks/use-offline-queue';
import { RIDER_APPEARANCES } from '../../src/utils/runLabels';
import WaitingPill from '../pickup/WaitingPill';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import TonePill from '../ui/TonePill';
import MustBeMetPill from './MustBeMetPill';
import RestrictedNamesPill from './RestrictedNamesPill';

type Props = { rider: Rider; trailing?: ReactNode };

export default function RiderSummary({ rider, trailing }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const waitingKind = useWaitingKind(rider.pickupId);
    const isQueueDelayed = useIsQueueDelayed();
    const note =
        rider.state === 'expected' ? rider.clubName : rider.movedAt && formatTime(rider.movedAt);
    return (
        <ListRow
            title={rider.name}
            subtitle={joinDetails(rider.classLabel, note) || 'No class'}
            leading={<Avatar name={rider.name} photoUrl={rider.photoUrl} size={48} />}
            trailing={trailing}
        >
            {waitingKind && isQueueDelayed ? (
                <WaitingPill pickupId={rider.pickupId} />
            ) : (
                <TonePill {...RIDER_APPEARANCES[rider.state]} />
            )}
            {rider.mustBeMet && <MustBeMetPill />}
            <RestrictedNamesPill names={rider.restrictedNames} />
        </ListRow>
    );
}
