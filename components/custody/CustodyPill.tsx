import type { ReactNode } from 'react';
import TonePill from '../ui/TonePill';

/** Marks a child's row without naming anyone, since a list is easily read over a shoulder. */
export default function CustodyPill(): ReactNode {
    return <TonePill label="Custody alert" icon="shield-alert" tone="danger" />;
}
