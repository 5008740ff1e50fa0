import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from '../../components/map/MapView';
import { peopleEndpoints } from '../../contract/people';
import { runEndpoints } from '../../contract/runs';
import { addMinutes } from '../../contract/school-time';
import { getDevices } from '../../src/device/devices';
import { openScreen } from '../../src/navigation/navigate';
import { signOut } from '../../src/services/sessionLifecycle';
import { addRouteWithRider } from '../support/route-setup';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';

// Its native module cannot load in Jest.
jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: 'NativeMap',
    Marker: 'Marker',
    Polyline: 'Polyline',
}));

async function createBusPhone() {
    const phone = createPhone();
    const { people, students, clock } = phone.state;
    const callAsDriver = phone.callAs('driver');
    const { runId, pickupId } = await addRouteWithRider(
        phone.callAs('admin'),
        people.driver.user.id,
        students[0].id,
    );
    return {
        ...phone,
        runId,
        listRuns: () => callAsDriver(runEndpoints.listDriverRuns),
        startRun: () => callAsDriver(runEndpoints.startRun, { runId }),
        endRun: () => callAsDriver(runEndpoints.endRun, { runId, isVehicleChecked: true }),
        boardRider: () =>
            callAsDriver(runEndpoints.boardRider, {
                runId,
                pickupId,
                actionId: randomUUID(),
                deviceTime: clock.now().toISOString(),
            }),
    };
}

async function launchDriverOnRun() {
    const phone = await createBusPhone();
    await phone.startRun();
    await phone.launch('driver');
    await pressButton(/Continue the run/);
    return phone;
}

async function launchGuardianOnRide() {
    const phone = await createBusPhone();
    await phone.boardRider();
    await phone.launch('guardian');
    const emitLocation = (lat: number, ageMinutes = 0) => {
        const at = addMinutes(phone.state.clock.now(), -ageMinutes);
        const etas = [addMinutes(at, 8).toISOString()];
        act(() =>
            phone.socket.emitFromServer('run:location', {
                runId: phone.runId,
                lat,
                lng: -74,
                at: at.toISOString(),
                etas,
            }),
        );
    };
    return { ...phone, emitLocation };
}

// A location task outlives the app's screens, and would otherwise report into the next test.
afterEach(() => getDevices().location.stopUpdates());

describe('location sharing', () => {
    test('an app that starts during a run emits location:ping every 15 seconds', async () => {
        const phone = await launchDriverOnRun();
        await advanceTime(5000);

        await advanceTime(30_000);

        expect(
            phone.socket.sentEvents.filter(({ event }) => event === 'location:ping'),
        ).toHaveLength(3);
    });

    test('pings go over HTTPS while the socket is down', async () => {
        const phone = await launchDriverOnRun();
        act(() => phone.socket.setReachable(false));

        await advanceTime(15_000);

        expect(phone.api.getInputs(runEndpoints.sendPing)).toMatchObject([
            phone.devices.location.position,
        ]);
    });

    test('End run stops it', async () => {
        const phone = await launchDriverOnRun();
        expect(phone.devices.location.isUpdating()).toBe(true);

        await pressButton('End run');
        await pressButton('Every seat is empty');
        await advanceTime();

        expect(phone.devices.location.isUpdating()).toBe(false);
    });

    test('a ping that is refused after the run has ended stops it', async () => {
        const phone = await launchDriverOnRun();
        act(() => phone.socket.setReachable(false));
        await phone.endRun();

        await advanceTime(15_000);

        expect(phone.devices.location.isUpdating()).toBe(false);
    });

    test('a lost signal does not stop it', async () => {
        const phone = await launchDriverOnRun();

        await phone.setOnline(false);
        await advanceTime(15_000);

        expect(phone.devices.location.isUpdating()).toBe(true);
    });

    test('signing out stops it', async () => {
        const phone = await launchDriverOnRun();

        await act(signOut);

        expect(phone.devices.location.isUpdating()).toBe(false);
    });
});

