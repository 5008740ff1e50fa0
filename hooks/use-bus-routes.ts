import type { UseQueryResult } from '@tanstack/react-query';
import type { BusRoute, RouteDetail } from '../contract/bus-routes';
import { getRoute, listRoutes } from '../src/services/busRoutesApi';
import { useApiQuery } from './use-api-query';

export function useBusRoutes(): UseQueryResult<BusRoute[]> {
    return useApiQuery(listRoutes, {}, { topics: ['runs', 'people'] });
}

export function useBusRoute(routeId: string): UseQueryResult<RouteDetail> {
    return useApiQuery(getRoute, { routeId }, { topics: ['runs', 'people'] });
}
