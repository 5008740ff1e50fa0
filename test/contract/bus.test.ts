import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Role } from '../../contract/roles';
import { runEndpoints } from '../../contract/runs';
import { sessionEndpoints } from '../../contract/session';
import type { ApiCaller } from '../../dev/support/api-client';
import type { Clock } from '../../server/src/context';
import { addRouteWithRider } from '../support/route-setup';
import { describeContract } from './targets';

const { boardRider, dropRider, endRun, getWardRide, listDriverRuns, sendPing, startRun } =
    runEndpoints;

type Target = { callers: Record<Role, ApiCaller>; studentId: string; clock: Clock };

async function prepareRiderAction({ callers, studentId, clock }: Target) {
    const { users } = await callers.driver(sessionEndpoints.getAccount);
    const rider = await addRouteWithRider(callers.admin, users[0]!.id, studentId);
    return { ...rider, actionId: randomUUID(), deviceTime: clock.now().toISOString() };
}

describeContract((test) => {
    test('a replayed Board is a success', async ({ target }) => {
        const action = await prepareRiderAction(target);
        await target.callers.driver(boardRider, action);

        await target.callers.driver(boardRider, action);

        expect(await target.callers.driver(listDriverRuns)).toMatchObject([
            { status: 'active', riders: [{ state: 'aboard' }] },
        ]);
    });

    test('Drop before Board is a conflict', async ({ target }) => {
        const action = await prepareRiderAction(target);

        await expect(target.callers.driver(dropRider, action)).rejects.toMatchObject({
            code: 'conflict',
        });
    });

    test('End run with a child aboard is a conflict', async ({ target }) => {
        const action = await prepareRiderAction(target);
        await target.callers.driver(boardRider, action);

        await expect(
            target.callers.driver(endRun, { runId: action.runId, isVehicleChecked: true }),
        ).rejects.toMatchObject({ code: 'conflict' });
    });

    test('a ping after End run is a conflict', async ({ target }) => {
        const { runId, deviceTime: at } = await prepareRiderAction(target);
        await target.callers.driver(startRun, { runId });
        await target.callers.driver(endRun, { runId, isVehicleChecked: true });

        await expect(
            target.callers.driver(sendPing, { runId, lat: 40.7, lng: -74, at }),
        ).rejects.toMatchObject({ code: 'conflict' });
    });

    test("a guardian gets the position of their ward's bus", async ({ target }) => {
        const action = await prepareRiderAction(target);
        await target.callers.driver(boardRider, action);
        await target.callers.driver(sendPing, {
            runId: action.runId,
            lat: 40.7,
            lng: -74,
            at: action.deviceTime,
        });

        const { ride } = await target.callers.guardian(getWardRide, {
            studentId: target.studentId,
        });

        expect(ride?.run.location).toMatchObject({ lat: 40.7, lng: -74 });
    });
});
