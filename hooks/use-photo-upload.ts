import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedImage } from '../src/device/photos/pickImage';
import { uploadImage } from '../src/services/photosApi';
import { getErrorMessage } from '../src/services/toasts';

type PhotoUpload = {
    start: (pickImage: () => Promise<PickedImage | null>) => Promise<void>;
    /** The request runs on, but its photo is not used. */
    cancel: () => void;
    isUploading: boolean;
    errorMessage: string | undefined;
};

export function usePhotoUpload(onUploaded: (photoId: string) => void): PhotoUpload {
    const [errorMessage, setErrorMessage] = useState<string>();
    const upload = useMutation({ mutationFn: uploadImage });

    function showError(error: unknown): void {
        setErrorMessage(getErrorMessage(error));
    }

    async function start(pickImage: () => Promise<PickedImage | null>): Promise<void> {
        setErrorMessage(undefined);
        const image = await pickImage().catch(showError);
        if (!image) return;
        upload.mutate(image, { onSuccess: (photoId) => onUploaded(photoId), onError: showError });
    }

    return { start, cancel: upload.reset, isUploading: upload.isPending, errorMessage };
}
