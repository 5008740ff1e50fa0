import { busRouteEndpoints } from '../../contract/bus-routes';
import { bindEndpoint } from './httpClient';

export const listRoutes = bindEndpoint(busRouteEndpoints.listRoutes);
export const getRoute = bindEndpoint(busRouteEndpoints.getRoute);
export const saveRoute = bindEndpoint(busRouteEndpoints.saveRoute);
export const deleteRoute = bindEndpoint(busRouteEndpoints.deleteRoute);
export const assignRiders = bindEndpoint(busRouteEndpoints.assignRiders);
export const removeRider = bindEndpoint(busRouteEndpoints.removeRider);
export const setSubstitution = bindEndpoint(busRouteEndpoints.setSubstitution);
