import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { exportFile } from '../file-export';

const CONTENT_TYPE = 'image/png';

/** Uses the Web Share API where the browser can share files, and a download elsewhere. */
export async function shareViewImage(
    viewRef: RefObject<View | null>,
    title: string,
): Promise<void> {
    const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    const bytes = new Uint8Array(await (await fetch(dataUri)).arrayBuffer());
    const file = new File([bytes], `${title}.png`, { type: CONTENT_TYPE });
    if (!navigator.canShare?.({ files: [file] })) {
        return exportFile(file.name, { bytes, contentType: CONTENT_TYPE });
    }
    try {
        await navigator.share({ files: [file], title });
    } catch (error) {
        const isCancelled = error instanceof DOMException && error.name === 'AbortError';
        if (!isCancelled) throw error;
    }
}
