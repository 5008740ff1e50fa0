import type { Feature } from '../feature';
import { emergencyFollowUpSweep } from './alerts';
import { emergenciesRoutes } from './routes';

export const emergenciesFeature: Feature = {
    routes: emergenciesRoutes,
    sweeps: [emergencyFollowUpSweep],
};
