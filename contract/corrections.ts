import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema, reasonSchema, timestampSchema } from './fields';
import { pickupEventSchema } from './pickups';
import { ALL_ROLES } from './roles';

/** Whoever made a move may undo it for this long after the server recorded it. */
export const CORRECTION_WINDOW_MINUTES = 10;

/** A move that the caller may undo. */
export const correctionSchema = pickupEventSchema
    .pick({ pickupId: true, move: true, outcome: true })
    .extend({
        eventId: z.number(),
        /** Null for an admin, whose right does not expire. */
        expiresAt: timestampSchema.nullable(),
    });
export type Correction = z.infer<typeof correctionSchema>;

export const correctionEndpoints = {
    /** What the caller may undo on one pickup or, without `pickupId`, among their recent moves. */
    listCorrections: defineEndpoint({
        method: 'GET',
        path: '/corrections',
        access: ALL_ROLES,
        input: z.object({ pickupId: idSchema.optional() }),
        output: z.array(correctionSchema),
    }),
    /** Steps back a pickup's last move. `eventId` names it, so that a retry steps back no further. */
    undoMove: defineEndpoint({
        method: 'POST',
        path: '/pickups/:pickupId/corrections',
        access: ALL_ROLES,
        input: z.object({
            pickupId: idSchema,
            eventId: z.int().min(0).max(Number.MAX_SAFE_INTEGER),
            reason: reasonSchema,
        }),
        output: z.void(),
    }),
};
