import { expect } from 'vitest';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { messageEndpoints } from '../../../contract/messages';
import { profileEndpoints } from '../../../contract/profile';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { addClassroom } from '../../support/attendance-scenarios';
import { addBus } from '../../support/bus-scenarios';
import { sendMessage, startThread } from '../../support/communication-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';
import { expectNoAccess, NOT_FOUND } from './assertions';

function setListed(guardian: Person, isListed: boolean) {
    return guardian.call(profileEndpoints.updatePrivacy, { isListed });
}

async function addListedGuardian(school: SchoolBuilder, classId: string, name: string) {
    const guardian = await school.addPerson('guardian', { name });
    await school.addStudent({ name: 'Sofia Marchetti', classId, guardians: [guardian] });
    await setListed(guardian, true);
    return guardian;
}

async function listContactNames(person: Person) {
    return (await person.call(messageEndpoints.listContacts)).map(({ name }) => name);
}

test('a listed guardian finds the listed guardians of the same class only', async ({ school }) => {
    const { classId } = await addClassroom(school);
    const guardian = await addListedGuardian(school, classId, 'Elena Marchetti');
    await addListedGuardian(school, classId, 'Yuki Sato');
    await addListedGuardian(school, await school.addClass({ label: '5 Cedar' }), 'Omar Haddad');

    expect(await listContactNames(guardian)).toEqual(['Sam Whitfield', 'Yuki Sato']);
});

test('an unlisted guardian cannot reach a listed one', async ({ school }) => {
    const { guardian, classId } = await addClassroom(school);
    const person = await addListedGuardian(school, classId, 'Elena Marchetti');

    expect(await listContactNames(guardian)).toEqual(['Sam Whitfield']);
    await expect(startThread(guardian, { person })).rejects.toMatchObject(NOT_FOUND);
});

test('leaving the class list ends a thread with another family', async ({ school }) => {
    const classId = await school.addClass({ label: '2 Maple' });
    const guardian = await addListedGuardian(school, classId, 'Elena Marchetti');
    const person = await addListedGuardian(school, classId, 'Yuki Sato');
    const threadId = await startThread(guardian, { person });
    await sendMessage(guardian, threadId);

    await setListed(person, false);

    await expectNoAccess(guardian, threadId);
});

async function addCoGuardians(school: SchoolBuilder) {
    const mother = await school.addPerson('guardian');
    const father = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    return { mother, father, student: await school.addStudent({ guardians: [mother, father] }) };
}

test('co-guardians share one thread, whichever of them starts it', async ({ school }) => {
    const { mother, father } = await addCoGuardians(school);

    expect(await startThread(mother, { person: father })).toBe(
        await startThread(father, { person: mother }),
    );
});

test.for(['barred', 'view_only'] as const)(
    'a %s restriction for one child separates co-guardians who share another',
    async (kind, { school }) => {
        const { mother, father, student } = await addCoGuardians(school);
        await school.addStudent({ name: 'Leo Okafor', guardians: [mother, father] });
        const threadId = await startThread(father, { person: mother });
        await sendMessage(father, threadId);

        await restrictPerson(school, student, father, kind);

        await expectNoAccess(father, threadId);
        expect(await listContactNames(father)).not.toContain(mother.name);
    },
);

test("a guardian's message reaches the driver of the ward's route", async ({ school }) => {
    const bus = await addBus(school);
    const student = await bus.addRider();

    await sendMessage(
        student.guardian,
        await startThread(student.guardian, { student, person: bus.driver }),
    );

    expect(await bus.driver.call(messageEndpoints.listThreads)).toMatchObject([
        { title: 'Grace Okafor', unreadCount: 1 },
    ]);
});

test("a driver's contacts are the guardians of today's riders", async ({ school }) => {
    const bus = await addBus(school);
    const { guardian } = await bus.addRider();
    await addClassroom(school);

    expect(await bus.driver.call(messageEndpoints.listContacts)).toMatchObject([
        { personId: guardian.id },
    ]);
});

test('a driver cannot start a thread about a child on no route of theirs', async ({ school }) => {
    const { driver } = await addBus(school);
    const { guardian, student } = await addClassroom(school);

    await expect(startThread(driver, { student, person: guardian })).rejects.toMatchObject(
        NOT_FOUND,
    );
});

test('a driver who is taken off the route loses its threads', async ({ school }) => {
    const bus = await addBus(school);
    const student = await bus.addRider();
    const threadId = await startThread(bus.driver, { student, person: student.guardian });
    await sendMessage(bus.driver, threadId);
    const newDriver = await school.addPerson('driver', { name: 'Ines Duarte' });

    await bus.admin.call(busRouteEndpoints.saveRoute, { ...bus.fields, driverId: newDriver.id });

    await expectNoAccess(bus.driver, threadId);
});

test("a view-only guardian does not learn of the ward's driver", async ({ school }) => {
    const bus = await addBus(school);
    const student = await bus.addRider();
    expect(await listContactNames(student.guardian)).toContain(bus.driver.name);

    await restrictPerson(school, student, student.guardian, 'view_only');

    expect(await listContactNames(student.guardian)).toEqual(['School office']);
    await expect(
        startThread(student.guardian, { student, person: bus.driver }),
    ).rejects.toMatchObject(NOT_FOUND);
});
