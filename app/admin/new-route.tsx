import type { ReactNode } from 'react';
import RouteForm from '../../components/bus-routes/RouteForm';

export default function NewRouteScreen(): ReactNode {
    return <RouteForm />;
}
