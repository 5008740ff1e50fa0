import type { PhotoChange } from '../../../contract/photos';
import type { Context } from '../context';
import { requireFound } from '../http/errors';
import type { Session } from '../session/authenticate';
import {
    deletePhoto,
    lockPhotoOwner,
    markPhotoAttached,
    setOwnerPhoto,
    type PhotoOwner,
} from './queries';

/**
 * Applies a form's `photoId` to `owner` and deletes the photo that it replaces. Answers 404 unless
 * the photo is the session's own unattached upload. The caller has checked access to `owner`.
 */
export async function attachPhoto(
    transaction: Context,
    { authId }: Session,
    owner: PhotoOwner,
    photoId: PhotoChange,
): Promise<void> {
    if (photoId === undefined) return;
    const { schoolId, photoId: previousPhotoId } = await lockPhotoOwner(transaction, owner);
    if (photoId === previousPhotoId) return;
    if (photoId) {
        requireFound(await markPhotoAttached(transaction, { photoId, authId, schoolId }), 'photo');
    }
    await setOwnerPhoto(transaction, owner, photoId);
    if (previousPhotoId) await deletePhoto(transaction, previousPhotoId);
}
