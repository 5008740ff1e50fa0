import { expect } from 'vitest';
import { runEndpoints } from '../../../contract/runs';
import { addBus } from '../../support/bus-scenarios';
import { arrangeMode } from '../../support/family-scenarios';
import { raiseEmergency, restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';

test("a driver gets a barred person's name and not the note", async ({ school }) => {
    const { driver, addRider } = await addBus(school);
    await restrictPerson(school, await addRider(), { name: 'Victor Hale' });

    const runs = await driver.call(runEndpoints.listDriverRuns);

    expect(runs).toMatchObject([{ riders: [{ restrictedNames: ['Victor Hale'] }] }]);
    expect(JSON.stringify(runs)).not.toContain('Court order');
});

test('a child who is taken back loses the plan of a guardian barred meanwhile', async ({
    school,
}) => {
    const { admin, runId, addRider, boardRider } = await addBus(school);
    const rider = await addRider();
    await arrangeMode(rider.guardian, rider, 'bus');
    await boardRider(rider);
    await restrictPerson(school, rider, rider.guardian);

    await admin.call(runEndpoints.takeBackRider, { runId, pickupId: rider.pickupId });

    expect(await school.getPickup(rider)).toMatchObject({ planSource: 'default' });
});

test('a rider under an emergency cannot be boarded', async ({ school }) => {
    const { admin, addRider, boardRider } = await addBus(school);
    const rider = await addRider();

    await raiseEmergency(admin, rider);

    await expect(boardRider(rider)).rejects.toThrow('is going home another way today');
});
