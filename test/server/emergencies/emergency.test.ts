import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { emergenciesEndpoints } from '../../../contract/emergencies';
import { addClassroom, markAbsent } from '../../support/attendance-scenarios';
import { arrangePicker } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    addSecondGate,
    getOutcome,
    issuePass,
    listReleases,
    raiseEmergency,
    releaseEmergency,
    releaseFamily,
    restrictPerson,
    verifyHolder,
    verifyPin,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

test('an emergency replaces the planned fetcher at once', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const { pin } = await issuePass(guardian, {
        fetcherId: await arrangePicker(guardian, [student]),
    });

    await raiseEmergency(teacher, student);

    expect(await school.getPickup(student)).toMatchObject({
        emergency: true,
        collectorName: 'Joseph Adler',
    });
    expect(getOutcome(await verifyPin(teacher, pin))).toBe('not_allowed');
});

test.for([
    { isExcluded: false, expected: 'matched' },
    { isExcluded: true, expected: 'not_allowed' },
])(
    "a guardian's own pass is $expected when isExcluded is $isExcluded",
    async ({ isExcluded, expected }, { school }) => {
        const { teacher, guardian, student } = await addClassroom(school);
        const { pin } = await issuePass(guardian);

        await raiseEmergency(teacher, student, {
            excludedGuardianIds: isExcluded ? [guardian.id] : [],
        });

        expect(getOutcome(await verifyPin(teacher, pin))).toBe(expected);
    },
);

test.for(['barred', 'view_only'] as const)(
    'a %s person cannot be named',
    async (kind, { school }) => {
        const { teacher, guardian, student } = await addClassroom(school);
        await restrictPerson(school, student, guardian, kind);

        const raise = raiseEmergency(teacher, student, { fetcherName: 'Mrs GRACE  Ókafor' });

        await expect(raise).rejects.toThrow('may not collect this child');
    },
);

test('an excluded guardian cannot also be the named person', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);

    const raise = raiseEmergency(teacher, student, {
        fetcherName: guardian.name,
        excludedGuardianIds: [guardian.id],
    });

    await expect(raise).rejects.toThrow('is also excluded');
});

test('a retried request raises one emergency', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    const emergencyId = randomUUID();
    const first = await raiseEmergency(teacher, student, { emergencyId });

    expect(await raiseEmergency(teacher, student, { emergencyId })).toEqual(first);
});

test('a second emergency for one child is refused', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    await raiseEmergency(teacher, student);

    await expect(raiseEmergency(teacher, student)).rejects.toThrow(
        'already has an emergency pickup',
    );
});

test('an emergency cannot be raised after the release', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await releaseFamily(teacher, guardian);

    await expect(raiseEmergency(teacher, student)).rejects.toThrow('has already left school');
});

test("withdrawing restores the family's plan", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await arrangePicker(guardian, [student]);
    const { id: emergencyId } = await raiseEmergency(teacher, student);

    await teacher.call(emergenciesEndpoints.withdrawEmergency, { emergencyId });

    expect(await school.getPickup(student)).toMatchObject({
        emergency: false,
        collectorName: 'Ana Ruiz',
    });
});

test("any team member releases without a code, on the raiser's authority", async ({ school }) => {
    const { student } = await addClassroom(school);
    const nurse = await school.addPerson('staff', { name: 'Ines Duarte' });
    const emergency = await raiseEmergency(nurse, student);

    await releaseEmergency(await addSecondGate(school), emergency);

    expect(await listReleases(school)).toMatchObject([
        {
            method: 'emergency',
            collectorName: 'Joseph Adler',
            authorisedBy: nurse.id,
            gate: 'Garden gate',
        },
    ]);
});

test('a child marked absent can be released in an emergency', async ({ school }) => {
    const { teacher, student, pickupId } = await addClassroom(school);
    await markAbsent(teacher, pickupId);

    await releaseEmergency(teacher, await raiseEmergency(teacher, student));

    expect(await school.getPickup(student)).toMatchObject({ status: 'released' });
});

test("a child verified by a guardian's pass can be released in an emergency", async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const emergency = await raiseEmergency(staff, student);
    await verifyHolder(staff, guardian);

    await releaseEmergency(staff, emergency);

    expect(await listReleases(school)).toMatchObject([{ holderId: emergency.fetcherId }]);
});

test('staff on no team cannot release in an emergency', async ({ school }) => {
    const nurse = await school.addPerson('staff');
    const emergency = await raiseEmergency(nurse, await school.addStudent());

    await expect(releaseEmergency(nurse, emergency)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a retried emergency release succeeds without a second release', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    const emergency = await raiseEmergency(teacher, student);
    await releaseEmergency(teacher, emergency);

    await releaseEmergency(teacher, emergency);

    expect(await listReleases(school)).toHaveLength(1);
});

test('an ID check made before a change releases nobody', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    const emergency = await raiseEmergency(teacher, student);

    await teacher.call(emergenciesEndpoints.changeEmergency, {
        ...emergency,
        emergencyId: emergency.id,
        fetcherName: 'Tom Weber',
    });

    await expect(releaseEmergency(teacher, emergency)).rejects.toThrow('has just changed');
});

test("yesterday's emergency releases nobody", async ({ server, school }) => {
    const { teacher, student } = await addClassroom(school);
    const emergency = await raiseEmergency(teacher, student);

    server.clock.setTime('15:05', '2027-02-04');

    await expect(releaseEmergency(teacher, emergency)).rejects.toThrow('was for another day');
});
