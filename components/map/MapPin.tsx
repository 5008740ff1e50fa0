import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../contract/geo';
import { colors, radii, shadows, tones } from '../../src/theme';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { isStopPassed } from '../../src/utils/runProgress';
import AppText from '../ui/AppText';
import Icon, { type IconName } from '../ui/Icon';
import type { MapViewProps } from './types';

const PIN_STYLES = {
    stop: { size: 24, foreground: colors.navy, background: colors.white, border: colors.navy },
    passedStop: {
        size: 24,
        foreground: colors.goldDark,
        background: colors.card,
        border: colors.gold,
    },
    ownStop: {
        size: 34,
        foreground: colors.white,
        background: tones.success.foreground,
        border: colors.white,
    },
    vehicle: {
        size: 40,
        foreground: colors.navy,
        background: colors.goldPage,
        border: colors.navy,
    },
    staleVehicle: { size: 40, ...tones.neutral, border: colors.textTertiary },
};

type Pin = { key: string; coordinates: Coordinates; variant: keyof typeof PIN_STYLES } & (
    { icon: IconName } | { text: string }
);

/** In drawing order, so the vehicle is on top. */
export function listPins({
    kind,
    stops,
    location = null,
    isStale,
    highlightedStopId,
}: MapViewProps): Pin[] {
    const pins: Pin[] = stops
        .filter(({ id }) => id !== highlightedStopId)
        .map((stop) => ({
            key: stop.id,
            coordinates: stop,
            variant: isStopPassed(location, stop) ? 'passedStop' : 'stop',
            text: String(stop.order + 1),
        }));
    const ownStop = stops.find(({ id }) => id === highlightedStopId);
    if (ownStop)
        pins.push({ key: ownStop.id, coordinates: ownStop, variant: 'ownStop', icon: 'home' });
    if (location) {
        const variant = isStale ? 'staleVehicle' : 'vehicle';
        pins.push({
            key: 'vehicle',
            coordinates: location,
            variant,
            icon: MODE_APPEARANCES[kind].icon,
        });
    }
    return pins;
}

type Props = { pin: Pin };

export default function MapPin({ pin }: Props): ReactNode {
    const { size, foreground, background, border } = PIN_STYLES[pin.variant];
    return (
        <View
            testID={`map-pin-${pin.variant}`}
            style={[
                styles.pin,
                { width: size, height: size, backgroundColor: background, borderColor: border },
            ]}
        >
            {'icon' in pin ? (
                <Icon name={pin.icon} size={size * 0.6} color={foreground} />
            ) : (
                <AppText
                    variant="overline"
                    color={foreground}
                    allowFontScaling={false}
                    style={styles.text}
                >
                    {pin.text}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pin: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
        boxShadow: shadows.low,
    },
    text: { letterSpacing: 0 },
});
