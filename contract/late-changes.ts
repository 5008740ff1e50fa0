import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { authoritySchema, FAMILY_ROLES } from './family';
import { emptySchema, idSchema, timestampSchema } from './fields';
import { planSummarySchema } from './plans';

/** A guardian's change to today's plan, made after the school's change cut-off. */
const lateChangeSchema = z.object({
    id: idSchema,
    studentId: idSchema,
    studentName: z.string(),
    studentPhotoUrl: z.string().nullable(),
    classLabel: z.string().nullable(),
    guardianName: z.string(),
    guardianPhone: z.string().nullable(),
    currentPlan: planSummarySchema,
    requestedPlan: planSummarySchema,
    requestedAt: timestampSchema,
});
export type LateChange = z.infer<typeof lateChangeSchema>;

export const lateChangesEndpoints = {
    /** Today's changes that are waiting for the office, oldest first. */
    listLateChanges: defineEndpoint({
        method: 'GET',
        path: '/late-changes',
        access: ['admin'],
        input: emptySchema,
        output: z.array(lateChangeSchema),
    }),
    decideLateChange: defineEndpoint({
        method: 'POST',
        path: '/late-changes/:lateChangeId/decision',
        access: ['admin'],
        input: z.object({ lateChangeId: idSchema, isApproved: z.boolean() }),
        output: z.void(),
    }),
    /** Takes back the ward's waiting change, which leaves today's plan as it is. */
    cancelLateChange: defineEndpoint({
        method: 'DELETE',
        path: '/wards/:studentId/late-change',
        access: FAMILY_ROLES,
        input: authoritySchema.extend({ studentId: idSchema }),
        output: z.void(),
    }),
};
