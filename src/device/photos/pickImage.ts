import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { ApiError } from '../../../contract/errors';
import { NOT_A_PHOTO_MESSAGE } from '../../../contract/photos';

export type PickedImage = { uri: string; byteCount?: number };
export type PickedImageFile = PickedImage & { fileName: string };

function toPickedImage({ assets }: ImagePicker.ImagePickerResult): PickedImage | null {
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, byteCount: asset.fileSize } : null;
}

/** Resolves with null when the user cancels. */
export async function captureImage(): Promise<PickedImage | null> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
        throw new ApiError(
            'forbidden',
            "Allow the camera in your phone's Settings, or choose a photo.",
        );
    }
    try {
        return toPickedImage(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch {
        // Android 9 and older also require the storage permission, which this app does not declare.
        throw new ApiError('forbidden', 'The camera did not open. Choose a photo instead.');
    }
}

/** Resolves with null when the user cancels. The system's picker needs no permission. */
export async function pickLibraryImage(): Promise<PickedImage | null> {
    try {
        return toPickedImage(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
    } catch {
        throw new ApiError('invalid_input', NOT_A_PHOTO_MESSAGE);
    }
}

/** Uses the document picker, because a photo library does not keep file names. */
export async function pickImageFiles(): Promise<PickedImageFile[]> {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: 'image/*', multiple: true });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, fileName: name, byteCount: size }));
}
