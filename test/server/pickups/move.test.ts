import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { runTransaction } from '../../../server/src/database/transaction';
import { advanceToAwaiting, movePickups, runMoveActions } from '../../../server/src/pickups/move';
import { listPickupEvents } from '../../../server/src/pickups/queries';
import { test } from '../fixtures';

async function addFamily(school: SchoolBuilder) {
    const guardian = await school.addPerson('guardian');
    const student = await school.addStudent({ guardians: [guardian] });
    const { id, date } = await school.getPickup(student);
    const request = { schoolId: school.id, date, pickupIds: [id], actorId: null };
    return { guardian, student, request };
}

test('a move sends the guardian the status with its notification', async ({ server, school }) => {
    const { guardian, request } = await addFamily(school);
    const socket = await server.connectSocket(guardian);

    await movePickups(server.context, { ...request, move: 'clock_in' });

    await expect
        .poll(() => socket.getPayloads('pickup:update'))
        .toMatchObject([
            {
                status: 'clocked_in',
                notification: { body: 'Maya Okafor is clocked in at school.' },
            },
        ]);
});

test('a rolled-back move is never sent', async ({ server, school }) => {
    const { guardian, request } = await addFamily(school);
    const socket = await server.connectSocket(guardian);

    await expect(
        runTransaction(server.context, async (transaction) => {
            await movePickups(transaction, { ...request, move: 'clock_in' });
            throw new Error('Rollback');
        }),
    ).rejects.toThrow('Rollback');
    await movePickups(server.context, { ...request, move: 'cancel', outcome: 'absent' });

    await expect
        .poll(() => socket.getPayloads('pickup:update'))
        .toMatchObject([{ status: 'cancelled' }]);
});

test('concurrent identical moves record one event', async ({ server, school }) => {
    const { request } = await addFamily(school);

    await Promise.all(
        [1, 2, 3, 4].map(() => movePickups(server.context, { ...request, move: 'clock_in' })),
    );

    expect(await listPickupEvents(server.context, request.pickupIds)).toHaveLength(1);
});

test('actions that share a statement each get their own pickups', async ({ server, school }) => {
    const { request: first } = await addFamily(school);
    const { request: second } = await addFamily(school);

    const moved = await runMoveActions(server.context, { ...first, move: 'clock_in' }, [
        first,
        second,
    ]);

    expect(moved).toMatchObject([[{ id: first.pickupIds[0] }], [{ id: second.pickupIds[0] }]]);
});

test('two actions on one pickup in one statement record one event', async ({ server, school }) => {
    const { request } = await addFamily(school);

    await runMoveActions(server.context, { ...request, move: 'clock_in' }, [request, request]);

    expect(await listPickupEvents(server.context, request.pickupIds)).toHaveLength(1);
});

test('an action replayed after its correction does not move again', async ({ server, school }) => {
    const { student, request } = await addFamily(school);
    const clockIn = { ...request, move: 'clock_in', actionId: randomUUID() } as const;
    await movePickups(server.context, clockIn);
    await movePickups(server.context, { ...request, move: 'undo_clock_in' });

    await movePickups(server.context, clockIn);

    expect(await school.getPickup(student)).toMatchObject({ status: 'scheduled' });
});

test.for(['verify', 'release', 'emergency_release', 'restricted_release'] as const)(
    '%s does nothing without a verification or an emergency',
    async (move, { server, school }) => {
        const { request } = await addFamily(school);
        await advanceToAwaiting(server.context, request);

        expect(await movePickups(server.context, { ...request, move })).toEqual([]);
    },
);

test("a move leaves another school's pickup alone", async ({ server, school }) => {
    const { request } = await addFamily(school);
    const otherSchool = await server.addSchool();

    const moved = await movePickups(server.context, {
        ...request,
        schoolId: otherSchool.id,
        move: 'clock_in',
    });

    expect(moved).toEqual([]);
});
