import type { Feature } from '../feature';
import { deleteExpiredSignInCodes } from './queries';
import { authRoutes } from './routes';

export const authFeature: Feature = {
    routes: authRoutes,
    sweeps: [{ name: 'sign-in-code-expiry', intervalMs: 600_000, run: deleteExpiredSignInCodes }],
};
