import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, emptySchema, idSchema, reasonSchema } from './fields';
import { pickupSchema, queuedActionSchema } from './pickups';
import { STAFF_ROLES } from './roles';

const MAX_CLOCK_IN_COUNT = 2000;
export const MAX_ROSTER_ROW_REQUEST_COUNT = 200;

/** Holds labels and no further ids, because the whole roster is stored on each staff device. */
export const rosterRowSchema = pickupSchema.extend({
    studentName: z.string(),
    photoUrl: z.string().nullable(),
    classLabel: z.string().nullable(),
    teamName: z.string().nullable(),
    gate: z.string().nullable(),
    routeName: z.string().nullable(),
    hasCustodyWarning: z.boolean(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

const rosterRowsSchema = z.object({ date: dateSchema, rows: z.array(rosterRowSchema) });

export const rosterSchema = rosterRowsSchema.extend({
    /** The classes that the caller teaches. */
    ownClassLabels: z.array(z.string()),
});
export type Roster = z.infer<typeof rosterSchema>;

const clockInResultSchema = z.object({
    /** The current state of each pickup that was accepted. */
    updates: z.array(
        pickupSchema
            .pick({ studentId: true, status: true, outcome: true, updatedAt: true })
            .extend({ pickupId: idSchema }),
    ),
    conflicts: z.array(z.object({ pickupId: idSchema, message: z.string() })),
});
export type ClockInResult = z.infer<typeof clockInResultSchema>;

/** `actionId` is made on the device, so that a retry succeeds without moving again. */
const pickupActionSchema = z.object({ pickupId: idSchema, actionId: idSchema });

export const attendanceEndpoints = {
    /** Today's pickups for the whole school. */
    getRoster: defineEndpoint({
        method: 'GET',
        path: '/roster',
        access: STAFF_ROLES,
        input: emptySchema,
        output: rosterSchema,
    }),
    /** Reads some rows of the roster. A student with no pickup today has no row. */
    listRosterRows: defineEndpoint({
        method: 'POST',
        path: '/roster/rows',
        access: STAFF_ROLES,
        input: z.object({ studentIds: z.array(idSchema).min(1).max(MAX_ROSTER_ROW_REQUEST_COUNT) }),
        output: rosterRowsSchema,
    }),
    /** A conflict answers 409 for one pickup. Among several it is listed, and the others move. */
    clockIn: defineEndpoint({
        method: 'POST',
        path: '/clock-ins',
        access: STAFF_ROLES,
        input: queuedActionSchema.extend({
            pickupIds: z.array(idSchema).min(1).max(MAX_CLOCK_IN_COUNT),
        }),
        output: clockInResultSchema,
    }),
    /** `reason` is required when `outcome` is `other`. */
    cancelPickup: defineEndpoint({
        method: 'POST',
        path: '/pickups/:pickupId/cancellation',
        access: STAFF_ROLES,
        input: pickupActionSchema.extend({
            outcome: z.enum(['absent', 'other']),
            reason: reasonSchema.optional(),
        }),
        output: z.void(),
    }),
    /** Clocks in a child whose pickup was cancelled but who is at school. */
    reinstatePickup: defineEndpoint({
        method: 'POST',
        path: '/pickups/:pickupId/reinstatement',
        access: STAFF_ROLES,
        input: pickupActionSchema.extend({ reason: reasonSchema }),
        output: z.void(),
    }),
    /** For team members, from the dismissal time of a child whose plan is to walk with consent. */
    signOutWalker: defineEndpoint({
        method: 'POST',
        path: '/pickups/:pickupId/walker-sign-out',
        access: STAFF_ROLES,
        input: pickupActionSchema,
        output: z.void(),
    }),
};
