import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { dayClosingEndpoints } from '../../contract/day-closing';
import { ApiError } from '../../contract/errors';
import { createApp } from '../../src/createApp';
import { openScreen } from '../../src/navigation/navigate';
import { advanceTime, createPhone } from './support/phone';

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
    jest.mocked(AsyncStorage.setItem).mockClear();

    act(() => openScreen('CloseDay'));
    await advanceTime(2000);

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('the app refuses a plain-HTTP server', () => {
    const { devices, socket } = createPhone();

    expect(() => createApp({ serverUrl: 'http://school.example.org', devices, socket })).toThrow(
        'must use HTTPS',
    );
});
