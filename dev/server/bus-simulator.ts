import type { Sample } from './sample/types';

export function startBusSimulator(_sample: Sample): void {}
