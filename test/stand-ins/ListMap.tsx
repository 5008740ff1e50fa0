import { Text, View } from 'react-native';
import type { MapViewProps } from '../../components/map/types';

/** Stands in for the map with a plain list of coordinates. */
export default function ListMap({ stops, location }: MapViewProps) {
    return (
        <View testID="map">
            {stops.map(({ id, label, lat, lng }) => (
                <Text key={id}>{`${label}: ${lat}, ${lng}`}</Text>
            ))}
            {location && <Text>{`Vehicle: ${location.lat}, ${location.lng}`}</Text>}
        </View>
    );
}
