import type { StandIn } from './stand-in';

export async function startDevIdentityProvider(): Promise<StandIn> {
    return { settings: {}, hints: [] };
}
