import { locationPingEvent, runEndpoints, type RiderAction } from '../../../contract/runs';
import type { Bus } from '../../support/bus-scenarios';
import type { TestServer } from '../../support/test-server';

type RiderEndpoint = typeof runEndpoints.boardRider | typeof runEndpoints.dropRider;

/** Starts the run, and works from the rider list that the server gives the driver. */
export async function startDriverPhone(server: TestServer, bus: Bus) {
    const { driver, runId } = bus;
    await bus.startRun();
    const { riders, stops } = (await driver.call(runEndpoints.listDriverRuns))[0]!;
    const { socket, emitEvent } = await server.connectSocket(driver);
    const queuedActions: { endpoint: RiderEndpoint; input: RiderAction }[] = [];

    async function sendAction(endpoint: RiderEndpoint, rider: { pickupId: string }) {
        const input = bus.buildAction(rider);
        if (socket.connected) await driver.call(endpoint, input);
        else queuedActions.push({ endpoint, input });
    }

    return {
        riders,
        disconnect: () => socket.disconnect(),
        async boardRiders() {
            for (const rider of riders) await sendAction(runEndpoints.boardRider, rider);
        },
        async serveStop(stopIndex: number) {
            const { id, lat, lng } = stops[stopIndex]!;
            const at = server.clock.now().toISOString();
            if (socket.connected) await emitEvent(locationPingEvent, { runId, lat, lng, at });
            for (const rider of riders.filter(({ stopId }) => stopId === id)) {
                await sendAction(runEndpoints.dropRider, rider);
            }
        },
        /** Sends each action twice, as a phone does when the first reply is lost. */
        async replayQueue() {
            for (const { endpoint, input } of queuedActions.splice(0)) {
                await driver.call(endpoint, input);
                await driver.call(endpoint, input);
            }
        },
    };
}
