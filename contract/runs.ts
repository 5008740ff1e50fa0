export type RunEvents = {
    'run:location': { runId: string; lat: number; lng: number; at: string };
};
