import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';
import { ROOT_DIRECTORY, spawnExpo } from './expo-cli';
import { precompressDirectory } from './precompress';

const PLATFORM_ARGS = { web: ['-p', 'web'], phones: ['-p', 'ios', '-p', 'android'] };

async function exportBundles(target: keyof typeof PLATFORM_ARGS): Promise<void> {
    const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', target);
    const expo = spawnExpo(['export', ...PLATFORM_ARGS[target], '--output-dir', outputDirectory]);
    const [exitCode] = await once(expo, 'exit');
    if (exitCode !== 0) process.exit(exitCode ?? 1);
    if (target === 'web') await precompressDirectory(outputDirectory);
}

void exportBundles(z.enum(['web', 'phones']).parse(process.argv[2]));
