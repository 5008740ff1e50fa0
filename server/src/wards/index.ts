import type { Feature } from '../feature';

export const wardsFeature: Feature = {};
