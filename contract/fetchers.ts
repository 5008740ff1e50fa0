import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { authoritySchema, FAMILY_ROLES, wardIdsSchema } from './family';
import { idSchema, nameSchema, relationSchema } from './fields';
import { photoChangeSchema } from './photos';

export const MAX_FETCHER_COUNT = 30;

export const fetcherKindSchema = z.enum(['approved', 'cab', 'one_time']);
export type FetcherKind = z.infer<typeof fetcherKindSchema>;

export const MODE_BY_FETCHER_KIND = {
    approved: 'fetcher',
    cab: 'cab',
    one_time: 'one_time',
} as const;

export const fetcherSchema = z.object({
    id: idSchema,
    /** The guardian who approved this person. Only they can edit or remove the fetcher. */
    guardianId: idSchema,
    guardianName: z.string(),
    name: z.string(),
    relation: z.string(),
    kind: fetcherKindSchema.exclude(['one_time']),
    photoUrl: z.string().nullable(),
    active: z.boolean(),
    /** The requesting guardian's wards for whom this person is approved. */
    studentIds: z.array(idSchema),
});
export type Fetcher = z.infer<typeof fetcherSchema>;

export const fetcherDetailsSchema = z.object({
    name: nameSchema,
    relation: relationSchema,
    kind: fetcherSchema.shape.kind,
    photoId: photoChangeSchema,
    studentIds: wardIdsSchema,
});

const fetcherListSchema = z.object({
    guardianName: z.string(),
    /** The wards for whom the guardian may approve a fetcher. */
    wards: z.array(z.object({ id: idSchema, name: z.string() })),
    fetchers: z.array(fetcherSchema),
});
export type FetcherList = z.infer<typeof fetcherListSchema>;

const fetcherInputSchema = authoritySchema.extend({ fetcherId: idSchema });

export const fetchersEndpoints = {
    /** Everyone approved for the guardian's wards, by any guardian. One-time pickers are left out. */
    listFetchers: defineEndpoint({
        method: 'GET',
        path: '/fetchers',
        access: FAMILY_ROLES,
        input: authoritySchema,
        output: fetcherListSchema,
    }),
    /** Adds a fetcher under an id made on the device, or edits one. */
    saveFetcher: defineEndpoint({
        method: 'PUT',
        path: '/fetchers/:fetcherId',
        access: FAMILY_ROLES,
        input: fetcherInputSchema.extend(fetcherDetailsSchema.shape),
        output: z.void(),
    }),
    /** Also revokes their passes and removes them from every plan, even after the change cut-off. */
    removeFetcher: defineEndpoint({
        method: 'DELETE',
        path: '/fetchers/:fetcherId',
        access: FAMILY_ROLES,
        input: fetcherInputSchema,
        output: z.void(),
    }),
};
