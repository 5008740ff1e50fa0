import type { Feature } from '../feature';

export const erasureFeature: Feature = {};
