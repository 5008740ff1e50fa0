import { expect } from 'vitest';
import { classEndpoints } from '../../../contract/classes';
import { messageEndpoints } from '../../../contract/messages';
import { peopleEndpoints } from '../../../contract/people';
import { profileEndpoints } from '../../../contract/profile';
import { studentEndpoints } from '../../../contract/students';
import { addClassroom } from '../../support/attendance-scenarios';
import { addConversation, sendMessage, startThread } from '../../support/communication-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';
import { expectNoAccess, NOT_FOUND } from './assertions';

test('a teacher who starts a thread gets the one that the guardian started', async ({ school }) => {
    const { teacher, guardian, student, threadId } = await addConversation(school);

    expect(await startThread(teacher, { student, person: guardian })).toBe(threadId);
});

test('staff from outside the class get their own thread with the guardian', async ({ school }) => {
    const { guardian, student } = await addConversation(school);
    const gateStaff = await school.addPerson('staff', { name: 'Nora Castellanos' });

    await sendMessage(gateStaff, await startThread(gateStaff, { student, person: guardian }));

    expect(await guardian.call(messageEndpoints.listThreads)).toMatchObject([
        { title: 'Nora Castellanos' },
        { title: 'Sam Whitfield' },
    ]);
});

test("a guardian cannot read the other guardian's thread with the teacher", async ({ school }) => {
    const { guardian, classId } = await addClassroom(school);
    const coGuardian = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    const student = await school.addStudent({ classId, guardians: [guardian, coGuardian] });
    const threadId = await startThread(guardian, { student });

    await sendMessage(guardian, threadId);

    await expectNoAccess(coGuardian, threadId);
});

test("the office cannot read a class's thread while it has a teacher", async ({ school }) => {
    const { threadId } = await addConversation(school);

    await expectNoAccess(await school.addPerson('admin'), threadId);
});

test("a thread moves to the class's new teacher", async ({ school }) => {
    const { teacher, classId, threadId } = await addConversation(school);
    const admin = await school.addPerson('admin');
    const newTeacher = await school.addPerson('staff', { name: 'Nora Castellanos' });

    await admin.call(classEndpoints.saveClass, {
        classId,
        label: '2 Maple',
        teacherIds: [newTeacher.id],
        dismissalTime: null,
    });

    expect(await newTeacher.call(messageEndpoints.listThreads)).toMatchObject([{ id: threadId }]);
    await expectNoAccess(teacher, threadId);
});

test('a thread moves to the office when its only teacher is deactivated', async ({ school }) => {
    const { teacher, guardian, threadId } = await addConversation(school);
    const admin = await school.addPerson('admin');

    await admin.call(peopleEndpoints.deactivatePerson, { userId: teacher.id });

    expect(await admin.call(messageEndpoints.listThreads)).toMatchObject([{ id: threadId }]);
    expect(await guardian.call(messageEndpoints.getThread, { threadId })).toMatchObject({
        title: 'School office',
        counterpartIds: [admin.id],
    });
});

test('a barred guardian loses the thread', async ({ school }) => {
    const { guardian, student, threadId } = await addConversation(school);

    await restrictPerson(school, student, guardian, 'barred');

    await expectNoAccess(guardian, threadId);
});

test('an unlinked guardian loses the thread', async ({ school }) => {
    const { guardian, student, threadId } = await addConversation(school);
    const admin = await school.addPerson('admin');

    await admin.call(studentEndpoints.unlinkGuardian, {
        studentId: student.id,
        guardianId: guardian.id,
    });

    await expectNoAccess(guardian, threadId);
});

test("a barred guardian's thread becomes read-only for the teacher", async ({ school }) => {
    const { teacher, guardian, student, threadId, message } = await addConversation(school);

    await restrictPerson(school, student, guardian, 'barred');

    expect(await teacher.call(messageEndpoints.listMessages, { threadId })).toMatchObject({
        messages: [message],
    });
    await expect(sendMessage(teacher, threadId)).rejects.toThrow('This conversation is closed.');
});

test('a view-only guardian can still message the teacher', async ({ school }) => {
    const { teacher, guardian, student, threadId } = await addConversation(school);
    await restrictPerson(school, student, guardian, 'view_only');

    await sendMessage(guardian, threadId);

    expect(await teacher.call(messageEndpoints.listThreads)).toMatchObject([{ unreadCount: 2 }]);
});

test("a guardian cannot start a thread about another family's child", async ({ school }) => {
    const { student } = await addClassroom(school);
    const otherGuardian = await school.addPerson('guardian');

    await expect(startThread(otherGuardian, { student })).rejects.toMatchObject(NOT_FOUND);
});

test("staff cannot start a thread with another school's guardian", async ({ server, school }) => {
    const { guardian, student } = await addClassroom(school);
    const otherStaff = await (await server.addSchool()).addPerson('staff');

    await expect(startThread(otherStaff, { student, person: guardian })).rejects.toMatchObject(
        NOT_FOUND,
    );
});

test("a guardian gets the office's number while the teacher does not share theirs", async ({
    school,
}) => {
    const { guardian, threadId } = await addConversation(school);

    const thread = await guardian.call(messageEndpoints.getThread, { threadId });

    expect(thread.callTarget).toMatchObject({ name: 'School office', phone: '+1 202 555 0100' });
    expect(JSON.stringify(thread)).not.toContain('555 0142');
});

test('a guardian gets the number that the teacher shares', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);

    await teacher.call(profileEndpoints.updatePrivacy, { sharesPhone: true });

    expect(
        await guardian.call(messageEndpoints.getWardCallTarget, { studentId: student.id }),
    ).toMatchObject({
        callTarget: { name: 'Sam Whitfield', phone: '+1 202 555 0142' },
    });
});

test("a teacher gets a guardian's number without it being shared", async ({ school }) => {
    const { teacher, threadId } = await addConversation(school);

    expect(await teacher.call(messageEndpoints.getThread, { threadId })).toMatchObject({
        callTarget: { name: 'Grace Okafor', phone: '+1 202 555 0142' },
    });
});
