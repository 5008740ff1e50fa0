import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { Ward } from '../../contract/wards';
import { useIdentity } from '../../hooks/use-identity';
import { useWards } from '../../hooks/use-wards';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import QueryScreen from '../layout/QueryScreen';
import TaskScreen from '../layout/TaskScreen';
import EmptyState from '../ui/EmptyState';
import LoadingState from '../ui/LoadingState';

type Props = { studentId: string; title: string; children: (ward: Ward) => ReactNode };

/** Draws a ward's screen once the acting user is the guardian in that ward's school. */
export default function WardBoundary({ studentId, title, children }: Props): ReactNode {
    const { user } = useIdentity();
    const isFocused = useIsFocused();
    const wards = useWards();
    const ward = wards.data?.find(({ id }) => id === studentId);
    const guardianId = ward?.guardianId;

    useEffect(() => {
        if (isFocused && guardianId && guardianId !== user.id) void switchActingUser(guardianId);
    }, [isFocused, guardianId, user.id]);

    function renderScreen(): ReactNode {
        if (ward?.guardianId === user.id) return children(ward);
        return (
            <TaskScreen title={title}>
                {ward || wards.isFetching ? (
                    <LoadingState caption="Loading your ward…" />
                ) : (
                    <EmptyState
                        icon="account-question"
                        title="This child is not linked to you"
                        message="If that is a mistake, please contact the school office."
                    />
                )}
            </TaskScreen>
        );
    }

    return (
        <QueryScreen title={title} query={wards} subject="your ward">
            {renderScreen}
        </QueryScreen>
    );
}
