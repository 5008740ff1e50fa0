import MapView from '../../components/map/MapView';
import { biometrics } from './biometrics';
import type { Devices } from './devices';
import { location } from './location';
import { push } from './push';
import { secureStorage } from './secure-storage';

export const productionDevices: Devices = { secureStorage, push, biometrics, location, MapView };
