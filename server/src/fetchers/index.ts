import type { Feature } from '../feature';

export const fetchersFeature: Feature = {};
