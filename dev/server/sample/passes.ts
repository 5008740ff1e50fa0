import type { NewSample } from './types';

export async function seedPasses(_sample: NewSample): Promise<void> {}
