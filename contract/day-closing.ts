import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, emptySchema, idSchema, reasonSchema, timestampSchema } from './fields';
import { pickupSchema } from './pickups';

/** The office hears of a late pickup this long after the guardians did. */
export const LATE_ESCALATION_MINUTES = 10;

/** What became of an unresolved child. A hand-over is recorded as a paper release instead. */
export const resolutionSchema = z.enum([
    'absent',
    'walked_home',
    'other',
    'dropped_off',
    'returned_to_school',
]);
export type Resolution = z.infer<typeof resolutionSchema>;

const unresolvedPickupSchema = pickupSchema.extend({
    studentName: z.string(),
    classLabel: z.string().nullable(),
});
export type UnresolvedPickup = z.infer<typeof unresolvedPickupSchema>;

const dayClosingSchema = z.object({
    date: dateSchema,
    pickupCount: z.number(),
    unresolvedPickups: z.array(unresolvedPickupSchema),
    /** The date has passed and no child was clocked in, so there may have been no school. */
    hasNoAttendance: z.boolean(),
    closedAt: timestampSchema.nullable(),
    closedByName: z.string().nullable(),
});
export type DayClosing = z.infer<typeof dayClosingSchema>;

export const dayClosingEndpoints = {
    /** Earlier dates that still have unresolved pickups, oldest first. */
    listUnresolvedDays: defineEndpoint({
        method: 'GET',
        path: '/unresolved-days',
        access: ['admin'],
        input: emptySchema,
        output: z.array(z.object({ date: dateSchema, unresolvedCount: z.number() })),
    }),
    getDayClosing: defineEndpoint({
        method: 'GET',
        path: '/days/:date/closing',
        access: ['admin'],
        input: z.object({ date: dateSchema }),
        output: dayClosingSchema,
    }),
    /** Pickups that someone else has resolved meanwhile are left alone. */
    resolvePickups: defineEndpoint({
        method: 'POST',
        path: '/days/:date/resolutions',
        access: ['admin'],
        input: z.object({
            date: dateSchema,
            pickupIds: z.array(idSchema).min(1).max(5000),
            resolution: resolutionSchema,
            reason: reasonSchema,
        }),
        output: z.object({ resolvedCount: z.number() }),
    }),
    /** Refused while any pickup is unresolved, unless the date has `hasNoAttendance`. */
    closeDay: defineEndpoint({
        method: 'PUT',
        path: '/days/:date/closing',
        access: ['admin'],
        input: z.object({ date: dateSchema }),
        output: z.void(),
    }),
};
