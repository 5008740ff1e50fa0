import type { ReactNode } from 'react';
import type { CalendarPeriod } from '../../contract/school';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import { MARKS_BY_CALENDAR_KIND } from '../../src/utils/calendarPeriods';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

type Props = { periods: CalendarPeriod[] };

export default function UpcomingPeriodsPanel({ periods }: Props): ReactNode {
    const today = useToday();
    const { formatDate, formatTimeOfDay } = useFormatters();
    const upcomingPeriods = periods.filter(({ endDate }) => endDate >= today);

    function renderPeriod({
        startDate,
        endDate,
        kind,
        label,
        dismissalTime,
    }: CalendarPeriod): ReactNode {
        const mark = MARKS_BY_CALENDAR_KIND[kind];
        const dateText = [...new Set([startDate, endDate])].map(formatDate).join(' to ');
        const effect = dismissalTime ? `Ends at ${formatTimeOfDay(dismissalTime)}` : 'No school';
        return (
            <ListRow
                key={startDate}
                title={label || mark.label}
                subtitle={`${dateText} · ${effect}`}
                leading={<IconTile icon={mark.icon} tone={mark.tone} />}
                onPress={() => openScreen('CalendarPeriod', { date: startDate })}
            />
        );
    }

    return (
        <Panel title="Coming up">
            {upcomingPeriods.map(renderPeriod)}
            {upcomingPeriods.length === 0 && (
                <AppText>Holidays and half days appear here. Choose a date to add one.</AppText>
            )}
        </Panel>
    );
}
