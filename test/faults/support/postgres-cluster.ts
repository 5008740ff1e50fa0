import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../support/free-port';
import { registerCleanup } from './cleanups';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

function findPgCtl() {
    const debianVersions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
    const executablePath = [
        spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
        ...(process.env.PATH ?? '').split(path.delimiter),
        ...debianVersions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin')).reverse(),
    ]
        .filter(Boolean)
        .map((directory) => path.join(directory, 'pg_ctl'))
        .find((file) => existsSync(file));
    if (!executablePath)
        throw new Error("pg_ctl was not found. Add PostgreSQL's bin directory to PATH.");
    return executablePath;
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
    const { uid, gid } = os.userInfo();
    if (uid !== 0) return { uid, gid };
    const readId = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
    return { uid: readId('-u'), gid: readId('-g') };
}

/** A cluster in a temporary directory, with PostgreSQL's default durability (`fsync` on). */
export async function startPostgresCluster() {
    const pgCtl = findPgCtl();
    const owner = getClusterOwner();
    const port = await findFreePort();
    const directory = mkdtempSync(path.join(os.tmpdir(), 'bellward-cluster-'));
    chownSync(directory, owner.uid, owner.gid);

    const runPgCtl = (...args: string[]) =>
        promisify(execFile)(pgCtl, [...args, '-D', 'data'], { ...owner, cwd: directory });
    const start = () => runPgCtl('start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
    // The immediate mode writes no checkpoint, so the next start runs crash recovery.
    const crash = () => runPgCtl('stop', '-m', 'immediate');

    registerCleanup(async () => {
        if (existsSync(path.join(directory, 'data/postmaster.pid'))) await crash();
        rmSync(directory, { recursive: true });
    });
    await runPgCtl('initdb', '-o', '--auth=trust --username=postgres --encoding=UTF8 --no-sync');
    await start();
    return {
        databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        crash,
    };
}
