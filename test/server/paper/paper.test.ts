import { describe, expect } from 'vitest';
import { notificationEndpoints } from '../../../contract/notification';
import { paperEndpoints, type PaperRelease } from '../../../contract/paper';
import { recordEndpoints } from '../../../contract/record';
import { wardsEndpoints } from '../../../contract/wards';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { undoLastMove } from '../../support/attendance-scenarios';
import { arrangePicker, listNotificationBodies } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    listReleases,
    raiseEmergency,
    releaseFamily,
    restrictPerson,
    verifyHolder,
} from '../../support/gate-scenarios';
import { linkGuardian } from '../../support/office-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

async function addPaperScenario(server: TestServer, school: SchoolBuilder) {
    const admin = await school.addPerson('admin');
    const scenario = await addAwaitingStudent(server, school);
    const recordRelease = (overrides: Partial<PaperRelease> = {}) =>
        admin.call(paperEndpoints.recordPaperRelease, {
            pickupId: scenario.pickupId,
            collectorName: 'Ana Ruiz',
            collectorRelation: 'Neighbour',
            staffId: scenario.staff.id,
            time: '15:02',
            ...overrides,
        });
    return { ...scenario, admin, recordRelease };
}

test('the sheet names who may and who may not collect', async ({ server, school }) => {
    const { admin, guardian, student } = await addPaperScenario(server, school);
    await arrangePicker(guardian, [student]);
    await restrictPerson(school, student, { name: 'Victor Hale' });

    const { rows } = await admin.call(paperEndpoints.getPaperSheet, { date: TEST_DATE });

    expect(rows).toMatchObject([
        {
            collectors: [{ name: guardian.name }, { name: 'Ana Ruiz' }],
            restrictedNames: ['Victor Hale'],
        },
    ]);
});

describe('a paper release', () => {
    test('is stored as an emergency release with that reason', async ({ server, school }) => {
        const { recordRelease, student } = await addPaperScenario(server, school);

        await recordRelease();

        expect(await school.getPickup(student)).toMatchObject({
            status: 'released',
            emergency: true,
            emergencyReason: 'Recorded from paper',
        });
    });

    test('puts the time and staff member from the sheet on the record', async ({
        server,
        school,
    }) => {
        const { recordRelease, admin, staff, student } = await addPaperScenario(server, school);

        await recordRelease();

        const { record } = await admin.call(recordEndpoints.getPickupRecord, {
            date: TEST_DATE,
            studentId: student.id,
        });
        expect(record).toMatchObject({
            method: 'paper',
            releasedByName: staff.name,
            releasedAt: '2027-02-03T20:02:00.000Z',
            emergencies: [],
        });
    });

    test('gives guardians an ordinary notice and no alarm', async ({ server, school }) => {
        const { recordRelease, guardian } = await addPaperScenario(server, school);

        await recordRelease();

        const { notifications } = await guardian.call(notificationEndpoints.listNotifications);
        expect(notifications.map(({ kind }) => kind)).toEqual([
            'release',
            'status_change',
            'status_change',
        ]);
    });

    test('can be recorded the next morning', async ({ server, school }) => {
        const { recordRelease } = await addPaperScenario(server, school);
        server.clock.setTime('08:00', '2027-02-04');

        await recordRelease();

        expect(await listReleases(school)).toMatchObject([{ method: 'paper' }]);
    });

    test('is recorded once when retried', async ({ server, school }) => {
        const { recordRelease } = await addPaperScenario(server, school);
        await recordRelease();

        await recordRelease();

        expect(await listReleases(school)).toHaveLength(1);
    });

    test('leaves no emergency standing when undone', async ({ server, school }) => {
        const { recordRelease, admin, pickupId, student } = await addPaperScenario(server, school);
        await recordRelease();

        await undoLastMove(admin, pickupId);

        expect(await school.getPickup(student)).toMatchObject({
            status: 'awaiting',
            emergency: false,
            fetcherId: null,
        });
    });

    test('leaves an emergency that staff raised in force when undone', async ({
        server,
        school,
    }) => {
        const { recordRelease, admin, staff, pickupId, student } = await addPaperScenario(
            server,
            school,
        );
        const { fetcherId, reason } = await raiseEmergency(staff, student);
        await recordRelease();

        await undoLastMove(admin, pickupId);

        expect(await school.getPickup(student)).toMatchObject({
            fetcherId,
            emergencyReason: reason,
        });
    });

    test('is refused for a barred person until it is confirmed', async ({ server, school }) => {
        const { recordRelease, student } = await addPaperScenario(server, school);
        await restrictPerson(school, student, { name: 'Ana Ruiz' });

        await expect(recordRelease()).rejects.toThrow('A custody restriction stops Ana Ruiz');
    });

    test('is refused after a release at the gate', async ({ server, school }) => {
        const { recordRelease, staff, guardian } = await addPaperScenario(server, school);
        await releaseFamily(staff, guardian);

        await expect(recordRelease()).rejects.toMatchObject({ code: 'conflict' });
    });

    test('is refused for a time in the future', async ({ server, school }) => {
        const { recordRelease } = await addPaperScenario(server, school);

        await expect(recordRelease({ time: '16:00' })).rejects.toThrow(
            'That time has not come yet.',
        );
    });

    test('is refused for a staff member who is on no team', async ({ server, school }) => {
        const { recordRelease, admin } = await addPaperScenario(server, school);

        await expect(recordRelease({ staffId: admin.id })).rejects.toMatchObject({
            code: 'not_found',
        });
    });
});

