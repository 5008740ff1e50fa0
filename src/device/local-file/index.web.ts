export async function readLocalFile(uri: string): Promise<ArrayBuffer> {
    const response = await fetch(uri);
    return response.arrayBuffer();
}

export function deleteLocalFile(uri: string): void {
    URL.revokeObjectURL(uri);
}
