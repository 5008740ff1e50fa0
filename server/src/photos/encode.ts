import sharp from 'sharp';
import { ApiError } from '../../../contract/errors';
import {
    formatDimensionLimit,
    NOT_A_PHOTO_MESSAGE,
    STORED_PHOTO_SIDE_PIXELS,
} from '../../../contract/photos';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Bounds the memory of one decode. The app resizes a photo before it uploads it. */
const MAX_UPLOAD_SIDE_PIXELS = 5000;

function rejectUnreadableImage(): never {
    throw new ApiError('invalid_input', NOT_A_PHOTO_MESSAGE);
}

/** Reads only the header, so that an oversized image is refused before any pixel is decoded. */
async function assertAcceptableImage(upload: Buffer): Promise<void> {
    if (upload.length === 0) rejectUnreadableImage();
    const { format, width, height } = await sharp(upload, { limitInputPixels: false })
        .metadata()
        .catch(rejectUnreadableImage);
    if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadableImage();
    if (Math.max(width, height) > MAX_UPLOAD_SIDE_PIXELS) {
        throw new ApiError('too_large', formatDimensionLimit(MAX_UPLOAD_SIDE_PIXELS));
    }
}

/** Returns an upright JPEG. sharp writes no metadata unless asked, so EXIF and GPS are dropped. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
    await assertAcceptableImage(upload);
    return sharp(upload, { autoOrient: true })
        .resize(STORED_PHOTO_SIDE_PIXELS, STORED_PHOTO_SIDE_PIXELS, {
            fit: 'inside',
            withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer()
        .catch(rejectUnreadableImage);
}
