import type { Feature } from '../feature';
import { studentRoutes } from './routes';

export const studentsFeature: Feature = { routes: studentRoutes };
