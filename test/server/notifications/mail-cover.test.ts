import { expect } from 'vitest';
import { notificationEndpoints } from '../../../contract/notification';
import type { Person } from '../../../dev/support/school-builder';
import { mailCoverSweep } from '../../../server/src/notifications/mail-cover';
import { notifyOffice } from '../../../server/src/notifications/send';
import { addClassroom, clockIn, undoLastMove } from '../../support/attendance-scenarios';
import { listFeedSequences } from '../../support/communication-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    releaseFamily,
    restrictPerson,
} from '../../support/gate-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

/** Lets `secondCount` pass, and returns the text of every mail that `person` has received. */
async function collectMail(server: TestServer, person: Person, secondCount = 61) {
    server.clock.advanceSeconds(secondCount);
    await server.runSweeps();
    return server.inbox.mails.filter(({ to }) => to === person.email).map(({ text }) => text);
}

test('an unacknowledged release is mailed after a minute, with its local time', async ({
    server,
    school,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);

    await releaseFamily(staff, guardian);

    expect(await collectMail(server, guardian)).toEqual([
        expect.stringContaining('15:05\nMaya Okafor left school with Grace Okafor'),
    ]);
});

test('nothing is mailed within the first minute', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    server.clock.freezeAt();

    await releaseFamily(staff, guardian);

    expect(await collectMail(server, guardian, 59)).toEqual([]);
});

test('an acknowledged release is not mailed', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);

    await guardian.call(notificationEndpoints.acknowledgeNotifications, {
        sequences: await listFeedSequences(guardian),
    });

    expect(await collectMail(server, guardian)).toEqual([]);
});

test('siblings released half a minute apart share one mail', async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    await releaseFamily(family.staff, family.guardian);
    server.clock.advanceSeconds(30);
    await addAwaitingSibling(school, family);
    await releaseFamily(family.staff, family.guardian);

    await collectMail(server, family.guardian, 31);

    expect(await collectMail(server, family.guardian)).toEqual([
        expect.stringMatching(/Maya Okafor left.*Leo Okafor left/s),
    ]);
});

test('concurrent sweeps mail a release once', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);
    server.clock.advanceSeconds(61);

    await Promise.all([1, 2, 3, 4].map(() => mailCoverSweep.run(server.context)));

    expect(await collectMail(server, guardian)).toHaveLength(1);
});

test('the correction of a mailed release is mailed too', async ({ server, school }) => {
    const { staff, guardian, pickupId } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);
    await collectMail(server, guardian);

    await undoLastMove(staff, pickupId);

    expect(await collectMail(server, guardian)).toEqual([
        expect.stringContaining('left school'),
        expect.stringContaining('Maya Okafor is still at school'),
    ]);
});

test('a clock-in and its correction are not mailed', async ({ server, school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    await clockIn(school, teacher, [student]);

    expect(await undoLastMove(teacher, pickupId)).toBe(true);

    expect(await collectMail(server, guardian)).toEqual([]);
});

test('a guardian who is barred within the minute gets no mail', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);

    await restrictPerson(school, student, guardian, 'barred');

    expect(await collectMail(server, guardian)).toEqual([]);
});

test('a guardian who turned the cover off gets no mail', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await guardian.call(notificationEndpoints.saveNotificationSettings, {
        isMailCoverEnabled: false,
    });

    await releaseFamily(staff, guardian);

    expect(await collectMail(server, guardian)).toEqual([]);
});

test.for([
    'boarding',
    'drop_off',
    'pass_rejected',
    'late_pickup',
    'bus_problem',
    'emergency_objection',
    'day_unresolved',
] as const)('an unacknowledged %s notification is mailed', async (kind, { server, school }) => {
    const admin = await school.addPerson('admin');

    await notifyOffice(server.context, school.id, { kind, body: 'Please check this.' });

    expect(await collectMail(server, admin)).toEqual([
        expect.stringContaining('Please check this.'),
    ]);
});
