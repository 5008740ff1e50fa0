import type { ReactNode } from 'react';
import DeleteRouteButton from '../../components/bus-routes/DeleteRouteButton';
import RouteStopPanel from '../../components/bus-routes/RouteStopPanel';
import SubstitutionsPanel from '../../components/bus-routes/SubstitutionsPanel';
import QueryScreen from '../../components/layout/QueryScreen';
import SplitColumns from '../../components/layout/SplitColumns';
import TaskScreen from '../../components/layout/TaskScreen';
import Callout from '../../components/ui/Callout';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import RoundButton from '../../components/ui/RoundButton';
import type { RouteDetail } from '../../contract/bus-routes';
import { formatCount } from '../../contract/text';
import { useBusRoute } from '../../hooks/use-bus-routes';
import { getDevices } from '../../src/device/devices';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { groupByStop } from '../../src/utils/runProgress';

function renderRoute(busRoute: RouteDetail): ReactNode {
    const { MapView } = getDevices();
    const { id: routeId, kind, stops, riders, driverName } = busRoute;
    return (
        <TaskScreen
            title={busRoute.name}
            overline={`${MODE_APPEARANCES[kind].label} route`}
            isWide
            headerAction={
                <RoundButton
                    icon="pencil"
                    label="Edit route"
                    onPress={() => openScreen('EditRoute', { routeId })}
                />
            }
        >
            <SplitColumns
                first={
                    <Panel>
                        {busRoute.isDriverActive ? (
                            <ListRow
                                icon="steering"
                                title={driverName}
                                subtitle={`${busRoute.vehicle} · ${formatCount(riders.length, 'rider')}`}
                            />
                        ) : (
                            <Callout
                                tone="danger"
                                title="Needs a driver"
                                message="Edit the route to choose one, or name a substitute for a day."
                            />
                        )}
                        <MapView kind={kind} stops={stops} />
                    </Panel>
                }
                second={
                    <>
                        {groupByStop(stops, riders).map((group) => (
                            <RouteStopPanel
                                key={group.stop?.id ?? 'no-stop'}
                                busRoute={busRoute}
                                {...group}
                            />
                        ))}
                        <SubstitutionsPanel busRoute={busRoute} />
                        <DeleteRouteButton busRoute={busRoute} />
                    </>
                }
            />
        </TaskScreen>
    );
}

export default function RouteScreen({ route }: ScreenProps<'Route'>): ReactNode {
    const query = useBusRoute(route.params.routeId);
    return (
        <QueryScreen title="Route" query={query} subject="the route">
            {renderRoute}
        </QueryScreen>
    );
}
