import type { Feature } from '../feature';
import { fetcherRoutes } from './routes';

export const fetchersFeature: Feature = { routes: fetcherRoutes };
