import type { Feature } from '../feature';
import { busRouteRoutes } from './routes';

export const busRoutesFeature: Feature = { routes: busRouteRoutes };
