import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp';
import { productionDevices } from '../src/device/productionDevices';
import { DEV_URLS } from './addresses';
import { devBiometrics } from './app/devBiometrics';
import { devStorage } from './app/devStorage';
import { localPush } from './app/localPush';
import { withTestLogins } from './app/withTestLogins';

const devices = {
    ...productionDevices,
    secureStorage: devStorage,
    push: localPush,
    biometrics: devBiometrics,
};
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? DEV_URLS.api;

registerRootComponent(withTestLogins(createApp({ serverUrl, devices })));
