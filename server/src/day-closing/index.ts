import type { Feature } from '../feature';
import { dayClosingRoutes } from './routes';
import { endedDaySweep, latePickupSweep } from './sweeps';

export const dayClosingFeature: Feature = {
    routes: dayClosingRoutes,
    sweeps: [latePickupSweep, endedDaySweep],
};
