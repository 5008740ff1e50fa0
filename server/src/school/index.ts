import type { Feature } from '../feature';
import { schoolRoutes } from './routes';

export const schoolFeature: Feature = { routes: schoolRoutes };
