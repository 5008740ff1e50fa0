import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteKind, StopFields } from '../../contract/bus-routes';
import { getDevices } from '../../src/device/devices';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { colors, radii, spacing } from '../../src/theme';
import { formatPosition } from '../../src/utils/positionText';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import RoundButton from '../ui/RoundButton';
import WrapRow from '../ui/WrapRow';
import StopDialog from './StopDialog';

type Props = {
    kind: RouteKind;
    stops: StopFields[];
    onChange: (stops: StopFields[]) => void;
    error?: string;
};

export default function StopListField({ kind, stops, onChange, error }: Props): ReactNode {
    const { MapView } = getDevices();
    const [dialog, setDialog] = useState<{ stop?: StopFields } | null>(null);

    function saveStop(saved: StopFields): void {
        onChange(
            dialog?.stop
                ? stops.map((stop) => (stop.stopId === saved.stopId ? saved : stop))
                : [...stops, saved],
        );
    }

    function moveStop(stop: StopFields, toIndex: number): void {
        const others = stops.filter((other) => other !== stop);
        onChange([...others.slice(0, toIndex), stop, ...others.slice(toIndex)]);
    }

    async function removeStop(stop: StopFields): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Remove ${stop.label}?`,
            message: 'It leaves the route when you save.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) onChange(stops.filter((other) => other !== stop));
    }

    function renderStop(stop: StopFields, index: number): ReactNode {
        return (
            <WrapRow key={stop.stopId} style={styles.stop}>
                <View style={styles.text}>
                    <AppText variant="strong">{`${index + 1}. ${stop.label}`}</AppText>
                    <AppText variant="caption">{formatPosition(stop)}</AppText>
                </View>
                <WrapRow>
                    {index > 0 && (
                        <RoundButton
                            icon="arrow-up"
                            label={`Move ${stop.label} earlier`}
                            onPress={() => moveStop(stop, index - 1)}
                        />
                    )}
                    {index < stops.length - 1 && (
                        <RoundButton
                            icon="arrow-down"
                            label={`Move ${stop.label} later`}
                            onPress={() => moveStop(stop, index + 1)}
                        />
                    )}
                    <RoundButton
                        icon="pencil"
                        label={`Edit ${stop.label}`}
                        onPress={() => setDialog({ stop })}
                    />
                    <RoundButton
                        icon="trash-can-outline"
                        label={`Remove ${stop.label}`}
                        onPress={() => removeStop(stop)}
                    />
                </WrapRow>
            </WrapRow>
        );
    }

    return (
        <Panel title="Stops">
            <AppText variant="caption">
                In driving order. Start with the school, so that it shows on the map.
            </AppText>
            {stops.length > 0 && (
                <MapView
                    kind={kind}
                    stops={stops.map((stop, order) => ({ ...stop, id: stop.stopId, order }))}
                />
            )}
            {stops.map(renderStop)}
            {error ? <Callout tone="danger" message={error} /> : null}
            <AppButton
                label="Add stop"
                icon="map-marker-plus"
                variant="outline"
                onPress={() => setDialog({})}
            />
            {dialog && (
                <StopDialog stop={dialog.stop} onSave={saveStop} onClose={() => setDialog(null)} />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    stop: {
        justifyContent: 'flex-end',
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
