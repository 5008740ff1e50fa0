import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import DataList, { type Column } from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import TonePill from '../../components/ui/TonePill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { BusRoute } from '../../contract/bus-routes';
import { formatCount } from '../../contract/text';
import { useBusRoutes } from '../../hooks/use-bus-routes';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';

const NEEDS_DRIVER = <TonePill label="Needs a driver" icon="alert" tone="danger" />;

const COLUMNS: Column<BusRoute>[] = [
    {
        title: 'Route',
        flex: 3,
        renderCell: ({ name }) => <AppText variant="strong">{name}</AppText>,
    },
    { title: 'Kind', renderCell: ({ kind }) => MODE_APPEARANCES[kind].label },
    {
        title: 'Driver',
        flex: 2,
        renderCell: ({ driverName, isDriverActive }) =>
            isDriverActive ? driverName : NEEDS_DRIVER,
    },
    { title: 'Vehicle', flex: 2, renderCell: ({ vehicle }) => vehicle },
    { title: 'Stops', renderCell: ({ stops }) => stops.length },
    { title: 'Riders', renderCell: ({ riderCount }) => riderCount },
];

function renderRow({
    kind,
    name,
    driverName,
    isDriverActive,
    vehicle,
    stops,
    riderCount,
}: BusRoute): ReactNode {
    return (
        <ListRow
            icon={MODE_APPEARANCES[kind].icon}
            title={name}
            subtitle={`${formatCount(stops.length, 'stop')} · ${formatCount(riderCount, 'rider')}`}
            trailing={<Icon name="chevron-right" color={colors.goldDark} />}
        >
            {isDriverActive ? (
                <AppText variant="caption">{`${driverName} · ${vehicle}`}</AppText>
            ) : (
                NEEDS_DRIVER
            )}
        </ListRow>
    );
}

export default function RoutesScreen(): ReactNode {
    const query = useBusRoutes();
    return (
        <TaskScreen
            title="Routes"
            isWide
            hasOwnScroll
            footer={
                <AppButton label="Add route" icon="plus" onPress={() => openScreen('NewRoute')} />
            }
        >
            <QueryBoundary query={query} subject="the routes">
                {(routes) => (
                    <DataList
                        items={routes}
                        getKey={({ id }) => id}
                        columns={COLUMNS}
                        renderRow={renderRow}
                        onPressItem={({ id }) => openScreen('Route', { routeId: id })}
                        emptyState={
                            <EmptyState
                                icon="routes"
                                title="No routes yet"
                                message="Add each bus or contracted cab with its driver and stops, then choose who rides it."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
