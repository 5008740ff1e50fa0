import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { openScreen } from '../../src/navigation/navigate';
import { filterByStates, STATE_GROUPS } from '../../src/utils/rosterFilters';
import CountGrid from '../ui/CountGrid';
import EmptyState from '../ui/EmptyState';

type Props = { rows: RosterRow[] };

export default function DayCounts({ rows }: Props): ReactNode {
    if (rows.length === 0) {
        return (
            <EmptyState
                icon="calendar-blank"
                title="No dismissal today"
                message="Live counts appear here on school days, once there are students."
            />
        );
    }
    return (
        <CountGrid
            counts={STATE_GROUPS.map(({ states, ...appearance }) => ({
                ...appearance,
                value: filterByStates(rows, states).length,
                onPress: () => openScreen('Roster', { status: states.join() }),
            }))}
        />
    );
}
