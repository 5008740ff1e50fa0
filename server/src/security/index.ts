import type { Feature } from '../feature';
import { rateLimitCleanupSweep } from './rate-limit';

export const securityFeature: Feature = { sweeps: [rateLimitCleanupSweep] };
