import type { Feature } from '../feature';
import { filePreviewJob, importRetentionSweep, platformSyncJob } from './jobs';
import { schoolPlatformRoutes } from './platform/routes';
import { rosterImportRoutes } from './routes';

export const rosterImportFeature: Feature = {
    routes: [...rosterImportRoutes, ...schoolPlatformRoutes],
    jobs: [filePreviewJob, platformSyncJob],
    sweeps: [importRetentionSweep],
};
