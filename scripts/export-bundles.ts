import { z } from 'zod';
import { spawnExpo } from './expo-cli';

const PLATFORM_ARGS = { web: ['-p', 'web'], phones: ['-p', 'ios', '-p', 'android'] };

const target = z.enum(['web', 'phones']).parse(process.argv[2]);

spawnExpo(['export', ...PLATFORM_ARGS[target], '--output-dir', `dist/${target}`]).on(
    'exit',
    (exitCode) => {
        process.exitCode = exitCode ?? 1;
    },
);
