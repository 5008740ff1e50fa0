import type { Feature } from '../feature';

export const emergenciesFeature: Feature = {};
