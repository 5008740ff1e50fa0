import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { recordEndpoints } from '../../../contract/record';
import type { BuiltStudent, Person } from '../../../dev/support/school-builder';
import { undoLastMove } from '../../support/attendance-scenarios';
import { arrangePicker, assignBus, moveStudent } from '../../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    releaseFamily,
    verifyPin,
} from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test as baseTest } from '../fixtures';

const TODAY = { fromDate: TEST_DATE, toDate: TEST_DATE };

const test = baseTest.extend<{ admin: Person }>({
    admin: async ({ school }, provide) => provide(await school.addPerson('admin')),
});

async function getRecord(admin: Person, student: BuiltStudent) {
    const { record } = await admin.call(recordEndpoints.getPickupRecord, {
        date: TEST_DATE,
        studentId: student.id,
    });
    return record;
}

async function exportRows(admin: Person, studentId?: string) {
    const { bytes } = await admin.call(recordEndpoints.exportRecord, { ...TODAY, studentId });
    return parse<Record<string, string>>(bytes, { columns: true, bom: true });
}

describe('the record', () => {
    test('says who collected, on whose authority, how, where and by whom', async ({
        server,
        school,
        admin,
    }) => {
        const { staff, guardian, student } = await addAwaitingStudent(server, school);
        const fetcherId = await arrangePicker(admin, [student], { guardianId: guardian.id });

        await releaseFamily(staff, guardian, { fetcherId });

        expect(await getRecord(admin, student)).toMatchObject({
            collectorName: 'Ana Ruiz',
            authorisedByName: guardian.name,
            enteredByName: admin.name,
            method: 'pin',
            gate: 'Front gate',
            releasedByName: staff.name,
        });
    });

    test('names the route of a child who boarded', async ({ server, school, admin }) => {
        const { student } = await addAwaitingStudent(server, school);
        await assignBus(school, student);

        await moveStudent(school, student, 'board');

        expect(await getRecord(admin, student)).toMatchObject({
            method: 'bus',
            collectorRelation: 'Route 7',
        });
    });

    test('names no collector after the release is undone', async ({ server, school, admin }) => {
        const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
        await releaseFamily(staff, guardian);

        await undoLastMove(staff, pickupId);

        expect(await getRecord(admin, student)).toMatchObject({
            method: null,
            collectorName: null,
        });
    });

    test('keeps a failed attempt that named no child', async ({ server, school, admin }) => {
        const { staff } = await addAwaitingStudent(server, school);

        await verifyPin(staff, '000000');

        const { unattributedAttempts } = await admin.call(recordEndpoints.getDayRecord, {
            date: TEST_DATE,
        });
        expect(unattributedAttempts).toMatchObject([
            {
                pickupId: null,
                staffId: staff.id,
                staffName: staff.name,
                success: false,
                refusal: 'wrong_pin',
            },
        ]);
    });
});

describe('the CSV export', () => {
    test('includes failed attempts and corrections', async ({ server, school, admin }) => {
        const { staff, student, pickupId } = await addAwaitingStudent(server, school);
        await verifyPin(staff, '000000', student);
        await undoLastMove(staff, pickupId);

        expect(await exportRows(admin)).toMatchObject([
            {
                'Failed attempts': 'Wrong PIN at 15:05 (Sam Whitfield)',
                Corrections: 'Clock-in undone at 15:05 (Sam Whitfield): Tapped by mistake',
            },
        ]);
    });

    test('keeps any name as text in a spreadsheet', async ({ school, admin }) => {
        await fc.assert(
            fc.asyncProperty(
                fc.constantFrom('=', '+', '-', '@'),
                fc.string(),
                async (prefix, suffix) => {
                    const student = await school.addStudent({ name: prefix + suffix });

                    expect(await exportRows(admin, student.id)).toMatchObject([
                        { Student: `'${student.name}` },
                    ]);
                },
            ),
            { numRuns: 15 },
        );
    });

    test('refuses a range past the limit', async ({ admin }) => {
        const range = { fromDate: '2027-01-01', toDate: '2027-02-01' };

        await expect(admin.call(recordEndpoints.exportRecord, range)).rejects.toThrow(
            'Choose at most 31 days.',
        );
    });
});

test("a day's report gives its length, median wait and late pickups", async ({
    server,
    school,
    admin,
}) => {
    const { staff, classId } = await addAwaitingStudent(server, school);
    for (const time of ['15:06', '15:12', '15:45']) {
        server.clock.setTime(time);
        server.clock.freezeAt();
        const guardian = await school.addPerson('guardian');
        await addAwaitingSibling(school, { staff, guardian, classId });
        await releaseFamily(staff, guardian);
    }
    await server.runSweeps();

    expect(await admin.call(recordEndpoints.listDayReports, TODAY)).toEqual([
        {
            date: TEST_DATE,
            handOverCount: 3,
            dismissalMinutes: expect.closeTo(12),
            medianWaitMinutes: expect.closeTo(12),
            lateCount: 2,
        },
    ]);
});
