import type { Feature } from '../feature';
import { attendanceRoutes } from './routes';

export const attendanceFeature: Feature = { routes: attendanceRoutes };
