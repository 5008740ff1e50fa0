import type { Feature } from '../feature';
import { profileRoutes } from './routes';

export const profileFeature: Feature = { routes: profileRoutes };
