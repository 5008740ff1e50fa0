import type { ReactNode } from 'react';
import UnresolvedList from '../../components/day-closing/UnresolvedList';
import TaskScreen from '../../components/layout/TaskScreen';
import AppButton from '../../components/ui/AppButton';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { useDateParam } from '../../hooks/use-date-param';
import { closeDay, getDayClosing } from '../../src/services/oversightApi';

export default function CloseDayScreen(): ReactNode {
    const [date] = useDateParam();
    const { formatDate } = useFormatters();
    const query = useApiQuery(
        getDayClosing,
        { date },
        { topics: ['pickups', 'pickup_status', 'school'] },
    );
    const closure = useApiMutation(closeDay);
    const closing = query.data;
    const isLocked = closing?.unresolvedPickups.length !== 0;
    const isOpen = closing && closing.pickupCount > 0 && (isLocked || !closing.closedAt);

    return (
        <TaskScreen
            title="Close the day"
            overline={closing && formatDate(closing.date)}
            isWide
            hasOwnScroll
            footer={
                isOpen && (
                    <AppButton
                        label="Close the day"
                        icon={isLocked ? 'lock' : 'flag-checkered'}
                        isDisabled={isLocked}
                        isBusy={closure.isPending}
                        onPress={() => closure.run({ date })}
                    />
                )
            }
        >
            <QueryBoundary query={query} subject="the day">
                {(loadedClosing) => <UnresolvedList closing={loadedClosing} />}
            </QueryBoundary>
        </TaskScreen>
    );
}
