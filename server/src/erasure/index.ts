import type { Feature } from '../feature';
import { eraseDuePeople } from './erase';
import { deleteAbandonedAccounts } from './request-queries';
import { deletionRoutes } from './routes';

export const erasureFeature: Feature = {
    routes: deletionRoutes,
    sweeps: [
        { name: 'due-erasures', intervalMs: 60_000, run: eraseDuePeople },
        { name: 'abandoned-accounts', intervalMs: 3_600_000, run: deleteAbandonedAccounts },
    ],
};
