import type { Feature } from '../feature';
import { runEventHandlers, runRoutes } from './routes';
import { pingRetentionSweep, runMonitorSweep } from './sweeps';

export const runsFeature: Feature = {
    routes: runRoutes,
    eventHandlers: runEventHandlers,
    sweeps: [runMonitorSweep, pingRetentionSweep],
};
