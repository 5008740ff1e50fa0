import type { ReactNode } from 'react';
import CloseDayButton from '../../components/day-closing/CloseDayButton';
import UnresolvedList from '../../components/day-closing/UnresolvedList';
import TaskScreen from '../../components/layout/TaskScreen';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { DayClosing } from '../../contract/day-closing';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { useDateParam } from '../../hooks/use-date-param';
import { getDayClosing } from '../../src/services/oversightApi';

function isDayOpen({
    pickupCount,
    unresolvedPickups,
    hasNoAttendance,
    closedAt,
}: DayClosing): boolean {
    const needsAnswers = unresolvedPickups.length > 0 && !hasNoAttendance;
    return pickupCount > 0 && (needsAnswers || !closedAt);
}

export default function CloseDayScreen(): ReactNode {
    const [date] = useDateParam();
    const { formatDate } = useFormatters();
    const query = useApiQuery(
        getDayClosing,
        { date },
        { topics: ['pickups', 'pickup_status', 'school'] },
    );
    const closing = query.data;

    return (
        <TaskScreen
            title="Close the day"
            overline={closing && formatDate(closing.date)}
            isWide
            hasOwnScroll
            footer={closing && isDayOpen(closing) && <CloseDayButton closing={closing} />}
        >
            <QueryBoundary query={query} subject="the day">
                {(loadedClosing) => <UnresolvedList closing={loadedClosing} />}
            </QueryBoundary>
        </TaskScreen>
    );
}
