import type { Feature } from '../feature';

export const rosterImportFeature: Feature = {};
