import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { productionDevices } from './src/device/productionDevices';
import { getServerUrl } from './src/services/serverUrl';

registerRootComponent(createApp({ serverUrl: getServerUrl(), devices: productionDevices }));
