import type { ReactNode } from 'react';
import type { Pickup } from '../../contract/pickups';
import { getStatusAppearance } from '../../src/utils/pickupLabels';
import Pill from '../ui/Pill';

type Props = { pickup: Pick<Pickup, 'status' | 'outcome'> };

export default function PickupStatusPill({ pickup }: Props): ReactNode {
    return <Pill {...getStatusAppearance(pickup.status, pickup.outcome)} />;
}
