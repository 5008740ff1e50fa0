import type { Feature } from '../feature';
import { wardRoutes } from './routes';

export const wardsFeature: Feature = { routes: wardRoutes };
