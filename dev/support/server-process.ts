import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const BUILT_SERVER_FILE = path.join(__dirname, '../../server/dist/main.js');

/** As in `npm start`. With no limit, V8 lets a large machine's heap grow to four times its live size. */
const HEAP_LIMIT_FLAG = '--max-old-space-size=1536';

export type ServerProcess = {
    url: string;
    port: number;
    child: ChildProcess;
    /** Resolves with the exit code. */
    stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Starts a server in its own process, and resolves once it has logged the port that it listens on. */
export async function startServerProcess(
    environment: Record<string, string>,
    nodeArgs: string[] = [HEAP_LIMIT_FLAG, BUILT_SERVER_FILE],
): Promise<ServerProcess> {
    const child = spawn(process.execPath, nodeArgs, {
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit').then(([exitCode]) => exitCode as number | null);

    function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
        child.kill(signal);
        return exit;
    }

    const lines = createInterface(child.stdout);
    for await (const line of lines) {
        const { port } = JSON.parse(line) as { port?: number };
        if (port === undefined) continue;
        lines.close();
        // A pipe that nobody reads would fill up and block the server.
        child.stdout.resume();
        return { url: `http://127.0.0.1:${port}`, port, child, stop };
    }
    throw new Error(`Server exited with code ${await exit} before it listened`);
}
