/** A local server that takes the place of an outside one until the process ends. */
export type StandIn = { settings: Record<string, string>; hints: string[] };
