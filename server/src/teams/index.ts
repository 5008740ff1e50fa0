import type { Feature } from '../feature';
import { teamRoutes } from './routes';

export const teamsFeature: Feature = { routes: teamRoutes };
