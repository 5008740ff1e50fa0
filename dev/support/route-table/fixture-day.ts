import { getRandomValues, randomUUID } from 'node:crypto';
import { attendanceEndpoints } from '../../../contract/attendance';
import { busRouteEndpoints, type StopFields } from '../../../contract/bus-routes';
import { carLineEndpoints } from '../../../contract/car-line';
import { correctionEndpoints } from '../../../contract/corrections';
import { emergenciesEndpoints } from '../../../contract/emergencies';
import { fetchersEndpoints } from '../../../contract/fetchers';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import { drawPinCandidates, passesEndpoints } from '../../../contract/passes';
import { plansEndpoints } from '../../../contract/plans';
import { runEndpoints } from '../../../contract/runs';
import { verificationEndpoints } from '../../../contract/verification';
import { sql } from '../../../server/src/database/database';
import { requireFound } from '../../../server/src/http/errors';
import type { FixturePeople } from './fixture-people';

export const FIXTURE_GATE = 'Front gate';

type FixtureRoute = { routeId: string; runId: string; stop: StopFields };
type GateRecords = {
    passId: string;
    pin: string;
    code: string;
    verificationId: string;
    attemptId: string;
};

export type FixtureDay = GateRecords & {
    route: FixtureRoute;
    /** Under way with nobody aboard, so that it can end. */
    emptyRoute: FixtureRoute;
    /** Not started, so that it can be deleted. */
    idleRoute: FixtureRoute;
    /** A move that the guardian may undo. */
    absenceEventId: number;
    fetcherId: string;
    lateChangeId: string;
    planChangedAt: string | null;
    entryId: string;
    emergency: { id: string; fetcherId: string };
};

function buildAction({ school }: FixturePeople): { actionId: string; deviceTime: string } {
    return { actionId: randomUUID(), deviceTime: school.context.clock.now().toISOString() };
}

async function addRoute({ admin, driver, tag }: FixturePeople): Promise<FixtureRoute> {
    const routeId = randomUUID();
    const stop = { stopId: randomUUID(), label: `Stop ${tag}`, lat: 40.71, lng: -74 };
    await admin.call(busRouteEndpoints.saveRoute, {
        routeId,
        name: `Route ${tag}`,
        kind: 'bus',
        driverId: driver.id,
        vehicle: 'Bus 12',
        stops: [stop],
    });
    const runs = await driver.call(runEndpoints.listDriverRuns);
    const runId = requireFound(runs.find((run) => run.routeId === routeId)?.id, 'run');
    return { routeId, runId, stop };
}

async function addRiders(
    people: FixturePeople,
    { routeId, runId, stop }: FixtureRoute,
): Promise<void> {
    const { admin, driver, children } = people;
    const studentIds = [children.aboard.id, children.scheduled.id];
    await admin.call(busRouteEndpoints.assignRiders, { routeId, stopId: stop.stopId, studentIds });
    const { pickupId } = children.aboard;
    await driver.call(runEndpoints.boardRider, { runId, pickupId, ...buildAction(people) });
}

/** Returns the id of the fetcher who collects two of the children. */
async function addPlans({ school, guardian, children, tag }: FixturePeople): Promise<string> {
    const fetcherId = randomUUID();
    const date = school.getToday();
    const studentIds = [children.verified.id, children.released.id];
    await guardian.call(fetchersEndpoints.saveFetcher, {
        fetcherId,
        studentIds,
        name: `Ruth ${tag}`,
        relation: 'Grandmother',
        kind: 'approved',
    });
    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds,
        date,
        mode: 'fetcher',
        fetcherId,
    });
    await guardian.call(plansEndpoints.giveWalkerConsent, { studentId: children.walker.id });
    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [children.walker.id],
        date,
        mode: 'walk',
    });
    await guardian.call(plansEndpoints.reportAbsence, { studentIds: [children.absent.id], date });
    return fetcherId;
}

