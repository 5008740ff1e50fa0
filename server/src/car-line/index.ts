import type { Feature } from '../feature';
import { classroomRoutes } from './classroom-routes';
import { carLineRoutes } from './routes';
import { carLineSweep } from './rules';

export const carLineFeature: Feature = {
    routes: [...carLineRoutes, ...classroomRoutes],
    sweeps: [carLineSweep],
};
