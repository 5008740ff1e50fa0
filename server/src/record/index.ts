import type { Feature } from '../feature';

export const recordFeature: Feature = {};
