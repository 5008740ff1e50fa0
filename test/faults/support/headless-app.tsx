import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'react-test-renderer';
import type { UserNotification } from '../../../contract/notification';
import type { Pickup } from '../../../contract/pickups';
import type { ApiCaller } from '../../../dev/support/api-client';
import type { Person } from '../../../dev/support/school-builder';
import AttendanceEffect from '../../../components/roster/AttendanceEffect';
import { IdentityContext } from '../../../hooks/use-identity';
import { useNotificationDelivery } from '../../../hooks/use-notification-delivery';
import { useNotificationFeed } from '../../../hooks/use-notification-feed';
import { useRoster } from '../../../hooks/use-roster';
import { useLiveWardUpdates, useWards } from '../../../hooks/use-wards';
import { installDevices, type Devices } from '../../../src/device/devices';
import { startConnection } from '../../../src/services/connection';
import {
    bindEndpoint,
    configureHttpClient,
    ConnectionError,
} from '../../../src/services/httpClient';
import { enqueueAction, subscribeToAcceptedActions } from '../../../src/services/offlineQueue';
import { queryClient } from '../../../src/services/queryClient';
import { discardSession, startSession } from '../../../src/services/sessionLifecycle';
import { createSocket, installSocket } from '../../../src/services/socket';
import { useConnectionStore } from '../../../src/state/connectionStore';
import { useSessionStore } from '../../../src/state/sessionStore';
import { createFakePush } from '../../stand-ins/fake-push';
import { createMemoryStorage } from '../../stand-ins/memory-storage';

/** The data that the phone's screens would draw. */
export type PhoneView = { pickups: Pick<Pickup, 'id' | 'status'>[]; feed: UserNotification[] };

const view: PhoneView = { pickups: [], feed: [] };

function usePublishedView(fields: Partial<PhoneView>) {
    useEffect(() => void Object.assign(view, fields));
}

function GuardianView() {
    useLiveWardUpdates();
    usePublishedView({ pickups: useWards().data?.map(({ pickup }) => pickup!) ?? [] });
    return null;
}

function StaffView() {
    usePublishedView({ pickups: useRoster().data?.rows ?? [] });
    return null;
}

function SessionView() {
    useEffect(() => startConnection(), []);
    useNotificationDelivery();
    usePublishedView({ feed: useNotificationFeed().data?.pages[0]?.notifications ?? [] });
    return null;
}

/** Runs the app's own connection, queries, offline queue and notifications, without its screens. */
export async function startHeadlessApp(serverUrl: string, person: Person) {
    const push = createFakePush();
    installDevices({ push, secureStorage: createMemoryStorage() } as unknown as Devices);
    installSocket(createSocket(serverUrl));
    configureHttpClient({ serverUrl, onUnauthenticated: discardSession });
    await startSession(person.token);
    const { account, token } = useSessionStore.getState().session!;
    const identity = { token, account, user: account.users[0]!, school: account.schools[0]! };
    const renderer = create(
        <QueryClientProvider client={queryClient}>
            <IdentityContext value={identity}>
                <SessionView />
                <AttendanceEffect />
                {person.role === 'guardian' && <GuardianView />}
                {person.role === 'staff' && <StaffView />}
            </IdentityContext>
        </QueryClientProvider>,
    );
    const call: ApiCaller = (endpoint, input) => bindEndpoint(endpoint)(input!);

    return {
        person,
        view,
        banners: push.banners,
        call,
        enqueueAction,
        subscribeToAcceptedActions,
        isConnectionError: (error: unknown) => error instanceof ConnectionError,
        isLiveAndIdle: () =>
            useConnectionStore.getState().status === 'live' && queryClient.isFetching() === 0,
        stop: () => renderer.unmount(),
    };
}
