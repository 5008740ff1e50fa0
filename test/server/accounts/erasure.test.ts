import { expect } from 'vitest';
import { messageEndpoints } from '../../../contract/messages';
import { recordEndpoints } from '../../../contract/record';
import {
    approveFetcher,
    arrangeFetcher,
    arrangePicker,
    listNotificationBodies,
} from '../../support/family-scenarios';
import { getOutcome, issueSharedPass, releaseFamily, verifyQr } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';
import { addErasureFamily, erasePerson, sendMessage } from './erasure-scenarios';

test('the pickup history stays whole, without the name', async ({ school }) => {
    const { teacher, guardian, maya } = await addErasureFamily(school);
    await releaseFamily(teacher, guardian);

    const admin = await erasePerson(school, guardian);

    const { record } = await admin.call(recordEndpoints.getPickupRecord, {
        date: TEST_DATE,
        studentId: maya.id,
    });
    expect(record).toMatchObject({
        status: 'released',
        collectorName: 'Former guardian',
        authorisedByName: 'Former guardian',
        releasedByName: teacher.name,
        gate: 'Front gate',
        events: [
            { move: 'clock_in' },
            { move: 'dismiss' },
            { move: 'verify' },
            { move: 'release', detail: 'with Former guardian at Front gate' },
        ],
    });
});

test('the other guardian keeps every alert, with only the name replaced', async ({ school }) => {
    const { teacher, guardian, coGuardian } = await addErasureFamily(school);
    await releaseFamily(teacher, guardian);
    const bodies = await listNotificationBodies(school, coGuardian);

    await erasePerson(school, guardian);

    expect(await listNotificationBodies(school, coGuardian)).toEqual(
        bodies.map((body) => body.replace(guardian.name, 'Former guardian')),
    );
});

test('the other guardian keeps their messages', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addErasureFamily(school);
    const threadId = await sendMessage(coGuardian, { studentId: maya.id }, 'Running late');

    await erasePerson(school, guardian);

    expect(await coGuardian.call(messageEndpoints.listMessages, { threadId })).toMatchObject({
        messages: [{ body: 'Running late' }],
    });
});

test("the other guardian's picker can still collect", async ({ school }) => {
    const { teacher, guardian, coGuardian, maya } = await addErasureFamily(school);
    const { code } = await issueSharedPass(coGuardian, await arrangePicker(coGuardian, [maya]));

    await erasePerson(school, guardian);

    expect(getOutcome(await verifyQr(teacher, code))).toBe('matched');
});

test("the erased guardian's picker can no longer collect", async ({ school }) => {
    const { teacher, guardian, maya } = await addErasureFamily(school);
    const { code } = await issueSharedPass(guardian, await arrangePicker(guardian, [maya]));

    await erasePerson(school, guardian);

    expect(getOutcome(await verifyQr(teacher, code))).toBe('revoked');
    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'default' });
});

test("a grandmother whom both approved stays in the other guardian's history", async ({
    school,
}) => {
    const { teacher, guardian, coGuardian, maya } = await addErasureFamily(school);
    await approveFetcher(guardian, [maya], { name: 'Ruth Bello' });
    const fetcherId = await approveFetcher(coGuardian, [maya], { name: 'Ruth Bello' });
    await arrangeFetcher(coGuardian, [maya], fetcherId);
    await releaseFamily(teacher, coGuardian, { fetcherId });

    await erasePerson(school, guardian);

    expect(await listNotificationBodies(school, coGuardian)).toContain(
        'Maya Okafor left school with Ruth Bello at Front gate.',
    );
});

test('a namesake in another family is untouched', async ({ school }) => {
    const { teacher, guardian } = await addErasureFamily(school);
    const namesake = await school.addPerson('guardian', { name: guardian.name });
    await school.addStudent({ name: 'Tobi Adeyemi', guardians: [namesake] });
    await releaseFamily(teacher, namesake);

    await erasePerson(school, guardian);

    expect(await listNotificationBodies(school, namesake)).toContain(
        'Tobi Adeyemi left school with Grace Okafor at Front gate.',
    );
});

test("an erasure closes the person's open socket for good", async ({ server, school }) => {
    const guardian = await school.addPerson('guardian');
    const { socket } = await server.connectSocket(guardian);

    await erasePerson(school, guardian);

    await expect.poll(() => socket.connected).toBe(false);
    await expect(server.connectSocket(guardian)).rejects.toThrow('unauthenticated');
});
