import type { NewSample } from './types';

export async function seedPlans(_sample: NewSample): Promise<void> {}
