import { expect } from 'vitest';
import { addDays } from '../../../contract/school-time';
import { studentEndpoints } from '../../../contract/students';
import { wardsEndpoints } from '../../../contract/wards';
import { addFamily, arrangePicker, moveStudent } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    raiseEmergency,
    releaseEmergency,
    releaseFamily,
    restrictPerson,
} from '../../support/gate-scenarios';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { confirmArrival, listWardEvents, listWards } = wardsEndpoints;

/** A view-only guardian whose ward has left with an emergency fetcher. */
async function addViewerOfReleasedWard(school: SchoolBuilder) {
    const viewer = await school.addPerson('guardian');
    const staff = await school.addPerson('staff');
    await school.addTeam({ members: [staff] });
    const student = await school.addStudent({ guardians: [viewer] });
    await restrictPerson(school, student, viewer, 'view_only');
    await releaseEmergency(staff, await raiseEmergency(staff, student));
    return { viewer, student };
}

test('a guardian sees their own wards and no others', async ({ school }) => {
    const { guardian } = await addFamily(school);
    await school.addStudent({ name: 'Noah Lindqvist' });

    expect(await guardian.call(listWards)).toMatchObject([
        { name: 'Leo Okafor', pickup: { status: 'scheduled', mode: 'guardian' } },
        { name: 'Maya Okafor', pickup: { status: 'scheduled', mode: 'guardian' } },
    ]);
});

test('a guardian in two schools has two cards, and each school sees only its own child', async ({
    server,
    school,
}) => {
    const otherSchool = await server.addSchool({ name: 'Birch Lane School' });
    const guardian = await school.addPerson('guardian');
    const otherUser = await otherSchool.addPerson('guardian', { email: guardian.email });
    const maya = await school.addStudent({ guardians: [guardian] });
    const ada = await otherSchool.addStudent({ name: 'Ada Okafor', guardians: [otherUser] });
    const admin = await school.addPerson('admin');
    const otherAdmin = await otherSchool.addPerson('admin');

    expect(await guardian.call(listWards)).toMatchObject([
        { id: maya.id, guardianId: guardian.id },
        { id: ada.id, guardianId: otherUser.id },
    ]);
    expect(await admin.call(studentEndpoints.listStudents)).toMatchObject([{ id: maya.id }]);
    expect(await otherAdmin.call(studentEndpoints.listStudents)).toMatchObject([{ id: ada.id }]);
});

test('a ward has no pickup on a Saturday', async ({ server, school }) => {
    const { guardian } = await addFamily(school);
    const date = addDays(TEST_DATE, 3);

    server.clock.setTime('09:00', date);
    await server.runSweeps();

    expect((await guardian.call(listWards))[0]).toMatchObject({ date, pickup: null });
});

test('a barred guardian sees nothing of the child', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await restrictPerson(school, maya, guardian);

    expect(await guardian.call(listWards)).toMatchObject([{ name: 'Leo Okafor' }]);
    await expect(guardian.call(listWardEvents, { studentId: maya.id })).rejects.toMatchObject({
        code: 'not_found',
    });
});

test('a view-only guardian’s ward has a status and no plan or collector', async ({ school }) => {
    const { viewer, student } = await addViewerOfReleasedWard(school);
    const { id, updatedAt } = await school.getPickup(student);

    const [ward] = await viewer.call(listWards);

    expect(ward?.pickup).toEqual({
        id,
        studentId: student.id,
        date: TEST_DATE,
        status: 'released',
        outcome: null,
        updatedAt,
    });
    expect(JSON.stringify(ward)).not.toMatch(/Joseph|hospital|collectedBy|pendingPlan/);
});

test('a view-only guardian’s timeline has no details or names', async ({ school }) => {
    const { viewer, student } = await addViewerOfReleasedWard(school);

    const events = await viewer.call(listWardEvents, { studentId: student.id });

    expect(events.at(-1)).toMatchObject({
        toStatus: 'released',
        detail: null,
        reason: null,
        actorId: null,
        actorName: null,
    });
});

test('a reason recorded for staff never reaches a guardian', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await moveStudent(school, maya, 'cancel', { outcome: 'other', reason: 'Safeguarding meeting' });

    expect(await guardian.call(listWardEvents, { studentId: maya.id })).toMatchObject([
        { move: 'cancel', reason: null },
    ]);
});

test('the card names who collected, not who was planned', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await arrangePicker(guardian, [student]);

    await releaseFamily(staff, guardian);

    expect(await guardian.call(listWards)).toMatchObject([
        { collectedBy: { name: 'Grace Okafor' } },
    ]);
});

test('an arrival is confirmed once, even if it is retried', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);

    await guardian.call(confirmArrival, { studentId: student.id });
    await guardian.call(confirmArrival, { studentId: student.id });

    const events = await guardian.call(listWardEvents, { studentId: student.id });
    expect(events.filter(({ toStatus }) => toStatus === 'arrived_home')).toHaveLength(1);
});

test('an arrival cannot be confirmed before a release', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await expect(guardian.call(confirmArrival, { studentId: maya.id })).rejects.toMatchObject({
        code: 'conflict',
    });
});

test('a view-only guardian cannot confirm an arrival', async ({ school }) => {
    const { viewer, student } = await addViewerOfReleasedWard(school);

    await expect(viewer.call(confirmArrival, { studentId: student.id })).rejects.toMatchObject({
        code: 'forbidden',
    });
});
