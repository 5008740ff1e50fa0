import { expect } from 'vitest';
import { emergenciesEndpoints as endpoints } from '../../../contract/emergencies';
import type { Person } from '../../../dev/support/school-builder';
import { addClassroom } from '../../support/attendance-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { raiseEmergency, releaseEmergency, restrictPerson } from '../../support/gate-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

function listMails(server: TestServer, person: Person) {
    return server.inbox.mails.filter(({ to }) => to === person.email);
}

test('a guardian gets the event, a notification and an e-mail', async ({ server, school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    const socket = await server.connectSocket(guardian);

    const { id: emergencyId } = await raiseEmergency(teacher, student);

    const text = expect.stringContaining(
        'Joseph Adler (Uncle) will collect. Reason: Guardian is in hospital',
    );
    await expect
        .poll(() => socket.getPayloads('emergency'))
        .toEqual([{ emergencyId, pickupId, studentId: student.id }]);
    expect(socket.getPayloads('notification:new')).toMatchObject([
        { kind: 'emergency', body: text },
    ]);
    await expect.poll(() => listMails(server, guardian)).toMatchObject([{ text }]);
});

test('a view-only guardian is alerted, but never told who collects', async ({ server, school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await restrictPerson(school, student, guardian, 'view_only');

    await releaseEmergency(
        teacher,
        await raiseEmergency(teacher, student, { reason: 'Joseph is nearest' }),
    );

    await expect.poll(() => listMails(server, guardian)).toHaveLength(1);
    const received = [
        listMails(server, guardian),
        await listNotificationBodies(school, guardian),
        await guardian.call(endpoints.listWardEmergencies),
    ];
    expect(JSON.stringify(received)).not.toMatch(/Joseph|Uncle/);
});

test('a barred guardian is told nothing', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await restrictPerson(school, student, guardian);

    await raiseEmergency(teacher, student);

    expect(await listNotificationBodies(school, guardian)).toEqual([]);
    expect(await guardian.call(endpoints.listWardEmergencies)).toEqual([]);
});

test('another family cannot answer the alert', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    const otherGuardian = await school.addPerson('guardian', { name: 'Yuki Sato' });
    const { id: emergencyId } = await raiseEmergency(teacher, student);

    const response = otherGuardian.call(endpoints.respondToEmergency, {
        emergencyId,
        response: 'seen',
    });

    await expect(response).rejects.toMatchObject({ code: 'not_found' });
});

test('an objection alerts the office once', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const admin = await school.addPerson('admin');
    const { id: emergencyId } = await raiseEmergency(teacher, student);

    await guardian.call(endpoints.respondToEmergency, { emergencyId, response: 'objection' });
    await guardian.call(endpoints.respondToEmergency, { emergencyId, response: 'objection' });

    expect(await listNotificationBodies(school, admin)).toEqual([
        'Grace Okafor objects to Joseph Adler collecting Maya Okafor. Call them.',
    ]);
});

test('an objection does not block the release', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const emergency = await raiseEmergency(teacher, student);
    await guardian.call(endpoints.respondToEmergency, {
        emergencyId: emergency.id,
        response: 'objection',
    });

    await releaseEmergency(teacher, emergency);

    expect(await school.getPickup(student)).toMatchObject({ status: 'released' });
});

test('after two unseen minutes staff are told once, and get the numbers to call', async ({
    server,
    school,
}) => {
    const { teacher, student } = await addClassroom(school);
    const { id: emergencyId } = await raiseEmergency(teacher, student);

    server.clock.advanceSeconds(120);
    await server.runSweeps();
    await server.runSweeps();

    expect(await listNotificationBodies(school, teacher)).toEqual([
        expect.stringContaining('No guardian has seen'),
    ]);
    expect(await teacher.call(endpoints.getEmergency, { emergencyId })).toMatchObject({
        needsCalls: true,
        guardians: [{ phone: '+1 202 555 0142' }],
    });
});

test('no calls are needed once a guardian has seen the alert', async ({ server, school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const { id: emergencyId } = await raiseEmergency(teacher, student);
    await guardian.call(endpoints.respondToEmergency, { emergencyId, response: 'seen' });

    server.clock.advanceSeconds(120);

    expect(await teacher.call(endpoints.getEmergency, { emergencyId })).toMatchObject({
        needsCalls: false,
        guardians: [{ seenAt: expect.any(String) }],
    });
});

test('a change is announced, and has to be seen again', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const { id: emergencyId, ...fields } = await raiseEmergency(teacher, student);
    await guardian.call(endpoints.respondToEmergency, { emergencyId, response: 'seen' });

    const changed = await teacher.call(endpoints.changeEmergency, {
        ...fields,
        emergencyId,
        fetcherName: 'Tom Weber',
    });

    expect(changed.guardians).toMatchObject([{ seenAt: null }]);
    expect((await listNotificationBodies(school, guardian)).at(-1)).toContain('Tom Weber');
});
