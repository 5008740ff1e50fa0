import pMap from 'p-map';
import type { RosterRow } from '../../../contract/attendance';
import { recordEndpoints, type RecordRow } from '../../../contract/record';
import { toInstant } from '../../../contract/school-time';
import { TEST_DATE, TEST_TIMEZONE } from '../../support/test-clock';
import type { TestServer } from '../../support/test-server';
import { connectAudience } from './audience';
import { decideLateChanges, enterPlans, takeAttendance } from './before-bell';
import { startDriverPhone } from './buses';
import { releaseByEmergency, releaseToPickers, runCarLines, signOutWalkers } from './gates';
import { addPopulation } from './population';

export type Afternoon = Awaited<ReturnType<typeof runAfternoon>>;
type Snapshot = { time: string; officeRows: RosterRow[]; recordRows: RecordRow[] };

export async function runAfternoon(server: TestServer) {
    const population = await addPopulation(await server.addSchool());
    const { admin, gates, buses, listFamilies } = population;
    const { office, phones, flushEvents } = await connectAudience(server, population);
    const snapshots: Snapshot[] = [];

    /** Runs `tasks` concurrently with the clock frozen at `time`, then takes a snapshot. */
    async function runStage(time: string, ...tasks: (() => Promise<unknown>)[]) {
        server.clock.freezeAt(toInstant(TEST_DATE, time, TEST_TIMEZONE));
        await server.runSweeps();
        await Promise.all(tasks.map((runTask) => runTask()));
        await flushEvents();
        const { rows } = await admin.call(recordEndpoints.getDayRecord, { date: TEST_DATE });
        snapshots.push({ time, officeRows: office.listLiveRows(), recordRows: rows });
    }

    await runStage('09:10', () => enterPlans(population));
    await runStage('09:30', () => takeAttendance(population));
    await runStage('14:30', () => decideLateChanges(population));

    const driverPhones = await pMap(buses, (bus) => startDriverPhone(server, bus));
    const offlinePhone = driverPhones[0]!;
    offlinePhone.disconnect();
    await runStage(
        '15:00',
        () => runCarLines(gates, listFamilies('car', 'approved_late_change')),
        () => pMap(driverPhones, (phone) => phone.boardRiders()),
        () => signOutWalkers(listFamilies('walk')),
        () => releaseToPickers(listFamilies('one_time_picker')),
        () => releaseByEmergency(listFamilies('emergency')),
    );
    await runStage('15:10', () => pMap(driverPhones, (phone) => phone.serveStop(1)));
    await runStage('15:20', () => pMap(driverPhones, (phone) => phone.serveStop(2)));
    await runStage('15:25', async () => {
        await offlinePhone.replayQueue();
        await pMap(buses, (bus) => bus.endRun());
    });
    await runStage('16:30', () => runCarLines(gates, listFamilies('club')));
    // The last releases become due for their e-mail cover.
    await runStage('16:45');

    return { ...population, phones, snapshots, offlineRiders: offlinePhone.riders };
}
