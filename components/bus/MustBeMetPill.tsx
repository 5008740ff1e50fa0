import type { ReactNode } from 'react';
import Pill from '../ui/Pill';

export default function MustBeMetPill(): ReactNode {
    return <Pill label="Must be met" icon="human-male-child" tone="warning" />;
}
