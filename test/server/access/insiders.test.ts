import { expect } from 'vitest';
import { emergenciesEndpoints } from '../../../contract/emergencies';
import { peopleEndpoints } from '../../../contract/people';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { addFamily, arrangePicker, listNotificationBodies } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    getOutcome,
    issuePass,
    raiseEmergency,
    releaseEmergency,
    restrictPerson,
    verifyPin,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

/** Gives the guardian's account a staff role on a team, under a name that no restriction matches. */
async function addStaffRole(school: SchoolBuilder, { email }: Person) {
    const staff = await school.addPerson('staff', { email, name: 'Ms Laurent' });
    await school.addTeam({ members: [staff] });
    return staff;
}

test.for(['barred', 'view_only'] as const)(
    'a %s parent on the staff cannot raise an emergency for their child',
    async (kind, { server, school }) => {
        const { guardian, student } = await addAwaitingStudent(server, school);
        const parentAsStaff = await addStaffRole(school, guardian);
        await restrictPerson(school, student, guardian, kind);

        await expect(raiseEmergency(parentAsStaff, student)).rejects.toMatchObject({
            code: 'forbidden',
        });
    },
);

test("a barred parent on the staff cannot release their child on a colleague's emergency", async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const parentAsStaff = await addStaffRole(school, guardian);
    await restrictPerson(school, student, guardian);
    const emergency = await raiseEmergency(staff, student);

    await expect(releaseEmergency(parentAsStaff, emergency)).rejects.toThrow('a colleague must');
});

test('a parent on the staff cannot withdraw the emergency that excludes them', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const parentAsStaff = await addStaffRole(school, guardian);
    const { id } = await raiseEmergency(staff, student, { excludedGuardianIds: [guardian.id] });

    await expect(
        parentAsStaff.call(emergenciesEndpoints.withdrawEmergency, { emergencyId: id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
});

test('an unrestricted parent on the staff can raise an emergency for their child', async ({
    server,
    school,
}) => {
    const { guardian, student } = await addAwaitingStudent(server, school);

    const emergency = await raiseEmergency(await addStaffRole(school, guardian), student);

    expect(emergency.state).toBe('open');
});

test('a PIN that a removed admin issued is refused', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const admin = await school.addPerson('admin');
    const removedAdmin = await school.addPerson('admin');
    const { pin } = await issuePass(removedAdmin, {
        fetcherId: await arrangePicker(guardian, [student]),
    });

    await admin.call(peopleEndpoints.deactivatePerson, { userId: removedAdmin.id });

    expect(getOutcome(await verifyPin(staff, pin))).toBe('revoked');
});

test('the other guardian is told when a one-time picker is renamed', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const fetcherId = await arrangePicker(guardian, [maya]);

    await arrangePicker(guardian, [maya], { fetcherId, name: 'Ben Cole' });

    expect((await listNotificationBodies(school, coGuardian)).at(-1)).toContain('Ben Cole');
});
