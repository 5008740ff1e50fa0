import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompressFile(filePath: string): Promise<void> {
    const bytes = await promisify(brotliCompress)(await readFile(filePath), BROTLI_OPTIONS);
    await writeFile(`${filePath}.br`, bytes);
}

/** Writes a `.br` file beside each large asset, which the server sends instead of compressing it. */
export async function precompressDirectory(directory: string): Promise<void> {
    const fileNames = await readdir(directory, { recursive: true });
    await Promise.all(
        fileNames
            .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
            .map((fileName) => precompressFile(path.join(directory, fileName))),
    );
}
