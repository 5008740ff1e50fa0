import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image, type ImageSize } from 'react-native';
import { ApiError } from '../../../contract/errors';
import {
    formatDimensionLimit,
    NOT_A_PHOTO_MESSAGE,
    STORED_PHOTO_SIDE_PIXELS,
} from '../../../contract/photos';
import { deleteLocalFile, readLocalFile } from '../local-file';
import type { PickedImage } from './pickImage';

// Above a 64-megapixel phone camera's output. Decoding more could exhaust the device's memory.
const MAX_SOURCE_MEGABYTES = 25;
const MAX_SOURCE_SIDE_PIXELS = 10_000;

function getImageSize(uri: string): Promise<ImageSize> {
    // react-native-web has only the callback form of getSize.
    return new Promise((resolve, reject) =>
        Image.getSize(
            uri,
            (width, height) => resolve({ width, height }),
            () => reject(new ApiError('invalid_input', NOT_A_PHOTO_MESSAGE)),
        ),
    );
}

/** Returns the URI of a new cache file. */
async function renderJpeg(uri: string, { width, height }: ImageSize): Promise<string> {
    const sidePixels = Math.min(Math.max(width, height), STORED_PHOTO_SIDE_PIXELS);
    const context = ImageManipulator.manipulate(uri);
    context.resize(width > height ? { width: sidePixels } : { height: sidePixels });
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    // A bulk upload would otherwise hold native bitmaps until the next garbage collection.
    context.release();
    image.release();
    return jpeg.uri;
}

/** Returns a small JPEG's bytes. Rejects with the `ApiError` that the server gives for such a file. */
export async function resizeImage({ uri, byteCount = 0 }: PickedImage): Promise<ArrayBuffer> {
    if (byteCount > MAX_SOURCE_MEGABYTES * 1024 * 1024) {
        throw new ApiError(
            'too_large',
            `This photo is too large. The limit is ${MAX_SOURCE_MEGABYTES} MB.`,
        );
    }
    const size = await getImageSize(uri);
    if (Math.max(size.width, size.height) > MAX_SOURCE_SIDE_PIXELS) {
        throw new ApiError('too_large', formatDimensionLimit(MAX_SOURCE_SIDE_PIXELS));
    }
    const jpegUri = await renderJpeg(uri, size);
    return readLocalFile(jpegUri).finally(() => deleteLocalFile(jpegUri));
}
