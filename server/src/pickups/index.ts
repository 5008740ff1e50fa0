import type { Feature } from '../feature';
import { bellSweep, dayOpeningSweep } from './day-sweeps';

export const pickupsFeature: Feature = { sweeps: [dayOpeningSweep, bellSweep] };
