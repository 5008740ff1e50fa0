import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { getMetersPerLongitude, METERS_PER_DEGREE, type Coordinates } from '../../contract/geo';
import { colors } from '../../src/theme';
import { getBounds } from './bounds';
import MapFrame from './MapFrame';
import MapPin, { listPins } from './MapPin';
import type { MapViewProps } from './types';

/** Leaves room for the pins at the edges. */
const REGION_SCALE = 1.4;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
    return { latitude: lat, longitude: lng };
}

function getRegion(points: Coordinates[]): Region {
    const { center, widthMeters, heightMeters } = getBounds(points);
    return {
        ...toLatLng(center),
        latitudeDelta: (heightMeters * REGION_SCALE) / METERS_PER_DEGREE,
        longitudeDelta: (widthMeters * REGION_SCALE) / getMetersPerLongitude(center.lat),
    };
}

export default function DeviceMap(map: MapViewProps): ReactNode {
    const pins = listPins(map);
    return (
        <MapFrame map={map}>
            <NativeMap
                region={getRegion(pins.map(({ coordinates }) => coordinates))}
                userInterfaceStyle="light"
                toolbarEnabled={false}
                style={StyleSheet.absoluteFill}
            >
                <Polyline
                    coordinates={map.stops.map(toLatLng)}
                    strokeColor={colors.navy}
                    strokeWidth={3}
                />
                {pins.map((pin, index) => (
                    // Android draws a marker's view into a bitmap, so a new look needs a new marker.
                    <Marker
                        key={`${pin.key}:${pin.variant}`}
                        coordinate={toLatLng(pin.coordinates)}
                        anchor={CENTER_ANCHOR}
                        zIndex={index}
                    >
                        <MapPin pin={pin} />
                    </Marker>
                ))}
            </NativeMap>
        </MapFrame>
    );
}
