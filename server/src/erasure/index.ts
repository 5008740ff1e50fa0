import type { Feature } from '../feature';
import { deleteAbandonedAccounts } from './request-queries';
import { deletionRoutes } from './routes';

export const erasureFeature: Feature = {
    routes: deletionRoutes,
    sweeps: [{ name: 'abandoned-accounts', intervalMs: 3_600_000, run: deleteAbandonedAccounts }],
};
