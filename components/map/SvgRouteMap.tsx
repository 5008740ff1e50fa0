import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { getOffset, type Coordinates, type Vector } from '../../contract/geo';
import { colors, sizes, spacing } from '../../src/theme';
import { isStopPassed } from '../../src/utils/runProgress';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import { getBounds } from './bounds';
import MapFrame, { MAP_HEIGHT } from './MapFrame';
import MapPin, { listPins } from './MapPin';
import type { MapViewProps } from './types';

const PADDING = 40;
const MIN_GRID_PIXELS = 28;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The smallest of 1, 2 or 5 times a power of ten that is at least `meters`. */
function roundUpDistance(meters: number): number {
    const magnitude = 10 ** Math.floor(Math.log10(meters));
    return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= meters) ?? 10);
}

function buildGridPath(width: number, stepPixels: number): string {
    const commands: string[] = [];
    for (let x = spacing.lg; x < width; x += stepPixels) commands.push(`M${x} 0V${MAP_HEIGHT}`);
    for (let y = spacing.lg; y < MAP_HEIGHT; y += stepPixels) commands.push(`M0 ${y}H${width}`);
    return commands.join('');
}

function renderMap(map: MapViewProps, width: number): ReactNode {
    const { stops, location = null, isStale } = map;
    const vehiclePoints = location ? [location] : [];
    const { center, widthMeters, heightMeters } = getBounds([...stops, ...vehiclePoints]);
    const pixelsPerMeter = Math.min(
        (width - 2 * PADDING) / widthMeters,
        (MAP_HEIGHT - 2 * PADDING) / heightMeters,
    );
    const gridMeters = roundUpDistance(MIN_GRID_PIXELS / pixelsPerMeter);
    const gridPixels = gridMeters * pixelsPerMeter;

    function toPixels(point: Coordinates): Vector {
        const { x, y } = getOffset(center, point);
        return { x: width / 2 + x * pixelsPerMeter, y: MAP_HEIGHT / 2 - y * pixelsPerMeter };
    }

    function formatPoints(points: Coordinates[]): string {
        return points
            .map(toPixels)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ');
    }

    const passedStops = stops.filter((stop) => isStopPassed(location, stop));
    const remainingStops = stops.filter((stop) => !isStopPassed(location, stop));
    const drivenPoints = formatPoints([...passedStops, ...vehiclePoints]);
    const remainingPoints = formatPoints([...vehiclePoints, ...remainingStops]);
    const halo = location && !isStale && toPixels(location);

    return (
        <>
            <Svg width={width} height={MAP_HEIGHT}>
                <Path
                    d={buildGridPath(width, gridPixels)}
                    stroke={colors.border}
                    strokeOpacity={0.45}
                />
                {location && (
                    <Polyline
                        {...LINE_PROPS}
                        points={drivenPoints}
                        stroke={colors.gold}
                        strokeWidth={5}
                        strokeDasharray="0.1 9"
                    />
                )}
                <Polyline
                    {...LINE_PROPS}
                    points={remainingPoints}
                    stroke={colors.white}
                    strokeWidth={11}
                />
                <Polyline
                    {...LINE_PROPS}
                    points={remainingPoints}
                    stroke={colors.navy}
                    strokeWidth={5}
                />
                {halo && (
                    <Circle cx={halo.x} cy={halo.y} r={30} fill={colors.goldPage} opacity={0.3} />
                )}
            </Svg>
            <View style={styles.legend}>
                <View style={[styles.scaleBar, { width: gridPixels }]} />
                <AppText
                    variant="caption"
                    color={colors.goldDark}
                    allowFontScaling={false}
                    style={styles.scaleText}
                >
                    {gridMeters < 1000 ? `${gridMeters} m` : `${gridMeters / 1000} km`}
                </AppText>
                <Icon name="navigation" size={14} color={colors.goldDark} />
                <AppText variant="overline" allowFontScaling={false}>
                    N
                </AppText>
            </View>
            {listPins(map).map((pin) => {
                const { x, y } = toPixels(pin.coordinates);
                return (
                    <View key={pin.key} style={[styles.pinAnchor, { left: x, top: y }]}>
                        <MapPin pin={pin} />
                    </View>
                );
            })}
        </>
    );
}

/** The route to scale with north up, drawn without map tiles. */
export default function SvgRouteMap(map: MapViewProps): ReactNode {
    const [width, setWidth] = useState(0);
    return (
        <MapFrame map={map} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {width > 2 * PADDING && renderMap(map, width)}
        </MapFrame>
    );
}

const styles = StyleSheet.create({
    pinAnchor: {
        position: 'absolute',
        width: sizes.target,
        height: sizes.target,
        margin: -sizes.target / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    legend: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        bottom: spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
    },
    scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.goldDark },
    scaleText: { flex: 1 },
});
