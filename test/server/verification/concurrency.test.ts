import { expect } from 'vitest';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { sql } from '../../../server/src/database/database';
import { runTransaction } from '../../../server/src/database/transaction';
import { lockPickups } from '../../../server/src/pickups/queries';
import { arrangePicker } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    addSecondGate,
    listReleases,
    raiseEmergency,
    releaseCard,
    releaseEmergency,
    restrictPerson,
    verifyHolder,
} from '../../support/gate-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

async function countBlockedQueries({ context }: SchoolBuilder) {
    const blocked = await context.database.query(
        sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return blocked.length;
}

/**
 * Holds the pickup's lock until every request is in flight and waiting for it, in the given order.
 * Each has then made its unlocked reads before any commits. Resolves with `ok` or the error message.
 */
async function raceRequests(
    server: TestServer,
    school: SchoolBuilder,
    pickupId: string,
    requests: (() => Promise<unknown>)[],
) {
    // The sweep that opens a new school's day would also wait for the lock, and count as a request.
    await server.runSweeps();
    const outcomes: Promise<string>[] = [];
    await runTransaction(school.context, async (transaction) => {
        await lockPickups(transaction, school.id, [pickupId]);
        for (const sendRequest of requests) {
            outcomes.push(
                sendRequest().then(
                    () => 'ok',
                    (error) => error.message,
                ),
            );
            await expect.poll(() => countBlockedQueries(school)).toBe(outcomes.length);
        }
    });
    return Promise.all(outcomes);
}

test('two gates releasing one child give one release', async ({ server, school }) => {
    const { staff, guardian, pickupId } = await addAwaitingStudent(server, school);
    const otherStaff = await addSecondGate(school);
    const card = await verifyHolder(staff, guardian);
    const otherCard = await verifyHolder(otherStaff, await school.signIn(guardian));

    const outcomes = await raceRequests(server, school, pickupId, [
        () => releaseCard(staff, card),
        () => releaseCard(otherStaff, otherCard),
    ]);

    expect(outcomes).toEqual([
        'ok',
        expect.stringMatching(/^Already released.*Sam Whitfield at 15:0\d/),
    ]);
    expect(await listReleases(school)).toHaveLength(1);
});

test('a release by code and an emergency release give one release', async ({ server, school }) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
    const otherStaff = await addSecondGate(school);
    const emergency = await raiseEmergency(otherStaff, student);
    const card = await verifyHolder(staff, guardian);

    const outcomes = await raceRequests(server, school, pickupId, [
        () => releaseCard(staff, card),
        () => releaseEmergency(otherStaff, emergency),
    ]);

    expect(outcomes).toEqual(['ok', expect.stringMatching(/^Already released/)]);
    expect(await listReleases(school)).toMatchObject([{ holderId: guardian.id }]);
});

test.for([
    { first: 'change of plan', expected: { status: 'awaiting', collectorName: 'Tom Weber' } },
    { first: 'release', expected: { status: 'released', collectorName: 'Ana Ruiz' } },
])(
    'a release against a change of plan ends $expected.status when the $first is first',
    async ({ first, expected }, { server, school }) => {
        const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
        const card = await verifyHolder(staff, guardian, {
            fetcherId: await arrangePicker(guardian, [student]),
        });
        const requests = [
            () => releaseCard(staff, card),
            () => arrangePicker(guardian, [student], { name: 'Tom Weber' }),
        ];

        await raceRequests(
            server,
            school,
            pickupId,
            first === 'release' ? requests : requests.reverse(),
        );

        expect(await school.getPickup(student)).toMatchObject(expected);
    },
);

test.for([
    { first: 'bar', status: 'awaiting' },
    { first: 'release', status: 'released' },
])(
    'a release against a new bar ends $status when the $first is first',
    async ({ first, status }, { server, school }) => {
        const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
        const card = await verifyHolder(staff, guardian);
        const requests = [
            () => releaseCard(staff, card),
            () => restrictPerson(school, student, guardian),
        ];

        await raceRequests(
            server,
            school,
            pickupId,
            first === 'release' ? requests : requests.reverse(),
        );

        expect(await school.getPickup(student)).toMatchObject({ status });
    },
);

test('an emergency release that follows a new bar is refused', async ({ server, school }) => {
    const { staff, student, pickupId } = await addAwaitingStudent(server, school);
    const emergency = await raiseEmergency(staff, student);

    const outcomes = await raceRequests(server, school, pickupId, [
        () => restrictPerson(school, student, { name: emergency.fetcherName }),
        () => releaseEmergency(staff, emergency),
    ]);

    expect(outcomes).toEqual(['ok', expect.stringMatching(/^Not allowed to collect/)]);
});
