import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { attendanceEndpoints } from '../../contract/attendance';
import { dayClosingEndpoints } from '../../contract/day-closing';
import { ApiError } from '../../contract/errors';
import { createApp } from '../../src/createApp';
import { cacheStorage as androidCacheStorage } from '../../src/device/cache-storage/index.android';
import { openScreen } from '../../src/navigation/navigate';
import { advanceTime, createPhone, type Phone } from './support/phone';

async function openCloseDay(failure: ApiError | 'timeout' | 'unreachable') {
    const phone = createPhone();
    await phone.launch('admin');
    const restoreEndpoint = phone.api.fail(dayClosingEndpoints.getDayClosing, failure);
    act(() => openScreen('CloseDay'));
    await advanceTime();
    return restoreEndpoint;
}

test('a slow call shows a spinner', async () => {
    await openCloseDay('timeout');

    expect(screen.getByText('Loading the day…')).toBeOnTheScreen();
});

test('a slow call offers a retry after 10 s', async () => {
    const restoreEndpoint = await openCloseDay('timeout');
    await advanceTime(9100);
    restoreEndpoint();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('a refused call shows its message in a toast', async () => {
    await openCloseDay(new ApiError('forbidden', 'You do not have access to this.'));

    expect(screen.getByTestId('toast')).toHaveTextContent(/You do not have access to this/);
});

test('an unreachable server shows a toast', async () => {
    await openCloseDay('unreachable');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Cannot reach the server/);
});

test('a failed fetch is repeated without a tap', async () => {
    const restoreEndpoint = await openCloseDay('unreachable');
    restoreEndpoint();

    await advanceTime(10_000);

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('the offline banner shows while the socket is down', async () => {
    const phone = createPhone();
    await phone.launch('staff');

    await phone.setOnline(false);

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

test('a reconnect refetches what changed meanwhile', async () => {
    const phone = createPhone();
    await phone.launch('staff');
    await phone.setOnline(false);
    phone.state.movePickup(phone.state.students[0].pickup.id, 'clock_in');

    await phone.setOnline(true);

    expect(screen.getByLabelText('In class: 1')).toBeOnTheScreen();
});

describe('the roster at launch', () => {
    /** Resolves with the function that completes the socket's handshake. */
    async function launchWithPendingHandshake(phone: Phone, role?: 'staff') {
        const connectSpy = jest.spyOn(phone.socket, 'connect').mockImplementation(() => {});
        await phone.launch(role);
        connectSpy.mockRestore();
        return async () => {
            act(() => phone.socket.connect());
            await advanceTime();
        };
    }

    test('is fetched once', async () => {
        const phone = createPhone();
        const completeHandshake = await launchWithPendingHandshake(phone, 'staff');

        await completeHandshake();

        expect(phone.api.getInputs(attendanceEndpoints.getRoster)).toHaveLength(1);
    });

    test('includes a change made during the handshake', async () => {
        const phone = createPhone();
        await phone.launch('staff');
        const completeHandshake = await launchWithPendingHandshake(phone);
        phone.state.movePickup(phone.state.students[0].pickup.id, 'clock_in');

        await completeHandshake();

        expect(screen.getByLabelText('In class: 1')).toBeOnTheScreen();
    });

    test('loads although the handshake never completes', async () => {
        await launchWithPendingHandshake(createPhone(), 'staff');

        expect(await screen.findByLabelText('Not in yet: 2')).toBeOnTheScreen();
    });
});

describe("Android's cache storage", () => {
    const ROW_LIMIT_BYTES = 2 * 1024 * 1024;
    // The odd prefix puts a chunk boundary inside a surrogate pair.
    const LARGE_VALUE = `[${'𠮷'.repeat(300_000)}${'陈'.repeat(5_000_000)}]`;

    async function listStoredRows() {
        const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
        return entries.map(([, row]) => row!);
    }

    beforeEach(() => androidCacheStorage.setItem('cache', LARGE_VALUE));

    test('reads a large value back', async () => {
        // A failing `toBe` would print both values in full.
        expect((await androidCacheStorage.getItem('cache')) === LARGE_VALUE).toBe(true);
    });

    test('keeps every row below the limit', async () => {
        const byteCounts = (await listStoredRows()).map((row) => Buffer.byteLength(row));

        expect(Math.max(...byteCounts)).toBeLessThan(ROW_LIMIT_BYTES);
    });

    test('splits no surrogate pair', async () => {
        expect((await listStoredRows()).findIndex((row) => /\p{Surrogate}/u.test(row))).toBe(-1);
    });

    test('a shorter value leaves none of the former rows', async () => {
        await androidCacheStorage.setItem('cache', '[]');

        expect(await listStoredRows()).toEqual(['1', '[]']);
    });

    test('removing the value removes every row', async () => {
        await androidCacheStorage.removeItem('cache');

        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });
});

test('a live change of the roster survives an offline restart', async () => {
    const phone = createPhone();
    await phone.launch('staff');
    await advanceTime(2000);
    phone.state.movePickup(phone.state.students[0].pickup.id, 'clock_in');
    await advanceTime(6000);

    await phone.setOnline(false);
    await phone.launch();

    expect(screen.getByLabelText('In class: 1')).toBeOnTheScreen();
});

test('a query that is not persisted causes no write to storage', async () => {
    await createPhone().launch('admin');
    await advanceTime(2000);
    // The mock's `setItem` calls `multiSet` too.
    jest.mocked(AsyncStorage.multiSet).mockClear();

    act(() => openScreen('CloseDay'));
    await advanceTime(2000);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('the app refuses a plain-HTTP server', () => {
    const { devices, socket } = createPhone();

    expect(() => createApp({ serverUrl: 'http://school.example.org', devices, socket })).toThrow(
        'must use HTTPS',
    );
});
