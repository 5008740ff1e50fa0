import { startServer } from '../../server/src/server';
import { addClassroom, clockIn } from '../support/attendance-scenarios';
import { getWardCard } from './pages/family';
import { buildStorageState, expect, test } from './support/fixtures';

// A server drops its sockets after a peer stops, so this test must not use the shared one.
test.use({ serverEnvironment: {} });

test('The app catches up by itself after a server restart', async ({
    server,
    school,
    openDevice,
}) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const startPeer = (PORT: number) =>
        startServer({ ...server.context, settings: { ...server.context.settings, PORT } });
    const peer = await startPeer(0);
    const peerUrl = `http://127.0.0.1:${peer.port}`;
    const page = await openDevice({ storageState: await buildStorageState(peerUrl, guardian) });
    await page.goto(peerUrl);
    const wardCard = getWardCard(page, student.name);
    await expect(wardCard).toContainText('Scheduled');

    await peer.stop();
    await expect(page.getByText('You are offline')).toBeVisible();
    await clockIn(school, teacher, [student]);
    const restartedPeer = await startPeer(peer.port);

    await expect.soft(wardCard).toContainText('Clocked in');
    await expect.soft(page.getByText('You are offline')).toBeHidden();
    await restartedPeer.stop();
});
