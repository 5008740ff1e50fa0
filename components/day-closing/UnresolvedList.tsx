import { useState, type ReactElement, type ReactNode } from 'react';
import type { DayClosing, UnresolvedPickup } from '../../contract/day-closing';
import { formatCount } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { resolvePickups } from '../../src/services/oversightApi';
import { formatPlan } from '../../src/utils/pickupLabels';
import { createSearchMatcher } from '../../src/utils/search';
import UnresolvedDaysCallout from '../overview/UnresolvedDaysCallout';
import PickupStatusPill from '../pickup/PickupStatusPill';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import DataList, { type Column } from '../ui/DataList';
import EmptyState from '../ui/EmptyState';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import ReasonDialog from '../ui/ReasonDialog';
import SearchField from '../ui/SearchField';
import ResolutionDialog from './ResolutionDialog';

const COLUMNS: Column<UnresolvedPickup>[] = [
    {
        title: 'Student',
        renderCell: ({ studentName }) => <AppText variant="strong">{studentName}</AppText>,
    },
    { title: 'Plan', renderCell: formatPlan },
    { title: 'Status', renderCell: (pickup) => <PickupStatusPill pickup={pickup} /> },
];

type Props = { closing: DayClosing };

export default function UnresolvedList({ closing }: Props): ReactNode {
    const { date, unresolvedPickups, closedAt, closedByName, pickupCount } = closing;
    const { formatDateTime } = useFormatters();
    const [selectedPickup, setSelectedPickup] = useState<UnresolvedPickup | null>(null);
    const [isMarkingAbsent, setIsMarkingAbsent] = useState(false);
    const [searchText, setSearchText] = useState('');
    const isMatch = createSearchMatcher(searchText);
    const scheduledIds = unresolvedPickups
        .filter(({ status }) => status === 'scheduled')
        .map(({ id }) => id);

    function renderEmptyState(): ReactElement {
        if (pickupCount === 0)
            return (
                <EmptyState
                    icon="calendar-blank"
                    title="No dismissal on this day"
                    message="There is nothing to close."
                />
            );
        if (unresolvedPickups.length > 0)
            return (
                <EmptyState icon="magnify" title="Nobody matches" message="Try another spelling." />
            );
        return (
            <EmptyState
                icon="check-decagram"
                tone="success"
                title="Every child is accounted for"
                message={
                    closedAt
                        ? `Closed by ${closedByName}, ${formatDateTime(closedAt)}.`
                        : 'The day is ready to close.'
                }
            />
        );
    }

    const summary = unresolvedPickups.length > 0 && (
        <Panel
            title={`${formatCount(unresolvedPickups.length, 'child needs', 'children need')} an answer`}
        >
            <AppText>Choose each one and say what became of them.</AppText>
            {scheduledIds.length > 1 && (
                <AppButton
                    label={`Mark the ${scheduledIds.length} never clocked in as absent`}
                    variant="outline"
                    onPress={() => setIsMarkingAbsent(true)}
                />
            )}
            <SearchField
                label="Search by name or route"
                value={searchText}
                onChange={setSearchText}
            />
        </Panel>
    );

    return (
        <>
            <DataList
                items={unresolvedPickups.filter((pickup) =>
                    isMatch(`${pickup.studentName} ${formatPlan(pickup)}`),
                )}
                getKey={({ id }) => id}
                columns={COLUMNS}
                renderRow={(pickup) => (
                    <ListRow
                        title={pickup.studentName}
                        subtitle={formatPlan(pickup)}
                        trailing={<Icon name="chevron-right" />}
                    >
                        <PickupStatusPill pickup={pickup} />
                    </ListRow>
                )}
                onPressItem={setSelectedPickup}
                header={
                    <>
                        <UnresolvedDaysCallout excludedDate={date} />
                        {summary}
                    </>
                }
                emptyState={renderEmptyState()}
            />
            {selectedPickup && (
                <ResolutionDialog pickup={selectedPickup} onClose={() => setSelectedPickup(null)} />
            )}
            {isMarkingAbsent && (
                <ReasonDialog
                    title={`Mark ${scheduledIds.length} children absent?`}
                    message="Their guardians are told."
                    suggestions={['Checked against the register']}
                    submitLabel="Mark absent"
                    isDestructive
                    save={(reason) =>
                        resolvePickups({
                            date,
                            pickupIds: scheduledIds,
                            resolution: 'absent',
                            reason,
                        })
                    }
                    onClose={() => setIsMarkingAbsent(false)}
                />
            )}
        </>
    );
}
