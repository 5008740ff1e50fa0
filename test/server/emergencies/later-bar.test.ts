import { expect } from 'vitest';
import { notificationEndpoints } from '../../../contract/notification';
import {
    addAwaitingStudent,
    listAttempts,
    raiseEmergency,
    releaseEmergency,
    restrictPerson,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

test('guardians are told once when a bar stops an emergency pickup', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await raiseEmergency(staff, student);

    await restrictPerson(school, student, { name: 'Joseph Adler' });
    await restrictPerson(school, student, { name: 'Victor Hale' });

    const { notifications } = await guardian.call(notificationEndpoints.listNotifications);
    expect(
        notifications.filter(({ body }) => body.includes('stopped the emergency pickup')),
    ).toHaveLength(1);
});

test('a refused emergency release is logged', async ({ server, school }) => {
    const { staff, student, pickupId } = await addAwaitingStudent(server, school);
    const emergency = await raiseEmergency(staff, student);
    await restrictPerson(school, student, { name: 'Joseph Adler' });

    await expect(releaseEmergency(staff, emergency)).rejects.toThrow('Not allowed to collect');

    expect(await listAttempts(school)).toEqual([
        { pickupId, method: 'emergency', refusal: 'not_allowed' },
    ]);
});
