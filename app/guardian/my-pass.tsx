import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import SchoolChips from '../../components/layout/SchoolChips';
import TaskScreen from '../../components/layout/TaskScreen';
import OwnPassPanels from '../../components/passes/OwnPassPanels';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useIdentity } from '../../hooks/use-identity';
import { useOwnPass } from '../../hooks/use-passes';
import { useStudentUpdate } from '../../hooks/use-student-update';

function LiveOwnPass(): ReactNode {
    const query = useOwnPass(useIdentity().user.id);
    useStudentUpdate(query.data?.wards, query.refetch);
    return (
        <QueryBoundary query={query} subject="your pass">
            {(ownPass) => <OwnPassPanels ownPass={ownPass} />}
        </QueryBoundary>
    );
}

export default function MyPassScreen(): ReactNode {
    // Remounting on each visit refetches the codes and hides the PIN again.
    const isFocused = useIsFocused();
    return (
        <TaskScreen title="My pass" isRefreshable>
            <SchoolChips />
            {isFocused && <LiveOwnPass />}
        </TaskScreen>
    );
}
