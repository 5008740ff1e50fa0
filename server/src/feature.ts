import type { Job } from './background/jobs';
import type { Sweep } from './background/sweeps';
import type { Route } from './http/route';
import type { EventHandler } from './realtime/event-handler';

/** What one subject directory contributes to the server. */
export type Feature = {
    routes?: Route[];
    eventHandlers?: EventHandler[];
    jobs?: Job<never>[];
    sweeps?: Sweep[];
};
