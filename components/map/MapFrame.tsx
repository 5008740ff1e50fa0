import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { formatCount } from '../../contract/text';
import { colors, radii } from '../../src/theme';
import { isStopPassed } from '../../src/utils/runProgress';
import type { MapViewProps } from './types';

export const MAP_HEIGHT = 250;

type Props = Pick<ViewProps, 'onLayout' | 'children'> & { map: MapViewProps };

function describeMap({ kind, stops, location }: MapViewProps): string {
    const summary = `Route map with ${formatCount(stops.length, 'stop')}`;
    const nextStop = location && stops.find((stop) => !isStopPassed(location, stop));
    return nextStop ? `${summary}. The ${kind} is at or before ${nextStop.label}` : summary;
}

/** A map is a view only, so a screen reader gets it as one described image. */
export default function MapFrame({ map, onLayout, children }: Props): ReactNode {
    return (
        <View
            accessible
            role="img"
            aria-label={describeMap(map)}
            onLayout={onLayout}
            style={styles.frame}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        height: MAP_HEIGHT,
        overflow: 'hidden',
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset,
        // A drag over the map scrolls the screen.
        pointerEvents: 'none',
    },
});
