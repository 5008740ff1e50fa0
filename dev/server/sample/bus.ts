import type { NewSample } from './types';

export async function seedBus(_sample: NewSample): Promise<void> {}
