import { expect } from 'vitest';
import { attendanceEndpoints } from '../../../contract/attendance';
import { custodyEndpoints } from '../../../contract/custody';
import { messageEndpoints } from '../../../contract/messages';
import { peopleEndpoints } from '../../../contract/people';
import { profileEndpoints } from '../../../contract/profile';
import type { Role } from '../../../contract/roles';
import { studentDayEndpoints } from '../../../contract/student-day';
import { studentEndpoints } from '../../../contract/students';
import { wardsEndpoints } from '../../../contract/wards';
import type { BuiltStudent, Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { listCustodyWarnings } from '../../../server/src/custody/queries';
import { createRoleCode, signInByMail } from '../../support/account-scenarios';
import { addBus } from '../../support/bus-scenarios';
import { addConversation } from '../../support/communication-scenarios';
import { addFamily, arrangePicker, listNotificationBodies } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    getOutcome,
    issuePass,
    restrictPerson,
    verifyPin,
} from '../../support/gate-scenarios';
import { buildStudentForm } from '../../support/office-scenarios';
import { test } from '../fixtures';

const FORBIDDEN = { code: 'forbidden' };

/** Gives the guardian's account another role, under a name that no restriction matches. */
function addWorkRole(school: SchoolBuilder, { email }: Person, role: Role) {
    return school.addPerson(role, { email, name: 'Ms Laurent' });
}

async function liftRestriction(school: SchoolBuilder, admin: Person, student: BuiltStudent) {
    const [restriction] = await listCustodyWarnings(school.context, [student.id]);
    await admin.call(custodyEndpoints.liftRestriction, { restrictionId: restriction!.id });
}

function getStudentDay(staff: Person, student: BuiltStudent) {
    return staff.call(studentDayEndpoints.getStudentDay, { studentId: student.id });
}

test.for(['barred', 'view_only'] as const)(
    'a %s parent who later becomes an admin cannot lift the restriction',
    async (kind, { school }) => {
        const { guardian, maya } = await addFamily(school);
        await restrictPerson(school, maya, guardian, kind);

        const parentAsAdmin = await addWorkRole(school, guardian, 'admin');

        await expect(liftRestriction(school, parentAsAdmin, maya)).rejects.toMatchObject(FORBIDDEN);
    },
);

test('an admin who is barred by name stays barred under a new name', async ({ school }) => {
    const student = await school.addStudent();
    const admin = await school.addPerson('admin', { name: 'Victor Hale' });
    await restrictPerson(school, student, { name: 'Victor Hale' });

    await admin.call(profileEndpoints.updateProfile, {
        name: 'Tom Marsh',
        phone: '+1 202 555 0142',
    });

    await expect(liftRestriction(school, admin, student)).rejects.toMatchObject(FORBIDDEN);
});

test('a barred admin cannot make another admin', async ({ school }) => {
    const admin = await school.addPerson('admin', { name: 'Victor Hale' });
    const { id: userId } = await school.addPerson('staff');
    await restrictPerson(school, await school.addStudent(), { name: 'Victor Hale' });

    await expect(createRoleCode(admin, 'admin')).rejects.toMatchObject(FORBIDDEN);
    await expect(
        admin.call(peopleEndpoints.changeRole, { userId, role: 'admin' }),
    ).rejects.toMatchObject(FORBIDDEN);
});

test('a general invite lapses when the admin who made it is barred', async ({ server, school }) => {
    const code = await createRoleCode(
        await school.addPerson('admin', { name: 'Victor Hale' }),
        'admin',
    );
    const secondAccount = await signInByMail(server);

    await restrictPerson(school, await school.addStudent(), { name: 'Victor Hale' });

    await expect(secondAccount.redeemInvite(code)).rejects.toMatchObject({ code: 'conflict' });
});

test('a barred admin cannot enter a second record of the child', async ({ school }) => {
    const admin = await school.addPerson('admin', { name: 'Victor Hale' });
    const student = await school.addStudent();
    await restrictPerson(school, student, { name: 'Victor Hale' });

    const save = admin.call(studentEndpoints.saveStudent, buildStudentForm({ name: student.name }));

    await expect(save).rejects.toMatchObject(FORBIDDEN);
});

test("a restriction on one child leaves an employee's work with others alone", async ({
    school,
}) => {
    const { guardian, maya, leo } = await addFamily(school);
    const parentAsStaff = await addWorkRole(school, guardian, 'staff');

    await restrictPerson(school, maya, guardian);

    expect(await getStudentDay(parentAsStaff, leo)).toMatchObject({ studentName: leo.name });
});

test('an employee works with the child again once a colleague lifts the restriction', async ({
    school,
}) => {
    const { guardian, maya } = await addFamily(school);
    const parentAsStaff = await addWorkRole(school, guardian, 'staff');
    await restrictPerson(school, maya, guardian);

    await liftRestriction(school, await school.addPerson('admin'), maya);

    expect(await getStudentDay(parentAsStaff, maya)).toMatchObject({ studentName: maya.name });
});

test('a view-only parent on the staff still follows the child as a guardian', async ({
    school,
}) => {
    const { guardian, maya } = await addFamily(school);
    await addWorkRole(school, guardian, 'staff');

    await restrictPerson(school, maya, guardian, 'view_only');

    expect(await guardian.call(wardsEndpoints.listWardEvents, { studentId: maya.id })).toEqual([]);
});

test("the child stays on a barred employee's roster, without who collects", async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const parentAsStaff = await addWorkRole(school, guardian, 'staff');
    await arrangePicker(coGuardian, [maya]);

    await restrictPerson(school, maya, guardian);

    const { rows } = await parentAsStaff.call(attendanceEndpoints.listRosterRows, {
        studentIds: [maya.id],
    });
    expect(rows).toMatchObject([{ studentName: maya.name, collectorName: null }]);
});

test('a PIN that an admin issued before they were barred is refused', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const admin = await school.addPerson('admin', { name: 'Victor Hale' });
    const { pin } = await issuePass(admin, { fetcherId: await arrangePicker(guardian, [student]) });

    await restrictPerson(school, student, { name: 'Victor Hale' });

    expect(getOutcome(await verifyPin(staff, pin))).toBe('not_allowed');
});

test('the office is alerted when a barred driver taps Board', async ({ school }) => {
    const { admin, driver, addRider, boardRider } = await addBus(school);
    const rider = await addRider();
    await restrictPerson(school, rider, { name: driver.name });

    await expect(boardRider(rider)).rejects.toMatchObject({ code: 'conflict' });

    expect(await listNotificationBodies(school, admin, 'bus_problem')).toEqual([
        expect.stringContaining('names this driver'),
    ]);
});

test("the office takes over a thread when the child's only teacher is barred", async ({
    school,
}) => {
    const { teacher, student, threadId } = await addConversation(school);
    const admin = await school.addPerson('admin');

    await restrictPerson(school, student, { name: teacher.name });

    expect(await admin.call(messageEndpoints.listThreads)).toMatchObject([{ id: threadId }]);
});

test('the preview of a restriction names the employee whom it would stop', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await addWorkRole(school, guardian, 'driver');
    const admin = await school.addPerson('admin');

    const people = await admin.call(custodyEndpoints.previewRestriction, {
        studentIds: [maya.id],
        guardianId: guardian.id,
        personName: guardian.name,
    });

    expect(people.at(-1)).toMatchObject({ name: 'Ms Laurent', cause: 'employee' });
});
