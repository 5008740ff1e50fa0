import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import ClassClockInButton from '../../components/roster/ClassClockInButton';
import RosterList from '../../components/roster/RosterList';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useFormatters } from '../../hooks/use-formatters';
import { useRoster } from '../../hooks/use-roster';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { parseStates, WHOLE_SCHOOL_SCOPE } from '../../src/utils/rosterFilters';

export default function RosterScreen({ route }: ScreenProps<'Roster'>): ReactNode {
    const query = useRoster();
    const today = useToday();
    const { formatDate } = useFormatters();
    const [scope, setScope] = useState(WHOLE_SCHOOL_SCOPE);
    const hasClassToClockIn = query.data?.rows.some(
        ({ status, classLabel }) => status === 'scheduled' && classLabel,
    );
    // While searching, the keyboard leaves too little height for a footer.
    const hasFooter = hasClassToClockIn && scope.searchText === '';

    return (
        <TaskScreen
            title="Roster"
            overline={formatDate(today)}
            footer={query.data && hasFooter && <ClassClockInButton roster={query.data} />}
            isWide
            hasOwnScroll
        >
            <QueryBoundary query={query} subject="the roster">
                {(roster) => (
                    <RosterList
                        roster={roster}
                        scope={scope}
                        states={parseStates(route.params?.status)}
                        onScopeChange={setScope}
                        onStatusChange={(status) => openScreen('Roster', status ? { status } : {})}
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
