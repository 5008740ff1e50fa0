import type { Feature } from '../feature';

export const schoolFeature: Feature = {};
