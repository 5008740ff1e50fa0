import * as DocumentPicker from 'expo-document-picker';

type PickedDocument = { uri: string; fileName: string; byteCount: number | undefined };

/** Offers every type of file, because platforms disagree on the MIME type of a CSV file. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
    const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, fileName: asset.name, byteCount: asset.size };
}
