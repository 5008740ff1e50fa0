import type { Feature } from '../feature';

export const runsFeature: Feature = {};
