import type { Feature } from '../feature';

export const busRoutesFeature: Feature = {};
