import pMap from 'p-map';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { carLineEndpoints } from '../../../contract/car-line';
import { groupBy } from '../../../contract/collections';
import { dayClosingEndpoints } from '../../../contract/day-closing';
import { sortNewestFirst } from '../../../contract/paging';
import { PICKUP_MOVES } from '../../../contract/pickup-status';
import { toInstant } from '../../../contract/school-time';
import { getPickupStatusLabel } from '../../../contract/status-labels';
import { sql } from '../../../server/src/database/database';
import { buildStatusBreakdown } from '../../../src/utils/rosterCounts';
import { listMoves } from '../../support/attendance-scenarios';
import { listFeed } from '../../support/communication-scenarios';
import { TEST_DATE, TEST_TIMEZONE } from '../../support/test-clock';
import { startTestServer, type TestServer } from '../../support/test-server';
import { runAfternoon, type Afternoon } from './afternoon';
import { isDeparture } from './audience';
import { JOURNEYS, STUDENT_COUNT } from './journeys';
import { CONCURRENCY } from './population';

const SIMULATION_TIMEOUT_MS = 300_000;

let server: TestServer;
let afternoon: Afternoon;

beforeAll(async () => {
    server = await startTestServer();
    afternoon = await runAfternoon(server);
}, SIMULATION_TIMEOUT_MS);

afterAll(() => server.stop());

function listRecordRows(studentId: string) {
    return afternoon.snapshots.at(-1)!.recordRows.filter((row) => row.studentId === studentId);
}

test('the afternoon has 700 students and every journey', () => {
    const journeys = new Set(afternoon.families.map(({ journey }) => journey));

    expect(afternoon.snapshots.at(-1)!.recordRows).toHaveLength(STUDENT_COUNT);
    expect(journeys).toEqual(new Set(Object.keys(JOURNEYS)));
});

test('each child has exactly one outcome, that of their journey', () => {
    for (const { journey, students } of afternoon.families) {
        for (const { id, name } of students) {
            const { method } = JOURNEYS[journey];
            expect(listRecordRows(id), `${name} (${journey})`).toMatchObject([{ method }]);
        }
    }
});

test('each child made the moves of their journey once and in order', async () => {
    for (const { journey, students } of afternoon.families) {
        for (const { name, pickupId } of students) {
            const moves = await listMoves(afternoon.school, pickupId);
            expect(moves, `${name} (${journey})`).toEqual(JOURNEYS[journey].moves);
        }
    }
});

test('each child in a car left with their own guardian', () => {
    const families = afternoon.listFamilies('car', 'club', 'approved_late_change');

    for (const { primaryGuardian, gate, studentIds } of families) {
        for (const row of studentIds.flatMap(listRecordRows)) {
            expect(row).toMatchObject({ collectorName: primaryGuardian.name, gate: gate.name });
        }
    }
});

test("the offline phone's boardings keep their original time", () => {
    const rows = afternoon.offlineRiders.flatMap(({ studentId }) => listRecordRows(studentId));

    expect(new Set(rows.map(({ releasedAt }) => releasedAt))).toEqual(
        new Set([toInstant(TEST_DATE, '15:00', TEST_TIMEZONE).toISOString()]),
    );
});

test("the office's live counts equal the record after every stage", () => {
    for (const { time, officeRows, recordRows } of afternoon.snapshots) {
        const officeGroups = buildStatusBreakdown(officeRows).groups;
        const recordGroups = groupBy(recordRows, (row) =>
            getPickupStatusLabel(row.status, row.outcome),
        );

        expect(new Map(officeGroups.map(({ label, rows }) => [label, rows.length])), time).toEqual(
            new Map([...recordGroups].map(([label, rows]) => [label, rows.length])),
        );
    }
});

test('each connected guardian got each status change once and in order', () => {
    for (const { family, guardian, getPayloads } of afternoon.phones) {
        const updatesByStudentId = groupBy(
            getPayloads('pickup:update'),
            (update) => update.studentId,
        );
        const updates = JOURNEYS[family.journey].moves.map((move) =>
            expect.objectContaining({ status: PICKUP_MOVES[move].to }),
        );

        expect(updatesByStudentId, guardian.name).toEqual(
            new Map(family.studentIds.map((studentId) => [studentId, updates])),
        );
    }
});

test('each connected guardian got each notification of their feed once', async () => {
    const feeds = await pMap(afternoon.phones, ({ guardian }) => listFeed(guardian), CONCURRENCY);

    afternoon.phones.forEach(({ guardian, notifications }, index) => {
        const receivedBodies = sortNewestFirst(notifications).map(({ body }) => body);
        const distinctBodies = new Set(feeds[index]!.map(({ body }) => body));
        expect(receivedBodies, guardian.name).toEqual([...distinctBodies]);
    });
});

test('only the two guardians of the emergency got its alert', () => {
    const alertedIds = afternoon.phones
        .flatMap(({ notifications }) => notifications)
        .filter(({ kind }) => kind === 'emergency')
        .map(({ userId }) => userId);
    const { guardians } = afternoon.listFamilies('emergency')[0]!;

    expect(alertedIds.sort()).toEqual(guardians.map(({ id }) => id).sort());
});

test('a guardian with a closed app was mailed each departure once', async () => {
    await expect.poll(() => server.database.query(sql`SELECT FROM pgboss.job`)).toEqual([]);
    const families = afternoon.families.filter(({ isAppOpen }) => !isAppOpen);

    for (const guardian of families.flatMap(({ guardians }) => guardians)) {
        const departures = (await listFeed(guardian)).filter(isDeparture);
        const mailedLines = server.inbox.mails
            .filter(({ to }) => to === guardian.email)
            .flatMap(({ text }) => text.match(/^Student .+$/gm) ?? []);
        expect(mailedLines.sort(), guardian.name).toEqual(
            departures.map(({ body }) => body).sort(),
        );
    }
});

test('no car is left in a line', async () => {
    const { entries } = await afternoon.admin.call(carLineEndpoints.getCarLine);

    expect(entries).toEqual([]);
});

test('no child is left to resolve before closing the day', async () => {
    const closing = await afternoon.admin.call(dayClosingEndpoints.getDayClosing, {
        date: TEST_DATE,
    });

    expect(closing).toMatchObject({ pickupCount: STUDENT_COUNT, unresolvedPickups: [] });
});
