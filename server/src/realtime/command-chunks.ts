import type { RealtimeCommand } from './commands';

/** A NOTIFY payload must stay under 8,000 bytes. */
const CHUNK_PATTERN = /.{1,7900}/g;

export type CommandListener = (command: RealtimeCommand) => void;

/** Each chunk is `<chunks remaining>:<base64>`. */
export function encodeChunks(commands: RealtimeCommand[]): string[] {
    const encoded = Buffer.from(JSON.stringify(commands)).toString('base64');
    const chunks = encoded.match(CHUNK_PATTERN) ?? [];
    return chunks.map((chunk, index) => `${chunks.length - 1 - index}:${chunk}`);
}

/** PostgreSQL delivers one transaction's notifications together, so batches never interleave. */
export function createChunkDecoder(onCommand: CommandListener): (chunk: string) => void {
    let encoded = '';
    return (chunk) => {
        const [remainingCount, data] = chunk.split(':');
        encoded += data;
        if (remainingCount !== '0') return;
        const commands = JSON.parse(Buffer.from(encoded, 'base64').toString()) as RealtimeCommand[];
        encoded = '';
        commands.forEach(onCommand);
    };
}
