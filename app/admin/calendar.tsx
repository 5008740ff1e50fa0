import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import TaskScreen from '../../components/layout/TaskScreen';
import UpcomingPeriodsPanel from '../../components/setup/UpcomingPeriodsPanel';
import WeekdaysPanel from '../../components/setup/WeekdaysPanel';
import AppText from '../../components/ui/AppText';
import MonthCalendar from '../../components/ui/MonthCalendar';
import Panel from '../../components/ui/Panel';
import TonePill from '../../components/ui/TonePill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WrapRow from '../../components/ui/WrapRow';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { openScreen } from '../../src/navigation/navigate';
import { listCalendarPeriods } from '../../src/services/schoolApi';
import { spacing } from '../../src/theme';
import { buildDayMarks, MARKS_BY_CALENDAR_KIND } from '../../src/utils/calendarPeriods';

export default function CalendarScreen(): ReactNode {
    const query = useApiQuery(listCalendarPeriods, {}, { topics: ['school'] });
    const isDeskWidth = useIsDeskWidth();
    const columnStyle = isDeskWidth && styles.deskColumn;
    return (
        <TaskScreen title="Calendar" isWide={isDeskWidth}>
            <QueryBoundary query={query} subject="the calendar">
                {(periods) => (
                    <View style={[styles.stack, isDeskWidth && styles.deskRow]}>
                        <Panel style={columnStyle}>
                            <MonthCalendar
                                marksByDate={buildDayMarks(periods)}
                                onSelect={(date) => openScreen('CalendarPeriod', { date })}
                            />
                            <WrapRow>
                                <TonePill {...MARKS_BY_CALENDAR_KIND.holiday} />
                                <TonePill {...MARKS_BY_CALENDAR_KIND.half_day} />
                                <AppText variant="caption">Choose a date to mark it.</AppText>
                            </WrapRow>
                        </Panel>
                        <View style={[styles.stack, columnStyle]}>
                            <UpcomingPeriodsPanel periods={periods} />
                            <WeekdaysPanel />
                        </View>
                    </View>
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
    deskRow: { flexDirection: 'row', alignItems: 'flex-start' },
    deskColumn: { flex: 1 },
});
