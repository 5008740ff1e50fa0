import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { STAFF_ROLES } from './roles';
import { scannedCodeSchema } from './verification';

const gateSchema = createTextSchema(120).min(1, 'Choose a gate.');

/** A child who has not left, and whom the holder may collect. */
const callableChildSchema = z.object({
    studentId: idSchema,
    studentName: z.string(),
    /** The gate of the child's team. */
    gate: z.string().nullable(),
    /** False when today's plan sends the child home another way than with the holder. */
    isPlanned: z.boolean(),
    /** From when the holder is expected in the line for this child. */
    expectedFrom: timestampSchema,
});
export type CallableChild = z.infer<typeof callableChildSchema>;

export function isExpected({ expectedFrom }: CallableChild, now: Date): boolean {
    return new Date(expectedFrom) <= now;
}

/** Leaves out a sibling who has a later club or another way home, unless nobody else is left. */
export function selectDefaultCalls<Child extends CallableChild>(
    children: Child[],
    now: Date,
): Child[] {
    const planned = children.filter(({ isPlanned }) => isPlanned);
    const candidates = planned.length > 0 ? planned : children;
    const expected = candidates.filter((child) => isExpected(child, now));
    return expected.length > 0 ? expected : candidates;
}

const linePositionSchema = z.object({
    gate: z.string(),
    /** The first car is 1. */
    position: z.number(),
    studentNames: z.array(z.string()),
});
export type LinePosition = z.infer<typeof linePositionSchema>;

const ownLineStatusSchema = z.object({
    gates: z.array(z.string()),
    children: z.array(callableChildSchema),
    entry: linePositionSchema.nullable(),
});
export type OwnLineStatus = z.infer<typeof ownLineStatusSchema>;

const carLineEntrySchema = z.object({
    id: idSchema,
    gate: z.string(),
    holderName: z.string(),
    joinedAt: timestampSchema,
    calls: z.array(z.object({ pickupId: idSchema, sentTo: z.string().nullable() })),
});
export type CarLineEntry = z.infer<typeof carLineEntrySchema>;

const carLineSchema = z.object({
    /** The gates of the caller's own teams come first. */
    gates: z.array(z.string()),
    /** In arrival order. */
    entries: z.array(carLineEntrySchema),
});
export type CarLine = z.infer<typeof carLineSchema>;

/** Joining calls children and authorises nothing. Joining the same gate again keeps the position. */
export const carLineEndpoints = {
    getOwnLineStatus: defineEndpoint({
        method: 'GET',
        path: '/me/car-line',
        access: ['guardian'],
        input: emptySchema,
        output: ownLineStatusSchema,
    }),
    /** "I'm here". Without `studentIds`, it calls the children of `selectDefaultCalls`. */
    joinCarLine: defineEndpoint({
        method: 'PUT',
        path: '/me/car-line',
        access: ['guardian'],
        input: z.object({
            gate: gateSchema,
            studentIds: z.array(idSchema).min(1, 'Choose at least one child.').max(20).optional(),
        }),
        output: linePositionSchema,
    }),
    leaveCarLine: defineEndpoint({
        method: 'DELETE',
        path: '/me/car-line',
        access: ['guardian'],
        input: emptySchema,
        output: z.void(),
    }),
    /** The queues of all of the school's gates. */
    getCarLine: defineEndpoint({
        method: 'GET',
        path: '/car-line',
        access: STAFF_ROLES,
        input: emptySchema,
        output: carLineSchema,
    }),
    /** Adds the guardian or fetcher `holderId`, who has come for `studentId`. */
    addToCarLine: defineEndpoint({
        method: 'POST',
        path: '/car-line/entries',
        access: STAFF_ROLES,
        input: z.object({ gate: gateSchema, studentId: idSchema, holderId: idSchema }),
        output: linePositionSchema,
    }),
    /** Adds the holder of a scanned pass, without verifying any pickup. */
    scanIntoCarLine: defineEndpoint({
        method: 'POST',
        path: '/car-line/scans',
        access: STAFF_ROLES,
        input: z.object({ gate: gateSchema, code: scannedCodeSchema }),
        output: linePositionSchema,
    }),
    removeFromCarLine: defineEndpoint({
        method: 'DELETE',
        path: '/car-line/entries/:entryId',
        access: STAFF_ROLES,
        input: z.object({ entryId: idSchema }),
        output: z.void(),
    }),
};