describe('a confirmed paper release to a restricted person', () => {
    const CONFIRMED = { collectorName: 'Victor Hale', isRestrictedReleaseConfirmed: true };
    const ALERT =
        'Maya Okafor left school on Wednesday 3 February with Victor Hale, who may not collect them.';

    const barTest = test.extend<{ scenario: Awaited<ReturnType<typeof addPaperScenario>> }>({
        scenario: async ({ server, school }, provide) => {
            const scenario = await addPaperScenario(server, school);
            await restrictPerson(school, scenario.student, { name: 'Victor Hale' });
            await provide(scenario);
        },
    });

    barTest('names that person on the record, and marks it', async ({ scenario }) => {
        await scenario.recordRelease(CONFIRMED);

        const { rows } = await scenario.admin.call(recordEndpoints.getDayRecord, {
            date: TEST_DATE,
        });
        expect(rows).toMatchObject([
            { status: 'released', collectorName: 'Victor Hale', isRestrictedRelease: true },
        ]);
    });

    barTest.for([
        { recipient: 'guardian', instruction: 'Call the school now.' },
        { recipient: 'admin', instruction: 'Call the guardians now.' },
    ] as const)(
        'alerts the $recipient once, even when retried',
        async ({ recipient, instruction }, { school, scenario }) => {
            await scenario.recordRelease(CONFIRMED);

            await scenario.recordRelease(CONFIRMED);

            expect(
                await listNotificationBodies(school, scenario[recipient], 'restricted_release'),
            ).toEqual([`${ALERT} ${instruction}`]);
        },
    );

    barTest("is marked on the guardian's ward", async ({ scenario }) => {
        await scenario.recordRelease(CONFIRMED);

        expect(await scenario.guardian.call(wardsEndpoints.listWards)).toMatchObject([
            { collectedBy: { name: 'Victor Hale', isRestricted: true } },
        ]);
    });

    barTest('is mailed to the guardian at once', async ({ server, scenario }) => {
        await scenario.recordRelease(CONFIRMED);

        await server.runSweeps();

        const mail = server.inbox.mails.find(({ to }) => to === scenario.guardian.email);
        expect(mail?.text).toContain(ALERT);
    });

    barTest('does not alert the guardian who took the child', async ({ school, scenario }) => {
        const collector = await school.addPerson('guardian', { name: 'Daniel Okafor' });
        await linkGuardian(scenario.admin, scenario.student, collector);
        await restrictPerson(school, scenario.student, collector, 'view_only');

        await scenario.recordRelease({ ...CONFIRMED, collectorName: collector.name });

        expect(await listNotificationBodies(school, collector, 'restricted_release')).toEqual([]);
    });

    barTest('is recorded while a match card is open', async ({ school, scenario }) => {
        await verifyHolder(scenario.staff, scenario.guardian);

        await scenario.recordRelease(CONFIRMED);

        expect(await school.getPickup(scenario.student)).toMatchObject({ status: 'released' });
    });

    barTest('does not leave that person on the plan when undone', async ({ school, scenario }) => {
        await scenario.recordRelease(CONFIRMED);

        await undoLastMove(scenario.admin, scenario.pickupId);

        expect(await school.getPickup(scenario.student)).toMatchObject({
            status: 'awaiting',
            fetcherId: null,
        });
    });

    barTest('does not mark the hand-over that corrects it', async ({ scenario }) => {
        await scenario.recordRelease(CONFIRMED);
        await undoLastMove(scenario.admin, scenario.pickupId);

        await scenario.recordRelease({ ...CONFIRMED, collectorName: 'Ana Ruiz' });

        const { rows } = await scenario.admin.call(recordEndpoints.getDayRecord, {
            date: TEST_DATE,
        });
        expect(rows).toMatchObject([{ collectorName: 'Ana Ruiz', isRestrictedRelease: false }]);
    });
});
