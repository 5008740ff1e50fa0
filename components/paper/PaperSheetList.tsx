import { useState, type ReactNode } from 'react';
import type { PaperRow } from '../../contract/paper';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { formatNames, joinDetails } from '../../contract/text';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import { formatPlan } from '../../src/utils/pickupLabels';
import { createSearchMatcher } from '../../src/utils/search';
import PickupStatusPill from '../pickup/PickupStatusPill';
import AppText from '../ui/AppText';
import DataList, { type Column } from '../ui/DataList';
import EmptyState from '../ui/EmptyState';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import SearchField from '../ui/SearchField';
import TonePill from '../ui/TonePill';

function renderCollectors({ collectors, restrictedNames }: PaperRow): ReactNode {
    return (
        <>
            <AppText variant="caption">{formatNames(collectors) || 'Nobody may collect'}</AppText>
            {restrictedNames.length > 0 && (
                <TonePill
                    tone="danger"
                    icon="cancel"
                    label={`Not ${restrictedNames.join(' or ')}`}
                />
            )}
        </>
    );
}

const COLUMNS: Column<PaperRow>[] = [
    { title: 'Class', flex: 0.6, renderCell: ({ classLabel }) => classLabel },
    {
        title: 'Student',
        flex: 1.4,
        renderCell: ({ studentName }) => <AppText variant="strong">{studentName}</AppText>,
    },
    { title: 'Plan', renderCell: formatPlan },
    { title: 'Who may collect', flex: 1.4, renderCell: renderCollectors },
    { title: 'Status', renderCell: (row) => <PickupStatusPill pickup={row} /> },
];

function openRow({ id: pickupId, studentId, date, status }: PaperRow): void {
    if (OPEN_STATUSES.includes(status)) openScreen('PaperRelease', { pickupId });
    else openScreen('StudentRecord', { studentId, date });
}

function renderRow(row: PaperRow): ReactNode {
    return (
        <ListRow
            title={row.studentName}
            subtitle={joinDetails(row.classLabel, formatPlan(row))}
            trailing={<Icon name="chevron-right" color={colors.goldDark} />}
        >
            {renderCollectors(row)}
            <PickupStatusPill pickup={row} />
        </ListRow>
    );
}

type Props = { rows: PaperRow[]; notice: ReactNode };

export default function PaperSheetList({ rows, notice }: Props): ReactNode {
    const [searchText, setSearchText] = useState('');
    const isMatch = createSearchMatcher(searchText);
    return (
        <DataList
            items={rows.filter((row) => isMatch(joinDetails(row.studentName, row.classLabel)))}
            getKey={({ id }) => id}
            columns={COLUMNS}
            renderRow={renderRow}
            onPressItem={openRow}
            header={
                <>
                    {notice}
                    <SearchField
                        label="Search by name or class"
                        value={searchText}
                        onChange={setSearchText}
                    />
                </>
            }
            emptyState={
                <EmptyState
                    icon="magnify"
                    title="No student matches"
                    message="Try another spelling."
                />
            }
        />
    );
}
