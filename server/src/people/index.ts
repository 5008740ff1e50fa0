import type { Feature } from '../feature';

export const peopleFeature: Feature = {};
