import type { StandIn } from './stand-in';

export async function startDevSchoolPlatform(): Promise<StandIn> {
    return { settings: {}, hints: [] };
}
