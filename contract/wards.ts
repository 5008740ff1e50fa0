import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, emptySchema, idSchema } from './fields';
import { pickupEventSchema, pickupSchema } from './pickups';
import { planSummarySchema } from './plans';

const wardIdentitySchema = z.object({
    id: idSchema,
    schoolId: idSchema,
    /** The account's guardian user in the ward's school. */
    guardianId: idSchema,
    name: z.string(),
    classLabel: z.string().nullable(),
    photoUrl: z.string().nullable(),
    /** The school's current date. `pickup` is null when it is not a school day. */
    date: dateSchema,
});

const collectableWardSchema = wardIdentitySchema.extend({
    mayCollect: z.literal(true),
    pickup: pickupSchema.nullable(),
    /** The person to whom the ward was released, who may differ from the plan. */
    collectedBy: z
        .object({ name: z.string(), relation: z.string(), isRestricted: z.boolean() })
        .nullable(),
    /** A plan for today that is waiting for the office's approval. */
    pendingPlan: planSummarySchema.nullable(),
});
export type CollectableWard = z.infer<typeof collectableWardSchema>;

/** "May see, may not collect". A route strips its output to this schema, which removes the plan. */
const viewOnlyWardSchema = wardIdentitySchema.extend({
    mayCollect: z.literal(false),
    pickup: pickupSchema
        .pick({
            id: true,
            studentId: true,
            date: true,
            status: true,
            outcome: true,
            updatedAt: true,
        })
        .nullable(),
});

export const wardSchema = z.discriminatedUnion('mayCollect', [
    collectableWardSchema,
    viewOnlyWardSchema,
]);
export type Ward = z.infer<typeof wardSchema>;

export const wardsEndpoints = {
    /** The wards of every school in which the account is a guardian. */
    listWards: defineEndpoint({
        method: 'GET',
        path: '/wards',
        access: ['guardian'],
        input: emptySchema,
        output: z.array(wardSchema),
    }),
    /** Today's timeline, oldest first. `reason` is always null. */
    listWardEvents: defineEndpoint({
        method: 'GET',
        path: '/wards/:studentId/events',
        access: ['guardian'],
        input: z.object({ studentId: idSchema }),
        output: z.array(pickupEventSchema),
    }),
    /** Moves today's pickup from `released` to `arrived_home`. */
    confirmArrival: defineEndpoint({
        method: 'POST',
        path: '/wards/:studentId/arrival',
        access: ['guardian'],
        input: z.object({ studentId: idSchema }),
        output: z.void(),
    }),
};
