import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import DeviceMap from './DeviceMap';
import SvgRouteMap from './SvgRouteMap';
import type { MapViewProps } from './types';

export default function MapView(props: MapViewProps): ReactNode {
    // Android's map crashes in a build that has no API key.
    const hasDeviceMap =
        Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
    return hasDeviceMap ? <DeviceMap {...props} /> : <SvgRouteMap {...props} />;
}
