import { expect } from 'vitest';
import { classEndpoints } from '../../../contract/classes';
import { peopleEndpoints } from '../../../contract/people';
import { sessionEndpoints } from '../../../contract/session';
import { teamEndpoints } from '../../../contract/teams';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { addBus } from '../../support/bus-scenarios';
import { arrangePicker, listNotificationBodies } from '../../support/family-scenarios';
import { addSecondGate, getOutcome, issuePass, verifyPin } from '../../support/gate-scenarios';
import { addOffice, buildNewPerson, listWardNames } from '../../support/office-scenarios';
import { test } from '../fixtures';

async function addTeacher(school: SchoolBuilder) {
    const admin = await school.addPerson('admin');
    const teacher = await school.addPerson('staff');
    await school.addTeam({ members: [teacher], lead: teacher });
    await school.addClass({ label: '2 Maple', teachers: [teacher] });
    return { admin, teacher };
}

function deactivatePerson(admin: Person, person: Person) {
    return admin.call(peopleEndpoints.deactivatePerson, { userId: person.id });
}

async function listOwnRoles(person: Person) {
    const { users } = await person.call(sessionEndpoints.getAccount);
    return users.map(({ role }) => role);
}

test("adding a person under another school's user id changes nothing", async ({
    server,
    school,
}) => {
    const admin = await school.addPerson('admin');
    const outsider = await (await server.addSchool()).addPerson('staff');

    await expect(
        admin.call(peopleEndpoints.addPerson, buildNewPerson({ userId: outsider.id })),
    ).rejects.toMatchObject({ code: 'not_found' });
    expect(await outsider.call(peopleEndpoints.listStaff)).toMatchObject([{ name: outsider.name }]);
});

test('deactivation ends requests and open sockets at once', async ({ server, school }) => {
    const { admin, teacher } = await addTeacher(school);
    const { socket } = await server.connectSocket(teacher);

    await deactivatePerson(admin, teacher);

    await expect(teacher.call(teamEndpoints.listTeams)).rejects.toMatchObject({
        code: 'forbidden',
    });
    await expect.poll(() => socket.connected).toBe(false);
});

test('a deactivated teacher leaves their team, its lead and their class', async ({ school }) => {
    const { admin, teacher } = await addTeacher(school);

    await deactivatePerson(admin, teacher);

    expect(await admin.call(teamEndpoints.listTeams)).toMatchObject([
        { memberIds: [], leadId: null },
    ]);
    expect(await admin.call(classEndpoints.listClasses)).toMatchObject([{ teachers: [] }]);
});

test('a deactivated teacher who is a parent stays a guardian', async ({ school }) => {
    const { admin, teacher } = await addTeacher(school);
    await school.addPerson('guardian', { email: teacher.email });

    await deactivatePerson(admin, teacher);

    expect(await listOwnRoles(teacher)).toEqual(['guardian']);
});

test("deactivating a guardian takes their picker off today's plan", async ({ school }) => {
    const { admin, guardian, maya } = await addOffice(school);
    await arrangePicker(guardian, [maya]);

    await deactivatePerson(admin, guardian);

    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'default' });
});

test('deactivating a driver tells the office which route needs another', async ({ school }) => {
    const { admin, driver } = await addBus(school);

    await deactivatePerson(admin, driver);

    expect(await listNotificationBodies(school, admin)).toEqual([
        expect.stringContaining('Route 7'),
    ]);
});

test('reactivation restores wards but no old pass', async ({ school }) => {
    const { admin, guardian } = await addOffice(school);
    const { pin } = await issuePass(guardian);
    await deactivatePerson(admin, guardian);

    await admin.call(peopleEndpoints.reactivatePerson, { userId: guardian.id });

    expect(await listWardNames(guardian)).toEqual(['Leo Okafor', 'Maya Okafor']);
    expect(getOutcome(await verifyPin(await addSecondGate(school), pin))).toBe('revoked');
});

test('the last admin cannot change role', async ({ school }) => {
    const admin = await school.addPerson('admin');

    await expect(
        admin.call(peopleEndpoints.changeRole, { userId: admin.id, role: 'staff' }),
    ).rejects.toThrow('last admin');
});

test('an admin who has not joined does not replace the last admin', async ({ school }) => {
    const admin = await school.addPerson('admin');
    await admin.call(peopleEndpoints.addPerson, buildNewPerson({ role: 'admin' }));

    await expect(deactivatePerson(admin, admin)).rejects.toThrow('last admin');
});

test('admins who all remove themselves at once leave exactly one', async ({ school }) => {
    const admins = await Promise.all([1, 2, 3, 4].map(() => school.addPerson('admin')));

    await Promise.allSettled(admins.map((admin) => deactivatePerson(admin, admin)));

    expect((await Promise.all(admins.map(listOwnRoles))).flat()).toEqual(['admin']);
});

test('two admins who demote each other at once leave exactly one', async ({ school }) => {
    const first = await school.addPerson('admin');
    const second = await school.addPerson('admin');

    await Promise.allSettled([
        first.call(peopleEndpoints.changeRole, { userId: second.id, role: 'staff' }),
        second.call(peopleEndpoints.changeRole, { userId: first.id, role: 'staff' }),
    ]);

    const staff = await first.call(peopleEndpoints.listStaff);
    expect(staff.map(({ role }) => role).sort()).toEqual(['admin', 'staff']);
});

test('a teacher who becomes an admin keeps their team', async ({ school }) => {
    const { admin, teacher } = await addTeacher(school);

    await admin.call(peopleEndpoints.changeRole, { userId: teacher.id, role: 'admin' });

    expect(await listOwnRoles(teacher)).toEqual(['admin']);
    expect(await admin.call(teamEndpoints.listTeams)).toMatchObject([{ memberIds: [teacher.id] }]);
});

test("a demoted admin's socket is dropped", async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const colleague = await school.addPerson('admin');
    const { socket } = await server.connectSocket(colleague);

    await admin.call(peopleEndpoints.changeRole, { userId: colleague.id, role: 'staff' });

    await expect.poll(() => socket.connected).toBe(false);
});

test('a teacher who becomes a driver leaves their team', async ({ school }) => {
    const { admin, teacher } = await addTeacher(school);

    await admin.call(peopleEndpoints.changeRole, { userId: teacher.id, role: 'driver' });

    expect(await listOwnRoles(teacher)).toEqual(['driver']);
    expect(await admin.call(teamEndpoints.listTeams)).toMatchObject([{ memberIds: [] }]);
});

test('a change to a role that the person already holds uses that user', async ({ school }) => {
    const { admin, teacher } = await addTeacher(school);
    const parent = await school.addPerson('guardian', { email: teacher.email });

    const person = await admin.call(peopleEndpoints.changeRole, {
        userId: teacher.id,
        role: 'guardian',
    });

    expect(person.id).toBe(parent.id);
});
