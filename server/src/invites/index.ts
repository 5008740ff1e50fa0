import type { Feature } from '../feature';
import { inviteRoutes } from './routes';

export const invitesFeature: Feature = { routes: inviteRoutes };
