import type { Feature } from '../feature';

export const overviewFeature: Feature = {};
