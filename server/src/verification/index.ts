import type { Feature } from '../feature';
import { verificationExpirySweep } from './close-cards';
import { verificationRoutes } from './routes';

export const verificationFeature: Feature = {
    routes: verificationRoutes,
    sweeps: [verificationExpirySweep],
};
