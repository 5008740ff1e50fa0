import { photoEndpoints } from '../../../contract/photos';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import { encodePhoto } from './encode';
import { insertPhoto } from './queries';
import { findVisiblePhoto } from './visibility';

const UPLOAD_LIMIT: RateLimit = {
    name: 'photo-upload',
    maxCount: 60,
    windowSeconds: 3600,
    message: 'Too many photos were uploaded. Try again in an hour.',
};

/** Above a whole school's bulk upload, done several times over. */
const ADMIN_UPLOAD_LIMIT: RateLimit = { ...UPLOAD_LIMIT, maxCount: 10_000 };

export const photoRoutes = [
    defineRoute(photoEndpoints.uploadPhoto, async ({ context, actor, upload }) => {
        const limit = actor.role === 'admin' ? ADMIN_UPLOAD_LIMIT : UPLOAD_LIMIT;
        await consumeRateLimit(context, limit, actor.userId);
        return insertPhoto(context, actor, await encodePhoto(upload));
    }),

    defineRoute(photoEndpoints.getPhoto, async ({ context, session, input }) => {
        const photo = await findVisiblePhoto(context, session.authId, input.photoId);
        return { contentType: 'image/jpeg', bytes: requireFound(photo, 'photo').jpeg };
    }),
];
