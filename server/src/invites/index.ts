import type { Feature } from '../feature';

export const invitesFeature: Feature = {};
