import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import TaskScreen from '../../components/layout/TaskScreen';
import DateStepper from '../../components/record/DateStepper';
import ExportRecordButton from '../../components/record/ExportRecordButton';
import RecordStatusPill from '../../components/record/RecordStatusPill';
import UnattributedAttempts from '../../components/record/UnattributedAttempts';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import SearchField from '../../components/ui/SearchField';
import WrapRow from '../../components/ui/WrapRow';
import { HAND_OVER_METHOD_LABELS, type RecordRow } from '../../contract/record';
import { joinDetails } from '../../contract/text';
import { useApiQuery } from '../../hooks/use-api-query';
import { useDateParam } from '../../hooks/use-date-param';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import { getDayRecord } from '../../src/services/oversightApi';
import { colors, spacing } from '../../src/theme';
import { createSearchMatcher } from '../../src/utils/search';

export default function PickupRecordScreen(): ReactNode {
    const today = useToday();
    const [date, setDate] = useDateParam();
    const { formatTime } = useFormatters();
    const [searchText, setSearchText] = useState('');
    const dayRecord = useApiQuery(
        getDayRecord,
        { date },
        { topics: date === today ? ['pickup_status'] : [] },
    );
    const { rows = [], unattributedAttempts = [] } = dayRecord.data ?? {};
    const isMatch = createSearchMatcher(searchText);
    const formatReleaseTime = ({ releasedAt }: RecordRow): string | null =>
        releasedAt && formatTime(releasedAt);

    return (
        <TaskScreen
            title="Pickup record"
            isWide
            hasOwnScroll
            headerAction={<ExportRecordButton date={date} />}
        >
            <DataList
                items={rows.filter((row) =>
                    isMatch(joinDetails(row.studentName, row.classLabel, row.collectorName)),
                )}
                getKey={({ id }) => id}
                columns={[
                    {
                        title: 'Student',
                        flex: 1.3,
                        renderCell: (row) => <AppText variant="strong">{row.studentName}</AppText>,
                    },
                    { title: 'Class', flex: 0.7, renderCell: (row) => row.classLabel },
                    {
                        title: 'Status',
                        flex: 1.1,
                        renderCell: (row) => <RecordStatusPill row={row} />,
                    },
                    {
                        title: 'Collected by',
                        flex: 1.3,
                        renderCell: (row) => row.collectorName,
                    },
                    {
                        title: 'Method',
                        flex: 1.2,
                        renderCell: (row) => row.method && HAND_OVER_METHOD_LABELS[row.method],
                    },
                    { title: 'Time', flex: 0.6, renderCell: formatReleaseTime },
                ]}
                renderRow={(row) => (
                    <ListRow
                        title={row.studentName}
                        subtitle={joinDetails(
                            row.classLabel,
                            row.collectorName && `with ${row.collectorName}`,
                            formatReleaseTime(row),
                        )}
                        trailing={<Icon name="chevron-right" color={colors.goldDark} />}
                    >
                        <RecordStatusPill row={row} />
                    </ListRow>
                )}
                onPressItem={({ studentId }) => openScreen('StudentRecord', { studentId, date })}
                header={
                    <Panel>
                        <WrapRow style={styles.filters}>
                            <View style={styles.filter}>
                                <DateStepper date={date} onChange={setDate} />
                            </View>
                            <View style={[styles.filter, styles.search]}>
                                <SearchField
                                    label="Search child or collector"
                                    value={searchText}
                                    onChange={setSearchText}
                                />
                            </View>
                        </WrapRow>
                        <UnattributedAttempts attempts={unattributedAttempts} />
                    </Panel>
                }
                emptyState={
                    <QueryBoundary query={dayRecord} subject="the record">
                        {() => (
                            <EmptyState
                                icon="book-search"
                                title={
                                    rows.length > 0 ? 'Nobody matches' : 'No dismissal on this day'
                                }
                                message={
                                    rows.length > 0 ? 'Try another spelling.' : 'Try another date.'
                                }
                            />
                        )}
                    </QueryBoundary>
                }
            />
        </TaskScreen>
    );
}

const styles = StyleSheet.create({
    filters: { alignItems: 'flex-end', gap: spacing.md },
    filter: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
    search: { paddingBottom: spacing.xs },
});
