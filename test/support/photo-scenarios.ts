import sharp from 'sharp';
import { photoEndpoints } from '../../contract/photos';
import type { Person } from '../../dev/support/school-builder';

export function createImage(width = 64, height = 48) {
    return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Returns the id of a new, unattached photo. */
export async function uploadPhoto(uploader: Person, bytes?: Buffer) {
    const upload = bytes ?? (await createImage().jpeg().toBuffer());
    const { photoId } = await uploader.call(photoEndpoints.uploadPhoto, {}, upload);
    return photoId;
}

export function canSeePhoto(viewer: Person, photoId: string) {
    return viewer.call(photoEndpoints.getPhoto, { photoId }).then(
        () => true,
        (error) => (error.code === 'not_found' ? false : Promise.reject(error)),
    );
}
