import type { Feature } from '../feature';
import { mailCoverJob, mailCoverSweep } from './mail-cover';
import { notificationRoutes } from './routes';

export const notificationsFeature: Feature = {
    routes: notificationRoutes,
    sweeps: [mailCoverSweep],
    jobs: [mailCoverJob],
};
