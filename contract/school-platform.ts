import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema } from './fields';

const URL_MESSAGE = 'Enter an address that starts with https://.';

const urlSchema = createTextSchema(500)
    .regex(/^[^@]*$/, 'Leave the user name and password out of the address.')
    .pipe(z.url({ protocol: /^https?$/, error: URL_MESSAGE }));

const platformConnectionSchema = z.object({
    baseUrl: urlSchema,
    version: z.enum(['1.1', '1.2']),
    authMethod: z.enum(['client_credentials', 'bearer_token']),
    tokenUrl: urlSchema.nullable(),
    oauthClient: createTextSchema(255).nullable(),
    /** Null requests the version's `roster-core.readonly` scope. */
    scope: createTextSchema(1000).nullable(),
});
export type PlatformConnection = z.infer<typeof platformConnectionSchema>;

export const platformConnectionInputSchema = platformConnectionSchema
    .extend({
        /** The client secret or the bearer token. Null keeps the stored one. */
        secret: createTextSchema(4000)
            .regex(/^[ -~]+$/, 'Paste the secret exactly as the platform shows it.')
            .nullable(),
    })
    .refine(({ authMethod, tokenUrl }) => authMethod === 'bearer_token' || tokenUrl, {
        path: ['tokenUrl'],
        error: URL_MESSAGE,
    })
    .refine(({ authMethod, oauthClient }) => authMethod === 'bearer_token' || oauthClient, {
        path: ['oauthClient'],
        error: 'Enter the client ID.',
    });
export type PlatformConnectionInput = z.infer<typeof platformConnectionInputSchema>;

export const schoolPlatformEndpoints = {
    /** The stored connection without its secret. */
    getPlatformConnection: defineEndpoint({
        method: 'GET',
        path: '/school-platform',
        access: ['admin'],
        input: emptySchema,
        output: z.object({ connection: platformConnectionSchema.nullable() }),
    }),
    savePlatformConnection: defineEndpoint({
        method: 'PUT',
        path: '/school-platform',
        access: ['admin'],
        input: platformConnectionInputSchema,
        output: z.void(),
    }),
    /** Signs in to the platform with the stored connection and reads one record. */
    testPlatformConnection: defineEndpoint({
        method: 'POST',
        path: '/school-platform/test',
        access: ['admin'],
        input: emptySchema,
        output: z.void(),
    }),
    deletePlatformConnection: defineEndpoint({
        method: 'DELETE',
        path: '/school-platform',
        access: ['admin'],
        input: emptySchema,
        output: z.void(),
    }),
};
