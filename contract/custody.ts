import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from './fields';

/** `view_only` is "may see, may not collect". A `barred` person sees nothing. */
export const custodyKindSchema = z.enum(['view_only', 'barred']);
export type CustodyKind = z.infer<typeof custodyKindSchema>;

/** For staff only: it never goes to a guardian, a driver or a projected board. */
export const custodyWarningSchema = z.object({
    id: idSchema,
    studentId: idSchema,
    kind: custodyKindSchema,
    personName: z.string(),
    note: z.string(),
});
export type CustodyWarning = z.infer<typeof custodyWarningSchema>;

export const custodyRestrictionSchema = custodyWarningSchema.extend({
    guardianId: idSchema.nullable(),
    createdByName: z.string(),
    createdAt: timestampSchema,
    liftedByName: z.string().nullable(),
    liftedAt: timestampSchema.nullable(),
});
export type CustodyRestriction = z.infer<typeof custodyRestrictionSchema>;

export const custodyTargetSchema = z.object({
    studentIds: z.array(idSchema).min(1, 'Choose at least one child.').max(20),
    /** Null for a person who is not a linked guardian. */
    guardianId: idSchema.nullable(),
    personName: nameSchema.regex(/\p{L}/u, 'Enter a name.'),
});
export type CustodyTarget = z.infer<typeof custodyTargetSchema>;

export const newRestrictionSchema = custodyTargetSchema
    .extend({ kind: custodyKindSchema, note: createTextSchema(500) })
    .refine(({ kind, guardianId }) => kind === 'barred' || guardianId !== null, {
        path: ['kind'],
        error: 'Only a linked guardian can see without collecting.',
    });
export type NewRestriction = z.infer<typeof newRestrictionSchema>;

const affectedPersonSchema = z.object({
    personId: idSchema,
    name: z.string(),
    /** `issued_fetcher` does not match the name, but was approved by a guardian who does. */
    cause: z.enum(['guardian', 'fetcher', 'issued_fetcher', 'employee']),
    studentNames: z.array(z.string()),
});
export type AffectedPerson = z.infer<typeof affectedPersonSchema>;

export const custodyEndpoints = {
    /** The guardians, fetchers and employees whom the restriction would stop. It changes nothing. */
    previewRestriction: defineEndpoint({
        method: 'POST',
        path: '/custody/preview',
        access: ['admin'],
        input: custodyTargetSchema,
        output: z.array(affectedPersonSchema),
    }),
    /** Adds one restriction for each student. Repeating the request adds nothing. */
    addRestriction: defineEndpoint({
        method: 'POST',
        path: '/custody',
        access: ['admin'],
        input: newRestrictionSchema,
        output: z.void(),
    }),
    /** The plans, fetcher approvals and passes that the restriction stopped do not come back. */
    liftRestriction: defineEndpoint({
        method: 'DELETE',
        path: '/custody/:restrictionId',
        access: ['admin'],
        input: z.object({ restrictionId: idSchema }),
        output: z.void(),
    }),
};
