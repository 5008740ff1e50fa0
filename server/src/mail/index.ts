import type { Feature } from '../feature';
import { mailJob } from './queue';

export const mailFeature: Feature = { jobs: [mailJob] };
