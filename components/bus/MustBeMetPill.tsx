import type { ReactNode } from 'react';
import TonePill from '../ui/TonePill';

export default function MustBeMetPill(): ReactNode {
    return <TonePill label="Must be met" icon="human-male-child" tone="warning" />;
}
