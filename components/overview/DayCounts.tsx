import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { openScreen } from '../../src/navigation/navigate';
import { filterByStates, STATE_GROUPS } from '../../src/utils/rosterFilters';
import CountGrid from '../ui/CountGrid';

type Props = { rows: RosterRow[] };

export default function DayCounts({ rows }: Props): ReactNode {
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
