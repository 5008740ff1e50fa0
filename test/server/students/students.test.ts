import { expect } from 'vitest';
import { classEndpoints } from '../../../contract/classes';
import { studentEndpoints } from '../../../contract/students';
import { moveStudent } from '../../support/family-scenarios';
import {
    addOffice,
    buildClassForm,
    buildStudentForm,
    getStudentRecord,
    hasReceivedTopic,
} from '../../support/office-scenarios';
import { toTestTimestamp } from '../../support/test-clock';
import { test } from '../fixtures';

test("a student added at noon has a pickup at the class's time", async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const classId = await school.addClass({ label: '5 Cedar', dismissalTime: '15:30' });
    server.clock.setTime('12:00');

    const student = await admin.call(studentEndpoints.saveStudent, buildStudentForm({ classId }));

    expect(await school.getPickup(student)).toMatchObject({
        status: 'scheduled',
        dismissalAt: toTestTimestamp('15:30'),
    });
});

test('a student id that is in use is refused with its owner', async ({ school }) => {
    const admin = await school.addPerson('admin');
    await admin.call(studentEndpoints.saveStudent, buildStudentForm({ platformStudentId: 'S1' }));

    await expect(
        admin.call(
            studentEndpoints.saveStudent,
            buildStudentForm({ name: 'Jun Park', platformStudentId: ' S1 ' }),
        ),
    ).rejects.toMatchObject({
        fieldErrors: { platformStudentId: 'Ada Okafor already has this student ID.' },
    });
});

test('a blank student id is stored as none', async ({ school }) => {
    const admin = await school.addPerson('admin');

    const student = await admin.call(
        studentEndpoints.saveStudent,
        buildStudentForm({ platformStudentId: ' ' }),
    );

    expect(student.platformStudentId).toBeNull();
});

test('the bus cannot be the default without a route', async ({ school }) => {
    const admin = await school.addPerson('admin');

    await expect(
        admin.call(studentEndpoints.saveStudent, buildStudentForm({ defaultMode: 'bus' })),
    ).rejects.toMatchObject({ code: 'invalid_input' });
    expect(await admin.call(studentEndpoints.listStudents)).toEqual([]);
});

test("another school's student cannot be overwritten", async ({ server, school }) => {
    const { admin, maya } = await addOffice(school);
    const otherAdmin = await (await server.addSchool()).addPerson('admin');

    await expect(
        otherAdmin.call(studentEndpoints.saveStudent, buildStudentForm({ studentId: maya.id })),
    ).rejects.toMatchObject({ code: 'not_found' });
    expect(await getStudentRecord(admin, maya)).toMatchObject({ name: maya.name });
});

test('a new name reaches open rosters and guardians', async ({ server, school }) => {
    const { admin, guardian, maya } = await addOffice(school);
    const staffSocket = await server.connectSocket(await school.addPerson('staff'));
    const guardianSocket = await server.connectSocket(guardian);

    await admin.call(studentEndpoints.saveStudent, buildStudentForm({ studentId: maya.id }));

    await expect.poll(() => hasReceivedTopic(staffSocket, 'pickups')).toBe(true);
    await expect.poll(() => hasReceivedTopic(guardianSocket, 'pickups')).toBe(true);
});

test('a withdrawn student has no pickup but stays on the list', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const student = await school.addStudent();

    await admin.call(studentEndpoints.withdrawStudent, { studentId: student.id });

    await expect(school.getPickup(student)).rejects.toThrow('has no pickup');
    expect(await admin.call(studentEndpoints.listStudents)).toMatchObject([
        { withdrawnAt: expect.any(String) },
    ]);
});

test("a student withdrawn after clock-in keeps today's pickup", async ({ school }) => {
    const { admin, maya } = await addOffice(school);
    await moveStudent(school, maya, 'clock_in');

    await admin.call(studentEndpoints.withdrawStudent, { studentId: maya.id });

    expect(await school.getPickup(maya)).toMatchObject({ status: 'clocked_in' });
});

test('a restored student has a pickup again', async ({ school }) => {
    const { admin, maya } = await addOffice(school);
    await admin.call(studentEndpoints.withdrawStudent, { studentId: maya.id });

    await admin.call(studentEndpoints.restoreStudent, { studentId: maya.id });

    expect(await school.getPickup(maya)).toMatchObject({ status: 'scheduled' });
});

test("a class's own time moves today's pickups", async ({ school }) => {
    const admin = await school.addPerson('admin');
    const classId = await school.addClass({ label: '2 Maple' });
    const student = await school.addStudent({ classId });

    await admin.call(classEndpoints.saveClass, buildClassForm({ classId, dismissalTime: '14:15' }));

    expect(await school.getPickup(student)).toMatchObject({
        dismissalAt: toTestTimestamp('14:15'),
    });
});

test("a deleted class's students fall back to the school's time", async ({ school }) => {
    const admin = await school.addPerson('admin');
    const classId = await school.addClass({ label: '2 Maple', dismissalTime: '14:15' });
    const student = await school.addStudent({ classId });

    await admin.call(classEndpoints.deleteClass, { classId });

    expect(await school.getPickup(student)).toMatchObject({
        dismissalAt: toTestTimestamp('15:00'),
    });
});

test('a class label is unique whatever its case', async ({ school }) => {
    const admin = await school.addPerson('admin');
    await school.addClass({ label: '2 Maple' });

    await expect(
        admin.call(classEndpoints.saveClass, buildClassForm({ label: '2 MAPLE' })),
    ).rejects.toMatchObject({ code: 'conflict', fieldErrors: { label: expect.any(String) } });
});

test('a guardian cannot be made a teacher', async ({ school }) => {
    const { admin, guardian } = await addOffice(school);

    await expect(
        admin.call(classEndpoints.saveClass, buildClassForm({ teacherIds: [guardian.id] })),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test('saving a class replaces its teachers', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const classId = await school.addClass({
        label: '2 Maple',
        teachers: [await school.addPerson('staff')],
    });

    await admin.call(classEndpoints.saveClass, buildClassForm({ classId, teacherIds: [admin.id] }));

    expect(await admin.call(classEndpoints.listClasses)).toMatchObject([
        { teachers: [{ id: admin.id }] },
    ]);
});

test('classes are listed in numeric order', async ({ school }) => {
    const staff = await school.addPerson('staff');
    for (const label of ['10 Oak', '2 Maple', 'Reception']) await school.addClass({ label });

    const classes = await staff.call(classEndpoints.listClasses);

    expect(classes.map(({ label }) => label)).toEqual(['Reception', '2 Maple', '10 Oak']);
});
