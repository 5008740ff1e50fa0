import { expect, vi } from 'vitest';
import type { Person } from '../../../dev/support/school-builder';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/database/database';
import { rooms } from '../../../server/src/realtime/commands';
import { consumeRateLimit } from '../../../server/src/security/rate-limit';
import { startServer, type RunningServer } from '../../../server/src/server';
import { signOut } from '../../support/account-scenarios';
import { connectTestSocket } from '../../support/test-socket';
import { isolatedTest } from '../fixtures';

/** A process finds a new peer within a second. */
function waitUntilLinked({ realtime }: Context, peerUrl: string, person: Person) {
    return vi.waitFor(async () => {
        const { received } = await connectTestSocket(peerUrl, person);
        realtime.invalidate([rooms.forUser(person.id)], ['account']);
        await vi.waitUntil(() => received.length > 0, 300);
    }, 15_000);
}

const test = isolatedTest.extend<{ peer: RunningServer & { url: string } }>({
    peer: async ({ server, school }, provide) => {
        const peer = await startServer(server.context);
        const url = `http://127.0.0.1:${peer.port}`;
        await waitUntilLinked(server.context, url, await school.addPerson('guardian'));
        await provide({ ...peer, url });
        await peer.stop();
    },
});

test('events larger than one NOTIFY reach a peer whole and in order', async ({
    server,
    school,
    peer,
}) => {
    const socket = await connectTestSocket(peer.url, await school.addPerson('staff'));
    const batches = [1, 1500, 2].map((length) => Array.from({ length }, () => crypto.randomUUID()));

    for (const studentIds of batches)
        server.context.realtime.invalidate([rooms.forStaff(school.id)], ['pickups'], studentIds);

    await expect
        .poll(() => socket.getPayloads('data:changed').map(({ studentIds }) => studentIds))
        .toEqual(batches);
});

test("signing out closes the session's socket on a peer", async ({ school, peer }) => {
    const staff = await school.addPerson('staff');
    const { socket } = await connectTestSocket(peer.url, staff);

    await signOut(staff);

    await expect.poll(() => socket.connected).toBe(false);
});

test('a lost LISTEN connection makes clients reconnect', async ({ server, school, peer }) => {
    const { socket } = await connectTestSocket(peer.url, await school.addPerson('staff'));

    await server.database.query(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'bellward-process-bus'
    `);

    await expect.poll(() => socket.connected).toBe(false);
});

test('a rate limit counts across processes', async ({ server, peer }) => {
    const limit = { name: 'test', maxCount: 1, windowSeconds: 60, message: 'Too many.' };
    await consumeRateLimit(server.context, limit, 'key');

    await expect(consumeRateLimit(peer.context, limit, 'key')).rejects.toMatchObject({
        code: 'rate_limited',
    });
});
