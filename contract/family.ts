import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema } from './fields';

const MAX_SIBLING_COUNT = 20;

/** A guardian acts for their own family, and the office for a family that phones in. */
export const FAMILY_ROLES = ['guardian', 'admin'] as const;

/** An admin must name the guardian on whose authority they act. A guardian omits `guardianId`. */
export const authoritySchema = z.object({ guardianId: idSchema.optional() });

export const wardIdsSchema = z
    .array(idSchema)
    .min(1, 'Choose at least one child.')
    .max(MAX_SIBLING_COUNT);

const familySchema = z.object({
    student: z.object({
        id: idSchema,
        name: z.string(),
        classLabel: z.string().nullable(),
        photoUrl: z.string().nullable(),
    }),
    /** The primary guardian first. Barred and unlinked people are left out. */
    guardians: z.array(
        z.object({
            id: idSchema,
            name: z.string(),
            relation: z.string(),
            phone: z.string().nullable(),
            photoUrl: z.string().nullable(),
            mayCollect: z.boolean(),
        }),
    ),
});
export type Family = z.infer<typeof familySchema>;

export const familyEndpoints = {
    /** A student and the guardians for whom the office could act, signed in or not. */
    getFamily: defineEndpoint({
        method: 'GET',
        path: '/students/:studentId/family',
        access: ['admin'],
        input: z.object({ studentId: idSchema }),
        output: familySchema,
    }),
};
