import type { NewSample } from './types';

export async function seedMessages(_sample: NewSample): Promise<void> {}
