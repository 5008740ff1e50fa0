import type { Feature } from '../feature';

export const plansFeature: Feature = {};
