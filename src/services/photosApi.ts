import { buildRequestParts } from '../../contract/endpoint';
import { photoEndpoints } from '../../contract/photos';
import type { PickedImage } from '../device/photos/pickImage';
import { resizeImage } from '../device/photos/resizeImage';
import { bindEndpoint } from './httpClient';

const uploadPhoto = bindEndpoint(photoEndpoints.uploadPhoto);

/** Resizes `image` on the device, uploads it, and resolves with the photo's id. */
export async function uploadImage(image: PickedImage): Promise<string> {
    const { photoId } = await uploadPhoto({}, { upload: await resizeImage(image) });
    return photoId;
}

export function buildPhotoUrl(photoId: string): string {
    return buildRequestParts(photoEndpoints.getPhoto, { photoId }).path;
}
