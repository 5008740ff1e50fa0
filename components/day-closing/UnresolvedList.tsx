import { useState, type ReactNode } from 'react';
import type { DayClosing, UnresolvedPickup } from '../../contract/day-closing';
import { joinDetails } from '../../contract/text';
import { colors } from '../../src/theme';
import { formatPlan } from '../../src/utils/pickupLabels';
import { createSearchMatcher } from '../../src/utils/search';
import UnresolvedDaysCallout from '../overview/UnresolvedDaysCallout';
import PickupStatusPill from '../pickup/PickupStatusPill';
import AppText from '../ui/AppText';
import DataList, { type Column } from '../ui/DataList';
import EmptyState from '../ui/EmptyState';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import SearchField from '../ui/SearchField';
import ClosingSummary from './ClosingSummary';
import ResolutionDialog from './ResolutionDialog';

const COLUMNS: Column<UnresolvedPickup>[] = [
    {
        title: 'Student',
        flex: 1.3,
        renderCell: ({ studentName }) => <AppText variant="strong">{studentName}</AppText>,
    },
    { title: 'Class', flex: 0.6, renderCell: ({ classLabel }) => classLabel },
    { title: 'Plan', flex: 1.3, renderCell: formatPlan },
    { title: 'Status', renderCell: (pickup) => <PickupStatusPill pickup={pickup} /> },
];

function formatDetails(pickup: UnresolvedPickup): string {
    return joinDetails(pickup.classLabel, formatPlan(pickup));
}

function renderRow(pickup: UnresolvedPickup): ReactNode {
    return (
        <ListRow
            title={pickup.studentName}
            subtitle={formatDetails(pickup)}
            trailing={<Icon name="chevron-right" color={colors.goldDark} />}
        >
            <PickupStatusPill pickup={pickup} />
        </ListRow>
    );
}

type Props = { closing: DayClosing };

export default function UnresolvedList({ closing }: Props): ReactNode {
    const { date, unresolvedPickups } = closing;
    const [selectedPickup, setSelectedPickup] = useState<UnresolvedPickup | null>(null);
    const [searchText, setSearchText] = useState('');
    const isMatch = createSearchMatcher(searchText);
    const hasUnresolved = unresolvedPickups.length > 0;
    const summary = <ClosingSummary closing={closing} />;

    return (
        <>
            <DataList
                items={unresolvedPickups.filter((pickup) =>
                    isMatch(`${pickup.studentName} ${formatDetails(pickup)}`),
                )}
                getKey={({ id }) => id}
                columns={COLUMNS}
                renderRow={renderRow}
                onPressItem={setSelectedPickup}
                header={
                    <>
                        <UnresolvedDaysCallout excludedDate={date} />
                        {hasUnresolved && summary}
                        {hasUnresolved && (
                            <SearchField
                                label="Search name, class or route"
                                value={searchText}
                                onChange={setSearchText}
                            />
                        )}
                    </>
                }
                emptyState={
                    hasUnresolved ? (
                        <EmptyState
                            icon="magnify"
                            title="Nobody matches"
                            message="Try another spelling."
                        />
                    ) : (
                        summary
                    )
                }
            />
            {selectedPickup && (
                <ResolutionDialog pickup={selectedPickup} onClose={() => setSelectedPickup(null)} />
            )}
        </>
    );
}
