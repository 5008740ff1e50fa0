import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idSchema, timestampSchema } from './fields';
import { roleSchema } from './roles';

export const DELETION_PERIOD_DAYS = 30;

const deletionDatesSchema = z.object({ requestedAt: timestampSchema, dueAt: timestampSchema });
export type DeletionDates = z.infer<typeof deletionDatesSchema>;

const deletionRequestSchema = deletionDatesSchema.extend({
    userId: idSchema,
    name: z.string(),
    roles: z.array(roleSchema),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionEndpoints = {
    getOwnDeletion: defineEndpoint({
        method: 'GET',
        path: '/me/deletion',
        access: 'account',
        input: emptySchema,
        output: z.object({ request: deletionDatesSchema.nullable() }),
    }),
    /** Sets `deletionRequestedAt` in each of the account's schools. */
    requestDeletion: defineEndpoint({
        method: 'POST',
        path: '/me/deletion',
        access: 'account',
        input: emptySchema,
        output: z.void(),
    }),
    withdrawDeletion: defineEndpoint({
        method: 'DELETE',
        path: '/me/deletion',
        access: 'account',
        input: emptySchema,
        output: z.void(),
    }),
    listDeletionRequests: defineEndpoint({
        method: 'GET',
        path: '/deletion-requests',
        access: ['admin'],
        input: emptySchema,
        output: z.array(deletionRequestSchema),
    }),
    /** Erases every role that the person has in this school. Their sign-in goes with their last school. */
    erasePerson: defineEndpoint({
        method: 'POST',
        path: '/deletion-requests/:userId/erasure',
        access: ['admin'],
        input: z.object({ userId: idSchema }),
        output: z.void(),
    }),
};
