import type { Feature } from '../feature';

export const carLineFeature: Feature = {};
