import type { Feature } from '../feature';
import { custodyRoutes } from './routes';

export const custodyFeature: Feature = { routes: custodyRoutes };
