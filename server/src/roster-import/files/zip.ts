import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { ApiError } from '../../../../contract/errors';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_ENTRY_COUNT = 1000;

export type ZipEntry = { path: string; readBytes: () => Promise<Buffer> };

export function isZipFile(bytes: Buffer): boolean {
    return ['504b0304', '504b0506'].includes(bytes.toString('hex', 0, 4));
}

function throwUnreadableZip(): never {
    throw new ApiError(
        'invalid_input',
        'The file is damaged or has a password. Export it again without a password.',
    );
}

/** yauzl stops as soon as an entry exceeds its declared size, but leaves the checksum to us. */
async function readEntryBytes(zipFile: yauzl.ZipFile, entry: yauzl.Entry): Promise<Buffer> {
    const bytes = await zipFile.openReadStreamPromise(entry).then(buffer).catch(throwUnreadableZip);
    return crc32(bytes) === entry.crc32 ? bytes : throwUnreadableZip();
}

async function listEntries(zipFile: yauzl.ZipFile): Promise<yauzl.Entry[]> {
    const entries: yauzl.Entry[] = [];
    for await (const entry of zipFile.eachEntry()) entries.push(entry);
    return entries;
}

/** Checks the archive's limits from its directory, before anything is inflated. */
export async function openZip(bytes: Buffer): Promise<ZipEntry[]> {
    const zipFile = await yauzl.fromBufferPromise(bytes).catch(throwUnreadableZip);
    if (zipFile.entryCount > MAX_ENTRY_COUNT) {
        const limit = MAX_ENTRY_COUNT.toLocaleString('en');
        throw new ApiError('too_large', `The archive holds too many files. The limit is ${limit}.`);
    }
    const entries = await listEntries(zipFile).catch(throwUnreadableZip);
    const unpackedByteCount = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    if (unpackedByteCount > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
        throw new ApiError(
            'too_large',
            `The file is too large once unpacked. The limit is ${MAX_UNPACKED_MEGABYTES} MB.`,
        );
    }
    return entries.map((entry) => ({
        path: entry.fileName,
        readBytes: () => readEntryBytes(zipFile, entry),
    }));
}
