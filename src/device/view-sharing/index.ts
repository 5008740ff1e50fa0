import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a picture of a view through the share sheet. The view must set `collapsable={false}`. */
export async function shareViewImage(
    viewRef: RefObject<View | null>,
    title: string,
): Promise<void> {
    const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
