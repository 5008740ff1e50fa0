import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, fileSchema, idSchema } from './fields';
import { ALL_ROLES } from './roles';

/** The longer side of a stored photo. */
export const STORED_PHOTO_SIDE_PIXELS = 640;

export const NOT_A_PHOTO_MESSAGE = 'This file is not a photo. Choose a JPEG, PNG or WebP image.';

export function formatDimensionLimit(maxSidePixels: number): string {
    return `This image is too large. The limit is ${maxSidePixels.toLocaleString('en')} pixels a side.`;
}

/** A form's `photoId`: an upload's id replaces the photo, null removes it, and undefined keeps it. */
export const photoChangeSchema = idSchema.nullish();
export type PhotoChange = z.infer<typeof photoChangeSchema>;

export const photoEndpoints = {
    /** Stores an image for a form to attach. One that is not attached within a day is deleted. */
    uploadPhoto: defineEndpoint({
        method: 'POST',
        path: '/photos',
        access: ALL_ROLES,
        input: emptySchema,
        output: z.object({ photoId: idSchema }),
        maxUploadBytes: 8 * 1024 * 1024,
    }),
    /** The JPEG behind a `photoUrl`, for an account that may see the person in it. */
    getPhoto: defineEndpoint({
        method: 'GET',
        path: '/photos/:photoId',
        access: 'account',
        input: z.object({ photoId: idSchema }),
        output: fileSchema,
    }),
};
