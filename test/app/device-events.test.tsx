import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, renderHook, screen } from '@testing-library/react-native';
import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { runEndpoints } from '../../contract/runs';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import { showToast } from '../../src/services/toasts';
import { addRouteWithRider } from '../support/route-setup';
import { advanceTime, createPhone, pressButton, setAppState } from './support/phone';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));

async function setNetworkType(type: 'wifi' | 'cellular') {
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    await act(async () => listener({ type, isConnected: true } as NetInfoState));
}

describe('a socket that looks connected', () => {
    async function launchWithConnectListener() {
        const phone = createPhone();
        await phone.launch('guardian');
        await setNetworkType('wifi');
        const handleConnect = jest.fn();
        phone.socket.on('connect', handleConnect);
        return handleConnect;
    }

    test.each([
        ['is reopened after a minute in the background', 60_000, 1],
        ['is kept after two seconds in the background', 2000, 0],
    ])('%s', async (_title, durationMs, expectedConnectCount) => {
        const handleConnect = await launchWithConnectListener();

        await setAppState('background');
        jest.setSystemTime(Date.now() + durationMs);
        await setAppState('active');

        expect(handleConnect).toHaveBeenCalledTimes(expectedConnectCount);
    });

    test.each([
        ['is reopened after a move from Wi-Fi to cellular', 'cellular', 1],
        ['is kept when the same network is reported again', 'wifi', 0],
    ] as const)('%s', async (_title, networkType, expectedConnectCount) => {
        const handleConnect = await launchWithConnectListener();

        await setNetworkType(networkType);

        expect(handleConnect).toHaveBeenCalledTimes(expectedConnectCount);
    });
});

test('location sharing starts when a driver returns from allowing it in Settings', async () => {
    const phone = createPhone();
    const { people, students } = phone.state;
    const { location } = phone.devices;
    const { runId } = await addRouteWithRider(
        phone.callAs('admin'),
        people.driver.user.id,
        students[0].id,
    );
    await phone.callAs('driver')(runEndpoints.startRun, { runId });
    const startUpdates = jest.spyOn(location, 'startUpdates').mockResolvedValue();
    location.isPermitted = false;
    await phone.launch('driver');

    location.isPermitted = true;
    await setAppState('active');

    expect(startUpdates).toHaveBeenCalledTimes(1);
});

test.each([
    ['is requested again after a one-time grant has lapsed', true, 1],
    ['is not requested once it is blocked', false, 0],
])('the camera permission %s', (_title, canAskAgain, expectedRequestCount) => {
    const permission = { status: 'denied', granted: false, canAskAgain } as PermissionResponse;
    const requestPermission = jest.fn();
    jest.mocked(useCameraPermissions).mockReturnValue([permission, requestPermission, jest.fn()]);

    renderHook(useCameraPermission);

    expect(requestPermission).toHaveBeenCalledTimes(expectedRequestCount);
});

test('the tab bar is hidden while the keyboard is open', async () => {
    await createPhone().launch('staff');
    const tab = screen.getByRole('tab', { name: 'Roster' });
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const endCoordinates = { screenX: 0, screenY: 360, width: 360, height: 280 };

    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

    expect(tab).not.toBeOnTheScreen();
});

test("times are shown on a device that knows the school's time zone by its former name", async () => {
    const { DateTimeFormat } = Intl;
    const constructorSpy = jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation((locale, options) => {
            if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Unknown timeZone');
            return new DateTimeFormat(locale, options);
        });
    const phone = createPhone();
    phone.state.school.timezone = 'Asia/Kolkata';

    await phone.launch('guardian');
    constructorSpy.mockRestore();

    expect(screen.getByRole('button', { name: /^Maya Okafor/ })).toHaveTextContent(
        /Dismissal at 1:30/,
    );
});

describe('a screen reader', () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
    const listAnnouncements = () => announce.mock.calls.map(([message]) => message);

    beforeEach(() => announce.mockClear());

    test('announces a toast once', async () => {
        await createPhone().launch();

        act(() => showToast('success', 'Saved'));
        await advanceTime();

        expect(listAnnouncements()).toEqual(['Saved']);
    });

    test('announces a lost connection', async () => {
        const phone = createPhone();
        await phone.launch('guardian');

        await phone.setOnline(false);

        expect(listAnnouncements()).toEqual(['You are offline']);
    });

    test("announces a field's error with its label", async () => {
        await createPhone().launch();

        await pressButton('Send me a code');

        expect(listAnnouncements()).toEqual([expect.stringMatching(/^E-mail address: Enter/)]);
    });
});
