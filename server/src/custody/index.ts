import type { Feature } from '../feature';

export const custodyFeature: Feature = {};
