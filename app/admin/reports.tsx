import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import DayChart from '../../components/record/DayChart';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import CalendarField from '../../components/ui/CalendarField';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import OptionChip from '../../components/ui/OptionChip';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WrapRow from '../../components/ui/WrapRow';
import type { DayReport } from '../../contract/record';
import { addDays } from '../../contract/school-time';
import { joinDetails } from '../../contract/text';
import { useApiQuery } from '../../hooks/use-api-query';
import { useDateParam } from '../../hooks/use-date-param';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import { listDayReports } from '../../src/services/oversightApi';
import { colors } from '../../src/theme';

const RANGE_DAYS = 28;

const CHARTS = [
    {
        metric: 'dismissalMinutes',
        label: 'Length',
        caption: 'Minutes from the bell to the last hand-over that was not late.',
    },
    {
        metric: 'medianWaitMinutes',
        label: 'Wait',
        caption: 'Median minutes from a child’s bell to their hand-over.',
    },
    {
        metric: 'lateCount',
        label: 'Late pickups',
        caption: 'Children still at school after the time set in School details.',
    },
] as const;

function formatMinutes(
    report: DayReport,
    metric: 'dismissalMinutes' | 'medianWaitMinutes',
): string {
    return report.handOverCount > 0 ? `${Math.round(report[metric])} min` : '–';
}

function formatSummary(report: DayReport): string {
    const lateText = report.lateCount > 0 ? `${report.lateCount} late` : null;
    if (report.handOverCount === 0) return joinDetails('Nobody handed over', lateText);
    return joinDetails(
        `${report.handOverCount} in ${formatMinutes(report, 'dismissalMinutes')}`,
        `${formatMinutes(report, 'medianWaitMinutes')} median wait`,
        lateText,
    );
}

export default function ReportsScreen(): ReactNode {
    const today = useToday();
    const [toDate, setToDate] = useDateParam();
    const { formatDate } = useFormatters();
    const [chart, setChart] = useState<(typeof CHARTS)[number]>(CHARTS[0]);
    const query = useApiQuery(listDayReports, {
        fromDate: addDays(toDate, 1 - RANGE_DAYS),
        toDate,
    });

    return (
        <TaskScreen title="Reports" isWide hasOwnScroll>
            <QueryBoundary query={query} subject="the report">
                {(reports) => (
                    <DataList
                        items={[...reports].reverse()}
                        getKey={({ date }) => date}
                        columns={[
                            {
                                title: 'Day',
                                renderCell: ({ date }) => (
                                    <AppText variant="strong">{formatDate(date)}</AppText>
                                ),
                            },
                            { title: 'Handed over', renderCell: (report) => report.handOverCount },
                            {
                                title: 'Length',
                                renderCell: (report) => formatMinutes(report, 'dismissalMinutes'),
                            },
                            {
                                title: 'Median wait',
                                renderCell: (report) => formatMinutes(report, 'medianWaitMinutes'),
                            },
                            { title: 'Late pickups', renderCell: (report) => report.lateCount },
                        ]}
                        renderRow={(report) => (
                            <ListRow
                                title={formatDate(report.date)}
                                subtitle={formatSummary(report)}
                                trailing={<Icon name="chevron-right" color={colors.goldDark} />}
                            />
                        )}
                        onPressItem={({ date }) => openScreen('PickupRecord', { date })}
                        header={
                            <Panel>
                                <CalendarField
                                    label="Four weeks to"
                                    value={toDate}
                                    onChange={setToDate}
                                    isDateDisabled={(day) => day > today}
                                />
                                {reports.length > 0 && (
                                    <>
                                        <WrapRow role="radiogroup" aria-label="Chart">
                                            {CHARTS.map((option) => (
                                                <OptionChip
                                                    key={option.metric}
                                                    label={option.label}
                                                    isSelected={option === chart}
                                                    onPress={() => setChart(option)}
                                                />
                                            ))}
                                        </WrapRow>
                                        <DayChart
                                            reports={reports}
                                            metric={chart.metric}
                                            label={chart.label}
                                        />
                                        <AppText variant="caption">{chart.caption}</AppText>
                                    </>
                                )}
                            </Panel>
                        }
                        emptyState={
                            <EmptyState
                                icon="chart-bar"
                                title="No dismissals in these weeks"
                                message="Each school day adds a bar here."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
