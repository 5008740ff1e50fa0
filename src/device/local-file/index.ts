import { File } from 'expo-file-system';

export function readLocalFile(uri: string): Promise<ArrayBuffer> {
    return new File(uri).arrayBuffer();
}

/** Deletes a copy that a picker or an editor wrote to the app's cache directory. */
export function deleteLocalFile(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
}
