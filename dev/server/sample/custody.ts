import type { NewSample } from './types';

export async function seedCustody(_sample: NewSample): Promise<void> {}
