import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import LateChangeCard from '../../components/plans/LateChangeCard';
import AppButton from '../../components/ui/AppButton';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { LateChange } from '../../contract/late-changes';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useLateChanges } from '../../hooks/use-late-changes';
import { openScreen } from '../../src/navigation/navigate';

export default function ApprovalsScreen(): ReactNode {
    const { changeCutoffTime } = useIdentity().school;
    const { formatTimeOfDay } = useFormatters();
    const query = useLateChanges();

    function renderChanges(changes: LateChange[]): ReactNode {
        if (changes.length > 0)
            return changes.map((change) => <LateChangeCard key={change.id} change={change} />);
        if (changeCutoffTime) {
            return (
                <EmptyState
                    icon="clock-check"
                    title="Nothing is waiting"
                    message={`After ${formatTimeOfDay(changeCutoffTime)}, a change that moves a child on or off a bus, or lets them walk, waits here for your answer.`}
                />
            );
        }
        return (
            <EmptyState
                icon="clock-outline"
                title="No cut-off is set"
                message="Every change by a guardian applies at once. With a cut-off, late changes to buses and walkers wait here for your answer."
            >
                <AppButton label="Set a cut-off" onPress={() => openScreen('SchoolDetails')} />
            </EmptyState>
        );
    }

    return (
        <TaskScreen title="Late changes">
            <QueryBoundary query={query} subject="late changes">
                {renderChanges}
            </QueryBoundary>
        </TaskScreen>
    );
}
