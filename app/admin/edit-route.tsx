import type { ReactNode } from 'react';
import RouteForm from '../../components/bus-routes/RouteForm';
import QueryScreen from '../../components/layout/QueryScreen';
import { useBusRoute } from '../../hooks/use-bus-routes';
import type { ScreenProps } from '../../src/navigation/types';

export default function EditRouteScreen({ route }: ScreenProps<'EditRoute'>): ReactNode {
    const query = useBusRoute(route.params.routeId);
    return (
        <QueryScreen title="Edit route" query={query} subject="the route">
            {(busRoute) => <RouteForm busRoute={busRoute} />}
        </QueryScreen>
    );
}
