import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import { buildPaperSheetDocument } from '../../components/paper/paperSheetDocument';
import PickupStatusPill from '../../components/pickup/PickupStatusPill';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import Callout from '../../components/ui/Callout';
import DataList, { type Column } from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import TonePill from '../../components/ui/TonePill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import SearchField from '../../components/ui/SearchField';
import type { PaperRow } from '../../contract/paper';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { formatList, formatNames, joinDetails } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useToday } from '../../hooks/use-server-time';
import { printDocument } from '../../src/device/printer';
import { openScreen } from '../../src/navigation/navigate';
import { getPaperSheet } from '../../src/services/oversightApi';
import { getServerNow } from '../../src/state/serverClock';
import { formatPlan } from '../../src/utils/pickupLabels';
import { createSearchMatcher } from '../../src/utils/search';

function renderCollectors({ collectors, restrictedNames }: PaperRow): ReactNode {
    return (
        <>
            <AppText variant="caption">{formatNames(collectors) || 'Nobody is linked'}</AppText>
            {restrictedNames.length > 0 && (
                <TonePill
                    tone="danger"
                    icon="cancel"
                    label={`Not ${formatList(restrictedNames)}`}
                />
            )}
        </>
    );
}

const COLUMNS: Column<PaperRow>[] = [
    { title: 'Class', flex: 0.6, renderCell: ({ classLabel }) => classLabel },
    {
        title: 'Student',
        renderCell: ({ studentName }) => <AppText variant="strong">{studentName}</AppText>,
    },
    { title: 'Plan', renderCell: formatPlan },
    { title: 'Who may collect', flex: 1.3, renderCell: renderCollectors },
    { title: 'Status', renderCell: (row) => <PickupStatusPill pickup={row} /> },
];

function openRow({ id: pickupId, studentId, date, status }: PaperRow): void {
    if (OPEN_STATUSES.includes(status)) openScreen('PaperRelease', { pickupId });
    else openScreen('StudentRecord', { studentId, date });
}

export default function PaperSheetScreen(): ReactNode {
    const { school } = useIdentity();
    const formatters = useFormatters();
    const [searchText, setSearchText] = useState('');
    const sheet = useApiQuery(
        getPaperSheet,
        { date: useToday() },
        { topics: ['pickups', 'people'] },
    );
    const isMatch = createSearchMatcher(searchText);

    const printing = useApiMutation(async () => {
        // Statuses are not followed live here. With no signal, the rows on screen are printed.
        const rows = (await sheet.refetch()).data?.rows ?? [];
        const caption = `${school.name}, printed ${formatters.formatDateTime(getServerNow().toISOString())}`;
        await printDocument(buildPaperSheetDocument(rows, caption, formatters));
    });

    return (
        <TaskScreen
            title="Paper sheet"
            isWide
            hasOwnScroll
            footer={
                !!sheet.data?.rows.length && (
                    <AppButton
                        label="Print today’s sheet"
                        icon="printer"
                        isBusy={printing.isPending}
                        onPress={() => printing.run(undefined)}
                    />
                )
            }
        >
            <QueryBoundary query={sheet} subject="today’s sheet">
                {({ rows }) => (
                    <DataList
                        items={rows.filter((row) =>
                            isMatch(joinDetails(row.studentName, row.classLabel)),
                        )}
                        getKey={({ id }) => id}
                        columns={COLUMNS}
                        renderRow={(row) => (
                            <ListRow
                                title={row.studentName}
                                subtitle={joinDetails(row.classLabel, formatPlan(row))}
                            >
                                {renderCollectors(row)}
                                <PickupStatusPill pickup={row} />
                            </ListRow>
                        )}
                        onPressItem={openRow}
                        header={
                            <>
                                <Callout
                                    tone="info"
                                    message="Print this in case the network fails. Afterwards, choose a child to record what was done on paper."
                                />
                                <SearchField
                                    label="Search by name or class"
                                    value={searchText}
                                    onChange={setSearchText}
                                />
                            </>
                        }
                        emptyState={
                            <EmptyState
                                icon="file-search"
                                title={searchText ? 'No student matches' : 'No dismissal today'}
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
