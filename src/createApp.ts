import NetInfo from '@react-native-community/netinfo';
import type { AxiosAdapter } from 'axios';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { isSecureOrLoopbackUrl } from '../contract/server-url';
import App from './App';
import { installDevices, type Devices } from './device/devices';
import { configureHttpClient } from './services/httpClient';
import { reportFix } from './services/locationSharing';
import { discardSession } from './services/sessionLifecycle';
import { createSocket, installSocket, type AppSocket } from './services/socket';

type AppOptions = {
    serverUrl: string;
    devices: Devices;
    /** Replace the network transports. */
    httpAdapter?: AxiosAdapter;
    socket?: AppSocket;
};

/** Wires the app to its server and devices, and returns its root component. */
export function createApp({ serverUrl, devices, httpAdapter, socket }: AppOptions): ComponentType {
    if (!isSecureOrLoopbackUrl(serverUrl)) {
        throw new Error(`serverUrl must use HTTPS unless it is a loopback address: ${serverUrl}`);
    }
    const { origin } = new URL(serverUrl);
    installDevices(devices);
    // Android can restart the location task with nothing rendered, so this cannot be an effect.
    devices.location.setFixListener(reportFix);
    installSocket(socket ?? createSocket(origin));
    configureHttpClient({
        serverUrl: origin,
        adapter: httpAdapter,
        onUnauthenticated: discardSession,
    });
    // The socket shows whether the server is reachable. NetInfo's own probe would call a third party.
    NetInfo.configure({ reachabilityUrl: origin, reachabilityShouldRun: () => false });
    void SplashScreen.preventAutoHideAsync();
    return App;
}
