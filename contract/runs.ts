import { z } from 'zod';
import { routeKindSchema, stopSchema } from './bus-routes';
import { defineEndpoint } from './endpoint';
import { dateSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { coordinatesSchema } from './geo';
import { pickupStatusSchema } from './pickup-status';
import { queuedActionSchema } from './pickups';
import { defineClientEvent } from './realtime';
import { STAFF_ROLES } from './roles';

export const PING_INTERVAL_MS = 15_000;

/** An older position is shown with its age and no countdown. */
export const MAX_LIVE_AGE_MS = 90_000;

const runLocationSchema = coordinatesSchema.extend({
    at: timestampSchema,
    /** The estimated arrival at each stop, by its `order`. Null for a stop that is behind the bus. */
    etas: z.array(timestampSchema.nullable()),
});
export type RunLocation = z.infer<typeof runLocationSchema>;

export type RunEvents = { 'run:location': RunLocation & { runId: string } };

export const runSchema = z.object({
    id: idSchema,
    routeId: idSchema,
    date: dateSchema,
    status: z.enum(['not_started', 'active', 'ended']),
    startedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    routeName: z.string(),
    kind: routeKindSchema,
    /** The driver and vehicle are the date's substitutes, if any. */
    driverId: idSchema,
    driverName: z.string(),
    vehicle: z.string(),
    stops: z.array(stopSchema),
    delayMinutes: z.number().nullable(),
    isLocationDenied: z.boolean(),
    location: runLocationSchema.nullable(),
});
export type Run = z.infer<typeof runSchema>;

/** An `unmet` rider is aboard on the way back to school, and `returned` once staff have them. */
const riderStateSchema = z.enum(['expected', 'aboard', 'dropped', 'unmet', 'returned']);
export type RiderState = z.infer<typeof riderStateSchema>;

const riderSchema = z.object({
    pickupId: idSchema,
    studentId: idSchema,
    name: z.string(),
    classLabel: z.string().nullable(),
    photoUrl: z.string().nullable(),
    stopId: idSchema.nullable(),
    mustBeMet: z.boolean(),
    /** People whom a custody restriction stops from meeting the child. The notes stay with staff. */
    restrictedNames: z.array(z.string()),
    clubName: z.string().nullable(),
    status: pickupStatusSchema,
    state: riderStateSchema,
    /** When the pickup last moved, by the device that moved it. */
    movedAt: timestampSchema.nullable(),
});
export type Rider = z.infer<typeof riderSchema>;

export function isAboard({ state }: Pick<Rider, 'state'>): boolean {
    return state === 'aboard' || state === 'unmet';
}

const runDetailSchema = runSchema.extend({
    driverPhone: z.string().nullable(),
    /** Only the device on which the driver last started the run or marked a rider shares its position. */
    isOnOtherDevice: z.boolean(),
    riders: z.array(riderSchema),
});
export type RunDetail = z.infer<typeof runDetailSchema>;

const wardRideSchema = z.object({
    run: runSchema,
    stopId: idSchema.nullable(),
    isUnmet: z.boolean(),
});
export type WardRide = z.infer<typeof wardRideSchema>;

const runInputSchema = z.object({ runId: idSchema });
const riderInputSchema = runInputSchema.extend({ pickupId: idSchema });

const riderActionSchema = riderInputSchema.extend(queuedActionSchema.shape);
export type RiderAction = z.infer<typeof riderActionSchema>;

const locationPingSchema = coordinatesSchema.extend({ runId: idSchema, at: timestampSchema });
export type LocationPing = z.infer<typeof locationPingSchema>;

/** An implausible position is discarded without an error. An error tells the device to stop. */
export const locationPingEvent = defineClientEvent({
    name: 'location:ping',
    access: ['driver'],
    input: locationPingSchema,
    output: z.object({ isAccepted: z.boolean() }),
});

export const runEndpoints = {
    /** Today's run of every route of the school. */
    listRuns: defineEndpoint({
        method: 'GET',
        path: '/runs',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(runDetailSchema),
    }),
    /** The runs that the caller drives today. */
    listDriverRuns: defineEndpoint({
        method: 'GET',
        path: '/me/runs',
        access: ['driver'],
        input: emptySchema,
        output: z.array(runDetailSchema),
    }),
    /** Also starts an ended run again, and moves an active one to the calling device. */
    startRun: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/start',
        access: ['driver'],
        input: runInputSchema,
        output: z.void(),
    }),
    /** Refused while a child is aboard. */
    endRun: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/end',
        access: ['driver'],
        input: runInputSchema.extend({
            isVehicleChecked: z.literal(true, 'Check every seat before you end the run.'),
        }),
        output: z.void(),
    }),
    /** Makes any missing moves up to `awaiting` first, and starts a run that has not started. */
    boardRider: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/riders/:pickupId/board',
        access: ['driver'],
        input: riderActionSchema,
        output: z.void(),
    }),
    dropRider: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/riders/:pickupId/drop',
        access: ['driver'],
        input: riderActionSchema,
        output: z.void(),
    }),
    /** Nobody met the child, who stays aboard. The guardians and the office are told. */
    reportUnmet: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/riders/:pickupId/unmet',
        access: ['driver'],
        input: riderActionSchema,
        output: z.void(),
    }),
    /** Staff take a child off the vehicle at school. */
    takeBackRider: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/riders/:pickupId/return',
        access: STAFF_ROLES,
        input: riderInputSchema,
        output: z.void(),
    }),
    /** Tells the guardians of the riders who are not home yet. The same delay is told once. */
    reportDelay: defineEndpoint({
        method: 'PUT',
        path: '/runs/:runId/delay',
        access: ['driver'],
        input: runInputSchema.extend({ delayMinutes: z.int().min(1).max(180) }),
        output: z.void(),
    }),
    /** `location:ping` for a device whose socket is down. */
    sendPing: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/pings',
        access: ['driver'],
        input: locationPingEvent.input,
        output: locationPingEvent.output,
    }),
    /** The next accepted ping clears this. */
    reportLocationDenied: defineEndpoint({
        method: 'POST',
        path: '/runs/:runId/location-denied',
        access: ['driver'],
        input: runInputSchema,
        output: z.void(),
    }),
    /** `ride` is null unless the ward is aboard and the caller may collect them. */
    getWardRide: defineEndpoint({
        method: 'GET',
        path: '/wards/:studentId/ride',
        access: ['guardian'],
        input: z.object({ studentId: idSchema }),
        output: z.object({ ride: wardRideSchema.nullable() }),
    }),
};
