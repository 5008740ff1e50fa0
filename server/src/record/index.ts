import type { Feature } from '../feature';
import { recordRoutes } from './routes';

export const recordFeature: Feature = { routes: recordRoutes };