/** The school has a change cut-off only for the duration of this request. */
async function addLateChange({
    school,
    admin,
    guardian,
    children,
}: FixturePeople): Promise<string> {
    const setCutoff = (time: string | null): Promise<unknown> =>
        school.context.database.query(
            sql`UPDATE schools SET change_cutoff_time = ${time} WHERE id = ${school.id}`,
        );
    const studentId = children.scheduled.id;
    await setCutoff('00:00');
    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [studentId],
        date: school.getToday(),
        mode: 'guardian',
    });
    await setCutoff(null);
    const changes = await admin.call(lateChangesEndpoints.listLateChanges);
    return requireFound(changes.find((change) => change.studentId === studentId)?.id, 'change');
}

/** Releases one of the fetcher's children, and leaves a match card open for the other. */
async function addGateVisits(
    { school, staff, guardian, children }: FixturePeople,
    fetcherId: string,
): Promise<GateRecords> {
    const date = school.getToday();
    const pinCandidates = drawPinCandidates(getRandomValues);
    const { passId, pin } = await guardian.call(passesEndpoints.issuePass, {
        passId: randomUUID(),
        date,
        fetcherId,
        pinCandidates,
    });
    const { days } = await guardian.call(passesEndpoints.listSharedPasses, { fetcherId, date });
    const code = requireFound(days[0]?.pass?.code, 'pass');

    async function scanPass(): Promise<string> {
        const result = await staff.call(verificationEndpoints.verifyQr, { code });
        return requireFound(
            result.outcome === 'matched' ? result.card.verificationId : null,
            'match card',
        );
    }

    await staff.call(verificationEndpoints.releasePickups, {
        verificationId: await scanPass(),
        pickupIds: [children.released.pickupId],
    });
    const [wrongPin = ''] = pinCandidates.filter((candidate) => candidate !== pin);
    const miss = await staff.call(verificationEndpoints.verifyPin, { pin: wrongPin });
    const attemptId = requireFound(
        miss.outcome === 'refused' ? miss.unassignedAttemptId : null,
        'attempt',
    );
    return { passId, pin, code, attemptId, verificationId: await scanPass() };
}

async function addCarLineEntry({ staff, guardian, children }: FixturePeople): Promise<string> {
    await guardian.call(carLineEndpoints.joinCarLine, {
        gate: FIXTURE_GATE,
        studentIds: [children.verified.id],
    });
    const { entries } = await staff.call(carLineEndpoints.getCarLine);
    return requireFound(entries.find(({ holderName }) => holderName === guardian.name)?.id, 'car');
}

export async function addFixtureDay(people: FixturePeople): Promise<FixtureDay> {
    const { school, staff, driver, guardian, children, tag } = people;
    const emptyRoute = await addRoute(people);
    await driver.call(runEndpoints.startRun, { runId: emptyRoute.runId });
    const route = await addRoute(people);
    await addRiders(people, route);
    const fetcherId = await addPlans(people);
    const [correction] = await guardian.call(correctionEndpoints.listCorrections, {
        pickupId: children.absent.pickupId,
    });
    const presentChildren = [
        children.verified,
        children.released,
        children.emergency,
        children.walker,
    ];
    const pickupIds = presentChildren.map(({ pickupId }) => pickupId);
    await staff.call(attendanceEndpoints.clockIn, { pickupIds, ...buildAction(people) });
    return {
        ...(await addGateVisits(people, fetcherId)),
        route,
        emptyRoute,
        idleRoute: await addRoute(people),
        absenceEventId: requireFound(correction, 'correction').eventId,
        fetcherId,
        lateChangeId: await addLateChange(people),
        planChangedAt: (await school.getPickup(children.verified)).planChangedAt,
        entryId: await addCarLineEntry(people),
        emergency: await staff.call(emergenciesEndpoints.raiseEmergency, {
            emergencyId: randomUUID(),
            studentId: children.emergency.id,
            reason: `Reason ${tag}`,
            fetcherName: `Joseph ${tag}`,
            fetcherRelation: 'Uncle',
        }),
    };
}
