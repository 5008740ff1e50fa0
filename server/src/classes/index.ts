import type { Feature } from '../feature';
import { classRoutes } from './routes';

export const classesFeature: Feature = { routes: classRoutes };
