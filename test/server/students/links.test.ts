import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { studentEndpoints } from '../../../contract/students';
import { arrangePicker } from '../../support/family-scenarios';
import { addAwaitingStudent, verifyHolder } from '../../support/gate-scenarios';
import {
    addOffice,
    getStudentRecord,
    hasReceivedTopic,
    linkGuardian,
    listWardNames,
} from '../../support/office-scenarios';
import { test } from '../fixtures';

function buildNewGuardian(studentId: string, email: string) {
    return {
        studentId,
        guardianId: randomUUID(),
        name: 'Ruth Bello',
        email,
        phone: null,
        relation: 'Grandmother',
        primary: true,
    };
}

test('a retried new guardian is added and linked once', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const student = await school.addStudent();
    const guardian = buildNewGuardian(student.id, ' Ruth@Example.org');

    await admin.call(studentEndpoints.addGuardian, guardian);
    await admin.call(studentEndpoints.addGuardian, guardian);

    expect((await getStudentRecord(admin, student)).guardians).toMatchObject([
        {
            name: 'Ruth Bello',
            email: 'ruth@example.org',
            relation: 'Grandmother',
            primary: true,
            hasJoined: false,
        },
    ]);
});

test("a new guardian with another guardian's address is refused", async ({ school }) => {
    const { admin, guardian, maya } = await addOffice(school);

    await expect(
        admin.call(studentEndpoints.addGuardian, buildNewGuardian(maya.id, guardian.email)),
    ).rejects.toMatchObject({
        fieldErrors: { email: 'Grace Okafor already has this address.' },
    });
});

test("a link reaches the guardian's open app", async ({ server, school }) => {
    const { admin, maya } = await addOffice(school);
    const aunt = await school.addPerson('guardian', { name: 'Ruth Bello' });
    const socket = await server.connectSocket(aunt);

    await linkGuardian(admin, maya, aunt);

    await expect.poll(() => hasReceivedTopic(socket, 'people')).toBe(true);
    expect(await listWardNames(aunt)).toEqual([maya.name]);
});

test('a new primary guardian replaces the previous one', async ({ school }) => {
    const { admin, guardian, coGuardian, maya } = await addOffice(school);

    await linkGuardian(admin, maya, coGuardian, true);

    expect((await getStudentRecord(admin, maya)).guardians).toMatchObject([
        { guardianId: coGuardian.id, primary: true },
        { guardianId: guardian.id, primary: false },
    ]);
});

test("another school's guardian cannot be linked", async ({ server, school }) => {
    const { admin, maya } = await addOffice(school);
    const outsider = await (await server.addSchool()).addPerson('guardian');

    await expect(linkGuardian(admin, maya, outsider)).rejects.toMatchObject({ code: 'not_found' });
});

test("an unlink ends access and reaches the guardian's open app", async ({ server, school }) => {
    const { admin, guardian, maya, leo } = await addOffice(school);
    const socket = await server.connectSocket(guardian);

    await admin.call(studentEndpoints.unlinkGuardian, {
        studentId: maya.id,
        guardianId: guardian.id,
    });

    await expect.poll(() => hasReceivedTopic(socket, 'people')).toBe(true);
    expect(await listWardNames(guardian)).toEqual([leo.name]);
});

test('an unlink voids a match card that is open at the gate', async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await verifyHolder(staff, guardian);

    await admin.call(studentEndpoints.unlinkGuardian, {
        studentId: student.id,
        guardianId: guardian.id,
    });

    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting' });
});

test('linking again does not revive an earlier arrangement', async ({ school }) => {
    const { admin, guardian, maya } = await addOffice(school);
    await arrangePicker(guardian, [maya]);
    await admin.call(studentEndpoints.unlinkGuardian, {
        studentId: maya.id,
        guardianId: guardian.id,
    });

    await linkGuardian(admin, maya, guardian);

    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'default' });
});

test('students who share a guardian are siblings', async ({ school }) => {
    const { admin, maya, leo } = await addOffice(school);
    await school.addStudent({ name: 'Jun Park' });

    expect((await getStudentRecord(admin, maya)).siblings).toMatchObject([leo]);
});
