import { expect } from 'vitest';
import { notificationEndpoints } from '../../../contract/notification';
import { sessionEndpoints } from '../../../contract/session';
import { studentEndpoints } from '../../../contract/students';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { notifyGuardians, notifyUsers } from '../../../server/src/notifications/send';
import { addClassroom, clockIn } from '../../support/attendance-scenarios';
import { listFeed, listFeedSequences } from '../../support/communication-scenarios';
import { addAwaitingStudent, releaseFamily, restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';

async function notifyPerson(school: SchoolBuilder, person: Person, body = 'The bus is late.') {
    const [notification] = await notifyUsers(school.context, [person.id], {
        kind: 'bus_delay',
        body,
    });
    return notification!;
}

async function listBodies(person: Person) {
    return (await listFeed(person)).map(({ body }) => body);
}

test("the feed merges all of the account's users, newest first", async ({ server, school }) => {
    const teacher = await school.addPerson('staff');
    const parent = await (await server.addSchool()).addPerson('guardian', { email: teacher.email });

    await notifyPerson(school, teacher, 'To the teacher');
    await notifyPerson(school, parent, 'To the parent');

    expect(await listBodies(teacher)).toEqual(['To the parent', 'To the teacher']);
});

test('the second page continues where the first ended', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    for (let index = 0; index < 31; index++)
        await notifyPerson(school, guardian, `Update ${index}`);
    const { nextBeforeSequence } = await guardian.call(notificationEndpoints.listNotifications);

    const secondPage = await guardian.call(notificationEndpoints.listNotifications, {
        beforeSequence: nextBeforeSequence!,
    });

    expect(secondPage).toMatchObject({
        notifications: [{ body: 'Update 0' }],
        nextBeforeSequence: null,
    });
});

test.for(['acknowledgeNotifications', 'markNotificationsRead'] as const)(
    "%s leaves another account's notification alone",
    async (endpointName, { school }) => {
        const guardian = await school.addPerson('guardian');
        const otherGuardian = await school.addPerson('guardian');
        const { sequence } = await notifyPerson(school, guardian);

        await otherGuardian.call(notificationEndpoints[endpointName], { sequences: [sequence] });

        expect(await listFeed(guardian)).toMatchObject([{ delivered: false, readAt: null }]);
    },
);

test('mark all read leaves a later notification unread', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    await notifyPerson(school, guardian);
    const { sequence } = await notifyPerson(school, guardian);
    await notifyPerson(school, guardian);

    await guardian.call(notificationEndpoints.markAllNotificationsRead, {
        throughSequence: sequence,
    });

    expect(await guardian.call(notificationEndpoints.listNotifications)).toMatchObject({
        unreadCount: 1,
    });
});

test('a sequence beyond the feed does not disable a later mark all read', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    await guardian.call(notificationEndpoints.markAllNotificationsRead, {
        throughSequence: Number.MAX_SAFE_INTEGER,
    });
    const { sequence } = await notifyPerson(school, guardian);

    await guardian.call(notificationEndpoints.markAllNotificationsRead, {
        throughSequence: sequence,
    });

    expect(await guardian.call(notificationEndpoints.listNotifications)).toMatchObject({
        unreadCount: 0,
    });
});

test("reading on one device updates the account's other device", async ({ server, school }) => {
    const guardian = await school.addPerson('guardian');
    await notifyPerson(school, guardian);
    const tablet = await server.connectSocket(await school.signIn(guardian));

    await guardian.call(notificationEndpoints.markNotificationsRead, {
        sequences: await listFeedSequences(guardian),
    });

    await expect
        .poll(() => tablet.getPayloads('data:changed'))
        .toContainEqual({ topics: ['notifications'] });
});

test("a barred guardian keeps only their other child's notifications", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const sibling = await school.addStudent({ name: 'Leo Okafor', guardians: [guardian] });
    await clockIn(school, teacher, [student, sibling]);

    await restrictPerson(school, student, guardian, 'barred');

    expect(await guardian.call(notificationEndpoints.listNotifications)).toMatchObject({
        notifications: [{ body: 'Leo Okafor is clocked in at school.' }],
        unreadCount: 1,
    });
});

test("an unlinked guardian loses the child's notifications", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const admin = await school.addPerson('admin');
    await clockIn(school, teacher, [student]);

    await admin.call(studentEndpoints.unlinkGuardian, {
        studentId: student.id,
        guardianId: guardian.id,
    });

    expect(await listFeed(guardian)).toEqual([]);
});

test('a guardian made view-only loses the status changes that name a collector', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);

    await restrictPerson(school, student, guardian, 'view_only');

    expect(await listBodies(guardian)).toEqual([
        'Maya Okafor is awaiting pickup.',
        'Maya Okafor is clocked in at school.',
    ]);
});

test('a guardian made view-only loses an earlier change of plan', async ({ school }) => {
    const { guardian, student } = await addClassroom(school);
    await notifyGuardians(school.context, {
        kind: 'plan_change',
        studentId: student.id,
        body: 'Ana Ruiz will collect Maya.',
    });

    await restrictPerson(school, student, guardian, 'view_only');

    expect(await listFeed(guardian)).toEqual([]);
});

test('a push token belongs to the device that saved it', async ({ school }) => {
    const phone = await school.addPerson('guardian');
    const tablet = await school.signIn(phone);

    await phone.call(notificationEndpoints.savePushToken, { pushToken: 'phone-token' });

    expect((await phone.call(sessionEndpoints.getAccount)).users).toMatchObject([
        { pushToken: 'phone-token' },
    ]);
    expect((await tablet.call(sessionEndpoints.getAccount)).users).toMatchObject([
        { pushToken: null },
    ]);
});
