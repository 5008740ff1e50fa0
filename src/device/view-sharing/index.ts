import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

function waitForFrame(): Promise<number> {
    return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Offers a picture of a view through the share sheet. The view must set `collapsable={false}`. */
export async function shareViewImage(
    viewRef: RefObject<View | null>,
    title: string,
): Promise<void> {
    // An effect can run before its render reaches the native views, which Android mounts a frame later.
    await waitForFrame();
    await waitForFrame();
    const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
