import type { ReactNode } from 'react';
import Pill from '../ui/Pill';

/** Marks a child's row without naming anyone, since a list is easily read over a shoulder. */
export default function CustodyPill(): ReactNode {
    return <Pill label="Custody alert" icon="shield-alert" tone="danger" />;
}
