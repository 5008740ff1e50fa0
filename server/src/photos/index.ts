import type { Feature } from '../feature';
import { deleteAbandonedPhotos } from './queries';
import { photoRoutes } from './routes';

export const photosFeature: Feature = {
    routes: photoRoutes,
    sweeps: [{ name: 'abandoned-photos', intervalMs: 600_000, run: deleteAbandonedPhotos }],
};
