import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { FileOutput } from '../../../contract/fields';

/** Offers a file through the share sheet, which is how a phone saves one. */
export async function exportFile(
    fileName: string,
    { bytes, contentType }: FileOutput,
): Promise<void> {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType: contentType.split(';')[0] });
}