describe('Board and Drop', () => {
    test("a rider's row names who may not collect them", async () => {
        const phone = await createBusPhone();
        const runs = await phone.listRuns();
        runs[0]!.riders[0]!.restrictedNames = ['Victor Hale'];
        phone.api.handle(runEndpoints.listDriverRuns, () => runs);
        await phone.launch('driver');

        await pressButton(/Open today’s run/);

        expect(screen.getByText('Victor Hale may not collect')).toBeOnTheScreen();
    });

    test('a double tap on Board does not drop the child', async () => {
        const phone = await launchDriverOnRun();

        await pressButton('Board Maya Okafor');
        await pressButton('Drop Maya Okafor');

        expect(phone.state.students[0].pickup.status).toBe('on_bus');
    });

    test('a child boarded offline can be dropped after a restart with no signal', async () => {
        const phone = await launchDriverOnRun();
        await phone.setOnline(false);
        await pressButton('Board Maya Okafor');

        await phone.launch();
        await pressButton(/Continue the run/);
        await pressButton('Drop Maya Okafor');
        await phone.setOnline(true);

        expect(phone.state.students[0].pickup.status).toBe('arrived_home');
    });

    test('an accepted Board stays on the list when the refetch fails', async () => {
        const phone = await launchDriverOnRun();
        phone.api.fail(runEndpoints.listDriverRuns, 'unreachable');

        await pressButton('Board Maya Okafor');
        await advanceTime(2000);

        expect(screen.getByRole('button', { name: 'Drop Maya Okafor' })).toBeEnabled();
    });
});

test("one tap on the driver's home reports a delay", async () => {
    const phone = await createBusPhone();
    await phone.launch('driver');

    await pressButton('Running 15 min late');

    expect(phone.api.getInputs(runEndpoints.reportDelay)).toMatchObject([{ delayMinutes: 15 }]);
});

describe("a guardian's view", () => {
    test('after 90 seconds without a ping, the age shows and the countdown goes', async () => {
        const phone = await launchGuardianOnRide();
        await screen.findByText('Live location unavailable');
        phone.emitLocation(40.7);
        expect(screen.getByText('About 8 min to Oak Street')).toBeOnTheScreen();

        await advanceTime(92_000);

        expect(screen.getByText(/^Last seen 9\d sec ago$/)).toBeOnTheScreen();
        expect(screen.queryByText(/min to Oak Street/)).toBeNull();
    });

    test('an older position does not move the marker back', async () => {
        const phone = await launchGuardianOnRide();
        act(() => openScreen('WardDetail', { studentId: phone.state.students[0].id }));
        await screen.findByTestId('ward-bus');

        phone.emitLocation(40.709);
        phone.emitLocation(40.701, 5);

        expect(screen.getByText('Vehicle: 40.709, -74')).toBeOnTheScreen();
    });
});

describe("the office's screens", () => {
    async function launchAdmin(screenName: 'Runs' | 'Routes') {
        const phone = await createBusPhone();
        phone.api.handle(peopleEndpoints.listPeople, () => []);
        await phone.boardRider();
        await phone.launch('admin');
        act(() => openScreen(screenName));
        return phone;
    }

    test('a run shows who is on board', async () => {
        await launchAdmin('Runs');

        await pressButton(/Route 7/);

        expect(screen.getByRole('button', { name: 'Take back Maya Okafor' })).toBeOnTheScreen();
    });

    test("an edited stop shows on the route's map", async () => {
        await launchAdmin('Routes');
        await pressButton(/Route 7/);
        await pressButton('Edit route');

        await pressButton('Edit Oak Street');
        await fillField('Position', '40.72° N, 74.01° W');
        await pressButton('Done');
        await pressButton('Save route');
        await advanceTime();

        expect(screen.getByText('Bus route')).toBeOnTheScreen();
        expect(screen.getByText('Oak Street: 40.72, -74.01')).toBeOnTheScreen();
    });

    test('a new stop says so when the device may not be located', async () => {
        const phone = await launchAdmin('Routes');
        phone.devices.location.isPermitted = false;
        await pressButton('Add route');
        await pressButton('Add stop');

        await pressButton('Use where I am now');

        expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
    });
});

test("with no Android maps key, only iOS shows the vehicle on the device's map", () => {
    const location = { lat: 40.7, lng: -74, at: '2027-02-03T20:00:00Z', etas: [] };
    render(<MapView kind="bus" stops={[]} location={location} />);

    fireEvent(screen.getByLabelText(/^Route map/), 'layout', {
        nativeEvent: { layout: { width: 300 } },
    });

    expect(screen.getByTestId('map-pin-vehicle')).toBeOnTheScreen();
    expect(screen.root.findAllByType('NativeMap' as never)).toHaveLength(
        Platform.OS === 'ios' ? 1 : 0,
    );
});
