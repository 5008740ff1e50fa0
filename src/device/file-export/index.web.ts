import type { FileOutput } from '../../../contract/fields';

export async function exportFile(
    fileName: string,
    { bytes, contentType }: FileOutput,
): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}
