import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';
import type { Role } from '../../../contract/roles';
import { createApiCaller } from '../../../dev/support/api-client';
import { createApp } from '../../../src/createApp';
import { queryClient } from '../../../src/services/queryClient';
import { stopPersistingQueries } from '../../../src/services/sessionCache';
import { startSession } from '../../../src/services/sessionLifecycle';
import { useSessionStore } from '../../../src/state/sessionStore';
import { clearSentCode } from '../../../src/state/signInStore';
import { createMemoryApi } from '../../stand-ins/api';
import { createFakeBiometrics } from '../../stand-ins/fake-biometrics';
import { createFakeLocation } from '../../stand-ins/fake-location';
import { createFakePush } from '../../stand-ins/fake-push';
import { FakeSocket } from '../../stand-ins/fake-socket';
import ListMap from '../../stand-ins/ListMap';
import { createMemoryStorage } from '../../stand-ins/memory-storage';

export type Phone = ReturnType<typeof createPhone>;

const SERVER_URL = 'https://bellward.test';

/** Lets `durationMs` pass on the fake timers, with everything that it causes. */
export function advanceTime(durationMs = 1000) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
    await advanceTime(50);
}

export async function fillField(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await advanceTime(0);
}

export async function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    await act(async () => DeviceEventEmitter.emit('appStateDidChange', appState));
}

/** Forgets what a killed app process would. Secure storage and AsyncStorage stay. */
function clearProcessState() {
    stopPersistingQueries();
    queryClient.clear();
    useSessionStore.setState(useSessionStore.getInitialState());
}

/** The whole app on one phone, with the stand-ins handed in. */
export function createPhone() {
    clearSentCode();
    const socket = new FakeSocket();
    const api = createMemoryApi((update) => socket.emitFromServer('pickup:update', update));
    const devices = {
        secureStorage: createMemoryStorage(),
        push: createFakePush(),
        biometrics: createFakeBiometrics(),
        location: createFakeLocation(),
        MapView: ListMap,
    };
    let unmount: (() => void) | undefined;

    return {
        api,
        socket,
        devices,
        state: api.state,
        /** Calls the stand-in API from another device. */
        callAs(role: Role) {
            const { token, user } = api.state.people[role];
            return createApiCaller({
                serverUrl: SERVER_URL,
                adapter: api.adapter,
                token,
                userId: user.id,
            });
        },
        /** Starts the app, or restarts it. With `role`, that person is signed in first. */
        async launch(role?: Role) {
            unmount?.();
            const App = createApp({
                serverUrl: SERVER_URL,
                devices,
                socket,
                httpAdapter: api.adapter,
            });
            if (role) await startSession(api.state.people[role].token);
            clearProcessState();
            unmount = render(<App />).unmount;
            // The first pass restores the session, and the second loads the first screen.
            await advanceTime(0);
            await advanceTime();
        },
        async setOnline(isOnline: boolean) {
            api.isReachable = isOnline;
            act(() => socket.setReachable(isOnline));
            await advanceTime();
        },
    };
}
