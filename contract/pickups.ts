import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from './fields';
import { cancelOutcomeSchema, pickupMoveSchema, pickupStatusSchema } from './pickup-status';

/** A PIN or static QR stays valid this long after the pickup's dismissal time. */
export const CODE_VALIDITY_HOURS = 2;

/** A hand-over made on paper is stored as an emergency release with this reason. */
export const PAPER_RELEASE_REASON = 'Recorded from paper';

export const pickupModeSchema = z.enum(['guardian', 'fetcher', 'bus', 'cab', 'one_time', 'walk']);
export type PickupMode = z.infer<typeof pickupModeSchema>;

const planSourceSchema = z.enum(['emergency', 'arrangement', 'weekly', 'default']);

export const pickupSchema = z.object({
    id: idSchema,
    studentId: idSchema,
    date: dateSchema,
    status: pickupStatusSchema,
    outcome: cancelOutcomeSchema.nullable(),
    mode: pickupModeSchema,
    planSource: planSourceSchema,
    fetcherId: idSchema.nullable(),
    routeId: idSchema.nullable(),
    /** The planned fetcher, route or guardian. Null when the plan names nobody in particular. */
    collectorName: z.string().nullable(),
    clubName: z.string().nullable(),
    dismissalAt: timestampSchema,
    codeExpiresAt: timestampSchema,
    planChangedAt: timestampSchema.nullable(),
    releasedBy: idSchema.nullable(),
    releasedAt: timestampSchema.nullable(),
    emergency: z.boolean(),
    emergencyReason: z.string().nullable(),
    /** Strictly increasing for one pickup, so a client can discard an older update. */
    updatedAt: timestampSchema,
});
export type Pickup = z.infer<typeof pickupSchema>;

export const pickupEventSchema = z.object({
    id: z.number(),
    pickupId: idSchema,
    move: pickupMoveSchema,
    fromStatus: pickupStatusSchema,
    toStatus: pickupStatusSchema,
    outcome: cancelOutcomeSchema.nullable(),
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    reason: z.string().nullable(),
    detail: z.string().nullable(),
    deviceTime: timestampSchema.nullable(),
    serverTime: timestampSchema,
});
export type PickupEvent = z.infer<typeof pickupEventSchema>;

/** Sent with every action that the offline queue may replay. */
export const queuedActionSchema = z.object({
    actionId: idSchema,
    // Normalised to UTC, because PostgreSQL refuses some offsets and precisions that ISO 8601 allows.
    deviceTime: timestampSchema.transform((text) => new Date(text).toISOString()),
});
