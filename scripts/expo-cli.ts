import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');

/** Runs Expo's CLI without its calls to Expo's own servers. */
export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
}
