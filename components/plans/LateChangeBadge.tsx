import type { ReactNode } from 'react';
import { useLateChanges } from '../../hooks/use-late-changes';
import CountBadge from '../ui/CountBadge';

export default function LateChangeBadge(): ReactNode {
    return <CountBadge count={useLateChanges().data?.length ?? 0} />;
}
