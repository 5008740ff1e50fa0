import type { ReactNode } from 'react';
import type { RecordRow } from '../../contract/record';
import PickupStatusPill from '../pickup/PickupStatusPill';
import TonePill from '../ui/TonePill';

type Props = { row: RecordRow };

export default function RecordStatusPill({ row }: Props): ReactNode {
    if (!row.isRestrictedRelease) return <PickupStatusPill pickup={row} />;
    return <TonePill tone="danger" icon="shield-alert" label="Not permitted" />;
}
