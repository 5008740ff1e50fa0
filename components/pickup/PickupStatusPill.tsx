import type { ReactNode } from 'react';
import type { Pickup } from '../../contract/pickups';
import { getStatusAppearance } from '../../src/utils/pickupLabels';
import TonePill from '../ui/TonePill';

type Props = { pickup: Pick<Pickup, 'status' | 'outcome'> };

export default function PickupStatusPill({ pickup }: Props): ReactNode {
    return <TonePill {...getStatusAppearance(pickup.status, pickup.outcome)} />;
}
