import { expect } from 'vitest';
import { custodyEndpoints } from '../../../contract/custody';
import { profileEndpoints } from '../../../contract/profile';
import { sessionEndpoints } from '../../../contract/session';
import { wardsEndpoints } from '../../../contract/wards';
import { test } from '../fixtures';

const NEW_DETAILS = { name: 'Gracie Bello', phone: '+1 202 555 0199' };

test('a barred guardian who changes their name stays barred', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const guardian = await school.addPerson('guardian');
    const student = await school.addStudent({ guardians: [guardian] });
    await admin.call(custodyEndpoints.addRestriction, {
        studentIds: [student.id],
        guardianId: null,
        personName: guardian.name,
        kind: 'barred',
        note: '',
    });

    await guardian.call(profileEndpoints.updateProfile, NEW_DETAILS);

    expect(await guardian.call(wardsEndpoints.listWards)).toEqual([]);
});

test("a new name and number reach each of the account's schools", async ({ server, school }) => {
    const guardian = await school.addPerson('guardian');
    await (await server.addSchool()).addPerson('guardian', { email: guardian.email });

    await guardian.call(profileEndpoints.updateProfile, NEW_DETAILS);

    expect(await guardian.call(sessionEndpoints.getAccount)).toMatchObject({
        users: [NEW_DETAILS, NEW_DETAILS],
    });
});

test('a teacher who shares their number as a parent does not share it as staff', async ({
    school,
}) => {
    const teacher = await school.addPerson('staff');
    const parent = await school.addPerson('guardian', { email: teacher.email });

    await parent.call(profileEndpoints.updatePrivacy, { sharesPhone: true });

    expect(await teacher.call(profileEndpoints.getPrivacy)).toMatchObject({ sharesPhone: false });
});

test('a name cannot be cut down to the surname', async ({ school }) => {
    const guardian = await school.addPerson('guardian');

    await expect(
        guardian.call(profileEndpoints.updateProfile, { ...NEW_DETAILS, name: 'okafor' }),
    ).rejects.toThrow('full name');
});
