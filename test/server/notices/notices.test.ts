import { expect } from 'vitest';
import { noticeEndpoints } from '../../../contract/notices';
import { notificationEndpoints } from '../../../contract/notification';
import type { Person } from '../../../dev/support/school-builder';
import { addClassroom } from '../../support/attendance-scenarios';
import { addBus } from '../../support/bus-scenarios';
import { listFeed, listFeedSequences, sendNotice } from '../../support/communication-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';

async function listUnreadIds(sender: Person, notice: { id: string }) {
    const { unreadRecipients } = await sender.call(noticeEndpoints.getSentNotice, {
        noticeId: notice.id,
    });
    return unreadRecipients.map(({ guardianId }) => guardianId);
}

test('a guardian of two children in the class gets its notice once', async ({ school }) => {
    const { teacher, guardian, classId } = await addClassroom(school);
    await school.addStudent({ name: 'Leo Okafor', classId, guardians: [guardian] });

    const notice = await sendNotice(teacher, { audience: 'class', classId });

    expect(await listFeed(guardian)).toMatchObject([
        { kind: 'notice', body: notice.body, subjectId: notice.id },
    ]);
});

test("a child's notice does not reach a classmate's guardian", async ({ school }) => {
    const { teacher, guardian, student, classId } = await addClassroom(school);
    await school.addStudent({ classId, guardians: [await school.addPerson('guardian')] });

    const notice = await sendNotice(teacher, {
        audience: 'student',
        studentId: student.id,
        classId,
    });

    expect(await listUnreadIds(teacher, notice)).toEqual([guardian.id]);
});

test("a route's notice reaches only its riders' guardians who may collect", async ({ school }) => {
    const { teacher } = await addClassroom(school);
    const bus = await addBus(school);
    const mother = await school.addPerson('guardian');
    const father = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    await restrictPerson(
        school,
        await bus.addRider({ guardians: [mother, father] }),
        father,
        'view_only',
    );

    const notice = await sendNotice(teacher, { audience: 'route', routeId: bus.routeId });

    expect(await listUnreadIds(teacher, notice)).toEqual([mother.id]);
});

test("an admin's notice to the whole school stays in that school", async ({ server, school }) => {
    const { guardian } = await addClassroom(school);
    await addClassroom(await server.addSchool());
    const admin = await school.addPerson('admin');

    const notice = await sendNotice(admin, { audience: 'school' });

    expect(await listUnreadIds(admin, notice)).toEqual([guardian.id]);
});

test('a teacher cannot alert the whole school', async ({ school }) => {
    const { teacher } = await addClassroom(school);

    await expect(sendNotice(teacher, { audience: 'school' })).rejects.toMatchObject({
        code: 'forbidden',
    });
});

test("another school's class is not found", async ({ server, school }) => {
    const { teacher } = await addClassroom(school);
    const { classId } = await addClassroom(await server.addSchool());

    await expect(sendNotice(teacher, { audience: 'class', classId })).rejects.toMatchObject({
        code: 'not_found',
    });
});

test('a class notice without a class names the missing field', async ({ school }) => {
    const { teacher } = await addClassroom(school);

    await expect(sendNotice(teacher, { audience: 'class' })).rejects.toMatchObject({
        fieldErrors: { classId: 'Choose whose guardians to alert.' },
    });
});

test('a notice that would reach nobody is refused and not stored', async ({ school }) => {
    const teacher = await school.addPerson('staff');
    const classId = await school.addClass({ label: '5 Cedar' });

    await expect(sendNotice(teacher, { audience: 'class', classId })).rejects.toThrow(
        '5 Cedar has no guardians to alert.',
    );
    expect(await teacher.call(noticeEndpoints.listSentNotices)).toEqual([]);
});

test('a repeated send alerts nobody again', async ({ school }) => {
    const { teacher, guardian, classId } = await addClassroom(school);
    const notice = await sendNotice(teacher, { audience: 'class', classId });

    await sendNotice(teacher, { audience: 'class', classId, noticeId: notice.id });

    expect(await listFeed(guardian)).toHaveLength(1);
});

test('an edited text under a used id is a conflict, not a silent success', async ({ school }) => {
    const { teacher, classId } = await addClassroom(school);
    const notice = await sendNotice(teacher, { audience: 'class', classId });

    await expect(
        sendNotice(teacher, {
            audience: 'class',
            classId,
            noticeId: notice.id,
            body: 'Front gate after all.',
        }),
    ).rejects.toMatchObject({ code: 'conflict' });
});

test('reading the notification counts as reading the notice', async ({ school }) => {
    const { teacher, guardian, classId } = await addClassroom(school);
    await sendNotice(teacher, { audience: 'class', classId });

    await guardian.call(notificationEndpoints.markNotificationsRead, {
        sequences: await listFeedSequences(guardian),
    });

    expect(await teacher.call(noticeEndpoints.listSentNotices)).toMatchObject([
        { readCount: 1, recipientCount: 1 },
    ]);
});

test('a guardian who is barred afterwards loses the notice and leaves the call list', async ({
    school,
}) => {
    const { teacher, guardian, student, classId } = await addClassroom(school);
    const notice = await sendNotice(teacher, { audience: 'class', classId });

    await restrictPerson(school, student, guardian, 'barred');

    await expect(
        guardian.call(noticeEndpoints.getReceivedNotice, { noticeId: notice.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
    expect(await listUnreadIds(teacher, notice)).toEqual([]);
});

test("a teacher's notice is listed for the office but not for other staff", async ({ school }) => {
    const { teacher, classId } = await addClassroom(school);
    const admin = await school.addPerson('admin');
    const otherStaff = await school.addPerson('staff');

    const notice = await sendNotice(teacher, { audience: 'class', classId });

    expect(await admin.call(noticeEndpoints.listSentNotices)).toEqual([notice]);
    expect(await otherStaff.call(noticeEndpoints.listSentNotices)).toEqual([]);
});
