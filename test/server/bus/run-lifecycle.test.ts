import { describe, expect } from 'vitest';
import { runEndpoints } from '../../../contract/runs';
import { undoLastMove } from '../../support/attendance-scenarios';
import { addBus, addBusWithRiderAboard } from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { test } from '../fixtures';

describe('End run', () => {
    test('it is refused while a child is aboard', async ({ school }) => {
        const { bus } = await addBusWithRiderAboard(school);

        await expect(bus.endRun()).rejects.toThrow(
            'The run cannot end with Maya Okafor still on board.',
        );
    });

    test('it is refused without the check of every seat', async ({ school }) => {
        const { driver, runId, startRun } = await addBus(school);
        await startRun();

        await expect(
            driver.call(runEndpoints.endRun, { runId, isVehicleChecked: false as never }),
        ).rejects.toThrow('Check every seat');
    });

    test('a concurrent Board leaves the run active', async ({ school }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();
        await bus.startRun();

        await Promise.allSettled([bus.boardRider(rider), bus.endRun()]);

        expect(await bus.getRun()).toMatchObject({
            status: 'active',
            riders: [{ state: 'aboard' }],
        });
    });

    test('undoing a Drop afterwards makes the run active again', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        await bus.dropRider(rider);
        await bus.endRun();

        await undoLastMove(bus.driver, rider.pickupId);

        expect(await bus.getRun()).toMatchObject({
            status: 'active',
            riders: [{ state: 'aboard' }],
        });
    });
});

describe('a delay', () => {
    test('it is told once to the guardian of siblings who have not boarded yet', async ({
        school,
    }) => {
        const { driver, runId, addRider } = await addBus(school);
        const { guardian } = await addRider();
        await addRider({ name: 'Leo Okafor', guardians: [guardian] });

        await driver.call(runEndpoints.reportDelay, { runId, delayMinutes: 10 });
        await driver.call(runEndpoints.reportDelay, { runId, delayMinutes: 10 });

        expect(await listNotificationBodies(school, guardian, 'bus_delay')).toEqual([
            'Route 7 is running about 10 minutes late.',
        ]);
    });

    test('it is not told to the guardian of a child who is home', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        await bus.dropRider(rider);

        await bus.driver.call(runEndpoints.reportDelay, { runId: bus.runId, delayMinutes: 10 });

        expect(await listNotificationBodies(school, rider.guardian, 'bus_delay')).toEqual([]);
    });
});
