import type { Feature } from '../feature';
import { passesRoutes } from './routes';

export const passesFeature: Feature = { routes: passesRoutes };
