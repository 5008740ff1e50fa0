export { colors, tones, type Tone } from './colors';
export { radii, shadows, sizes, spacing } from './metrics';
export { typography } from './typography';
