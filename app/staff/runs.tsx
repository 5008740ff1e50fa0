import type { ReactNode } from 'react';
import RunPills from '../../components/bus/RunPills';
import TakeBackButton from '../../components/bus/TakeBackButton';
import TaskScreen from '../../components/layout/TaskScreen';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import DataList, { type Column } from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { RunDetail } from '../../contract/runs';
import { useSchoolRuns } from '../../hooks/use-runs';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { formatRiderProgress } from '../../src/utils/runLabels';

const COLUMNS: Column<RunDetail>[] = [
    {
        title: 'Route',
        renderCell: ({ routeName }) => <AppText variant="strong">{routeName}</AppText>,
    },
    { title: 'Driver', renderCell: ({ driverName, vehicle }) => `${driverName} · ${vehicle}` },
    { title: 'Riders', renderCell: ({ riders }) => formatRiderProgress(riders) },
    { title: 'Status', renderCell: (run) => <RunPills run={run} /> },
];

function renderRow(run: RunDetail): ReactNode {
    return (
        <ListRow
            icon={MODE_APPEARANCES[run.kind].icon}
            title={run.routeName}
            subtitle={`${run.driverName} · ${run.vehicle}`}
            trailing={<Icon name="chevron-right" color={colors.goldDark} />}
        >
            <AppText variant="caption">{formatRiderProgress(run.riders)}</AppText>
            <RunPills run={run} />
        </ListRow>
    );
}

function renderUnmetRiders(runs: RunDetail[]): ReactNode {
    const rows = runs.flatMap((run) =>
        run.riders
            .filter(({ state }) => state === 'unmet')
            .map((rider) => (
                <ListRow
                    key={rider.pickupId}
                    title={rider.name}
                    subtitle={`Nobody met them · ${run.routeName}`}
                    leading={<Avatar name={rider.name} photoUrl={rider.photoUrl} />}
                    trailing={<TakeBackButton runId={run.id} rider={rider} />}
                />
            )),
    );
    return rows.length > 0 && <Panel title="Coming back to school">{rows}</Panel>;
}

export default function RunsScreen(): ReactNode {
    const query = useSchoolRuns();
    return (
        <TaskScreen title="Bus runs" isWide hasOwnScroll>
            <QueryBoundary query={query} subject="today’s runs">
                {(runs) => (
                    <DataList
                        items={runs}
                        getKey={({ id }) => id}
                        header={renderUnmetRiders(runs)}
                        columns={COLUMNS}
                        renderRow={renderRow}
                        onPressItem={({ id }) => openScreen('Run', { runId: id })}
                        emptyState={
                            <EmptyState
                                icon="bus-clock"
                                title="No runs today"
                                message="On a school day, each route’s progress appears here."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
