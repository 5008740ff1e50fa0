import type { ComponentType } from 'react';
import type { MapViewProps } from '../../components/map/types';
import type { BiometricService } from './biometrics/types';
import type { LocationService } from './location/types';
import type { PushService } from './push/types';
import type { SecureStorage } from './secure-storage/types';

/** The services that an entry point hands to the app. */
export type Devices = {
    secureStorage: SecureStorage;
    push: PushService;
    biometrics: BiometricService;
    location: LocationService;
    MapView: ComponentType<MapViewProps>;
};

// Held in a module and not a React context, because a background task runs with nothing rendered.
let installedDevices: Devices | undefined;

export function installDevices(devices: Devices): void {
    installedDevices = devices;
}

export function getDevices(): Devices {
    if (!installedDevices) throw new Error('getDevices was called before createApp');
    return installedDevices;
}
