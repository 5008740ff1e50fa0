import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema } from './fields';

export const healthEndpoints = {
    checkLiveness: defineEndpoint({
        method: 'GET',
        path: '/health',
        access: 'public',
        input: emptySchema,
        output: z.void(),
    }),
    checkReadiness: defineEndpoint({
        method: 'GET',
        path: '/ready',
        access: 'public',
        input: emptySchema,
        output: z.void(),
    }),
};
