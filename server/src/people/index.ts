import type { Feature } from '../feature';
import { peopleRoutes } from './routes';

export const peopleFeature: Feature = { routes: peopleRoutes };
