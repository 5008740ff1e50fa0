import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { DEPARTED_STATUSES, type PickupStatus } from '../../contract/pickup-status';
import { openScreen } from '../../src/navigation/navigate';
import CountGrid, { type Count } from '../ui/CountGrid';

const TILES: (Omit<Count, 'value'> & { statuses: readonly PickupStatus[] })[] = [
    { label: 'Not clocked in', icon: 'calendar-clock', tone: 'neutral', statuses: ['scheduled'] },
    { label: 'In class', icon: 'school', tone: 'info', statuses: ['clocked_in'] },
    {
        label: 'Awaiting pickup',
        icon: 'bell-ring',
        tone: 'warning',
        statuses: ['awaiting', 'verified'],
    },
    {
        label: 'Left or absent',
        icon: 'check-circle',
        tone: 'success',
        statuses: [...DEPARTED_STATUSES, 'cancelled'],
    },
];

type Props = { rows: RosterRow[] };

export default function DayCounts({ rows }: Props): ReactNode {
    return (
        <CountGrid
            counts={TILES.map(({ statuses, ...tile }) => ({
                ...tile,
                value: rows.filter(({ status }) => statuses.includes(status)).length,
                onPress: () => openScreen('Roster', { status: statuses.join(',') }),
            }))}
        />
    );
}
