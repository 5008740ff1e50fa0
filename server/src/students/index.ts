import type { Feature } from '../feature';

export const studentsFeature: Feature = {};
