import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import CalendarPeriodForm from '../../components/setup/CalendarPeriodForm';
import { dateSchema } from '../../contract/fields';
import { useApiQuery } from '../../hooks/use-api-query';
import { useToday } from '../../hooks/use-server-time';
import type { ScreenProps } from '../../src/navigation/types';
import { listCalendarPeriods } from '../../src/services/schoolApi';

const TITLE = 'Holiday or half day';

export default function CalendarPeriodScreen({ route }: ScreenProps<'CalendarPeriod'>): ReactNode {
    const today = useToday();
    const date = dateSchema.safeParse(route.params.date).data ?? today;
    const query = useApiQuery(listCalendarPeriods, {}, { topics: ['school'] });
    return (
        <QueryScreen title={TITLE} query={query} subject="the calendar">
            {(periods) => (
                <CalendarPeriodForm
                    title={TITLE}
                    date={date}
                    period={periods.find(
                        ({ startDate, endDate }) => startDate <= date && date <= endDate,
                    )}
                />
            )}
        </QueryScreen>
    );
}
