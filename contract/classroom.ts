import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { STAFF_ROLES } from './roles';

const labelSchema = createTextSchema(200).min(1);

const boardEntrySchema = z.object({
    pickupId: idSchema,
    /** Of the first car that is waiting for the child. */
    calledGate: z.string().nullable(),
    callSequence: z.number().nullable(),
    /** Of today's run on the child's route, once it has started. */
    runStatus: z.enum(['active', 'ended']).nullable(),
    sentTo: z.string().nullable(),
    seenPlanChangedAt: timestampSchema.nullable(),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

/** What a class's roster rows do not hold. */
const classroomBoardSchema = z.object({
    /** When the children who have a club leave the room for it. */
    clubsStartAt: timestampSchema,
    entries: z.array(boardEntrySchema),
});
export type ClassroomBoard = z.infer<typeof classroomBoardSchema>;

export const classroomEndpoints = {
    getClassroomBoard: defineEndpoint({
        method: 'GET',
        path: '/classroom-board',
        access: STAFF_ROLES,
        input: z.object({ classLabel: labelSchema }),
        output: classroomBoardSchema,
    }),
    /** Records where the teacher sent the child, or with null that they are back in the room. */
    markSent: defineEndpoint({
        method: 'PUT',
        path: '/pickups/:pickupId/sent',
        access: STAFF_ROLES,
        input: z.object({ pickupId: idSchema, sentTo: labelSchema.nullable() }),
        output: z.void(),
    }),
    /** `planChangedAt` names the change that was seen, so that a later one stands out again. */
    markPlanSeen: defineEndpoint({
        method: 'PUT',
        path: '/pickups/:pickupId/plan-seen',
        access: STAFF_ROLES,
        input: z.object({ pickupId: idSchema, planChangedAt: timestampSchema }),
        output: z.void(),
    }),
};
