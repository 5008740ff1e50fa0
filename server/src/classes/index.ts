import type { Feature } from '../feature';

export const classesFeature: Feature = {};
