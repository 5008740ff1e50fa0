import { expect } from 'vitest';
import { inviteEndpoints } from '../../../contract/invites';
import { messageEndpoints, sendMessageEvent } from '../../../contract/messages';
import { peopleEndpoints } from '../../../contract/people';
import { rosterImportEndpoints } from '../../../contract/roster-import';
import { runEndpoints } from '../../../contract/runs';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { addRosterPerson, createPersonalCode, signInByMail } from '../../support/account-scenarios';
import { addBus, addBusWithRiderAboard, STOPS } from '../../support/bus-scenarios';
import { addConversation } from '../../support/communication-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { linkGuardian } from '../../support/office-scenarios';
import { test } from '../fixtures';

/** The guardian has an invite from another admin, and has not joined yet. */
async function addBarredAdminAndRosterGuardian(school: SchoolBuilder) {
    const admin = await school.addPerson('admin', { name: 'Victor Laurent' });
    const otherAdmin = await school.addPerson('admin');
    const student = await school.addStudent();
    const rosterGuardian = await addRosterPerson(otherAdmin);
    await linkGuardian(otherAdmin, student, rosterGuardian);
    await restrictPerson(school, student, { name: admin.name });
    return {
        admin,
        rosterGuardian,
        inviteCode: await createPersonalCode(otherAdmin, rosterGuardian),
    };
}

async function addBarredAdminAndRider(school: SchoolBuilder) {
    const admin = await school.addPerson('admin', { name: 'Victor Laurent' });
    const { bus, rider } = await addBusWithRiderAboard(school);
    await restrictPerson(school, rider, { name: admin.name });
    return { admin, bus, rider };
}

test("the child stays among a barred driver's riders, without their stop or restrictions", async ({
    school,
}) => {
    const { driver, addRider } = await addBus(school);
    const rider = await addRider();

    await restrictPerson(school, rider, { name: driver.name });

    expect(await driver.call(runEndpoints.listDriverRuns)).toMatchObject([
        { riders: [{ name: rider.name, stopId: null, restrictedNames: [] }] },
    ]);
});

test("the child's guardians leave a barred teacher's contacts", async ({ school }) => {
    const { teacher, student } = await addConversation(school);

    await restrictPerson(school, student, { name: teacher.name });

    expect(await teacher.call(messageEndpoints.listContacts)).toEqual([]);
});

test("a barred admin's invite list omits the child's guardian", async ({ school }) => {
    const { admin, rosterGuardian } = await addBarredAdminAndRosterGuardian(school);

    const { unjoinedPeople } = await admin.call(inviteEndpoints.getInviteOverview);

    expect(unjoinedPeople.map(({ userId }) => userId)).not.toContain(rosterGuardian.id);
});

test('a barred admin is shown no join request', async ({ server, school }) => {
    const { admin, inviteCode } = await addBarredAdminAndRosterGuardian(school);
    const requester = await signInByMail(server);

    await requester.redeemInvite(inviteCode);

    expect(await admin.call(inviteEndpoints.listJoinRequests)).toEqual([]);
});

test("a barred admin's run has no vehicle position", async ({ school }) => {
    const { admin, bus } = await addBarredAdminAndRider(school);

    await bus.sendPing(STOPS[0]);

    expect((await bus.getRun()).location).not.toBeNull();
    expect(await admin.call(runEndpoints.listRuns)).toMatchObject([{ location: null }]);
});

test("the vehicle's position reaches a colleague's socket and not a barred admin's", async ({
    server,
    school,
}) => {
    const { admin, bus } = await addBarredAdminAndRider(school);
    const barredSocket = await server.connectSocket(admin);
    const colleagueSocket = await server.connectSocket(bus.admin);

    await bus.sendPing(STOPS[0]);

    await expect.poll(() => colleagueSocket.getPayloads('run:location')).toHaveLength(1);
    // An acknowledgement arrives after every event that was emitted before it.
    await barredSocket.emitEvent(sendMessageEvent, null);
    expect(barredSocket.getPayloads('run:location')).toEqual([]);
});

test("a barred admin's list of people omits the guardian's staff role", async ({ school }) => {
    const { admin, rider } = await addBarredAdminAndRider(school);
    await school.addPerson('staff', { email: rider.guardian.email });

    const people = await admin.call(peopleEndpoints.listPeople, {});

    expect(people.map(({ email }) => email)).not.toContain(rider.guardian.email);
});

test('a barred admin is not given the phone number of a guardian who drives a route', async ({
    school,
}) => {
    const { admin, rider } = await addBarredAdminAndRider(school);
    const driver = await school.addPerson('driver', { email: rider.guardian.email });
    const { runId } = await addBus(school, { name: 'Route 9', driver });

    const runs = await admin.call(runEndpoints.listRuns);

    expect(runs.find(({ id }) => id === runId)).toMatchObject({ driverPhone: null });
});

test("a barred admin cannot read an import's preview", async ({ school }) => {
    const { admin } = await addBarredAdminAndRosterGuardian(school);

    await expect(admin.call(rosterImportEndpoints.getRosterImport)).rejects.toMatchObject({
        code: 'forbidden',
    });
});
