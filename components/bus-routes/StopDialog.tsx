import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { stopFieldsSchema, type StopFields } from '../../contract/bus-routes';
import { createTextSchema } from '../../contract/fields';
import { useApiForm } from '../../hooks/use-api-form';
import { getDevices } from '../../src/device/devices';
import { formatPosition, parsePosition, type ParsedPosition } from '../../src/utils/positionText';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import FormDialog from '../ui/FormDialog';
import FormTextField from '../ui/FormTextField';

const MAX_ACCURACY_METERS = 100;

const positionSchema = createTextSchema(2000).transform((text, context) => {
    const parsed = parsePosition(text);
    if ('coordinates' in parsed) return parsed.coordinates;
    context.addIssue(parsed.problem);
    return z.NEVER;
});
const formSchema = z.object({ label: stopFieldsSchema.shape.label, position: positionSchema });

type Props = { stop?: StopFields; onSave: (stop: StopFields) => void; onClose: () => void };

async function locateDevice(): Promise<ParsedPosition> {
    const { location } = getDevices();
    try {
        if (!(await location.requestPermission())) {
            return {
                problem: 'Location access is off. Allow it in Settings, or paste the position.',
            };
        }
        const { accuracyMeters, ...coordinates } = await location.getCurrentPosition();
        if ((accuracyMeters ?? 0) <= MAX_ACCURACY_METERS) return { coordinates };
        return {
            problem:
                'This device knows only roughly where it is. Try again outdoors, or paste the position.',
        };
    } catch {
        return {
            problem:
                'This device could not find where it is. Try again outdoors, or paste the position.',
        };
    }
}

export default function StopDialog({ stop, onSave, onClose }: Props): ReactNode {
    const [isLocating, setIsLocating] = useState(false);
    const [deviceProblem, setDeviceProblem] = useState<string | null>(null);
    const form = useApiForm({
        schema: formSchema,
        defaultValues: { label: stop?.label ?? '', position: stop ? formatPosition(stop) : '' },
        save: async ({ label, position }) =>
            onSave({ stopId: stop?.stopId ?? randomUUID(), label, ...position }),
        onSaved: onClose,
    });

    async function fillDevicePosition(): Promise<void> {
        setIsLocating(true);
        const result = await locateDevice();
        setIsLocating(false);
        setDeviceProblem('problem' in result ? result.problem : null);
        if ('problem' in result) return;
        form.setValue('position', formatPosition(result.coordinates), {
            shouldDirty: true,
            shouldValidate: true,
        });
    }

    return (
        <FormDialog
            title={stop ? 'Edit stop' : 'New stop'}
            form={form}
            submitLabel="Done"
            onClose={onClose}
        >
            <FormTextField
                control={form.control}
                name="label"
                label="Stop name"
                hint="Families on this route see it, so use a street or a landmark."
            />
            <FormTextField
                control={form.control}
                name="position"
                label="Position"
                hint="Paste the coordinates or the link from a map app."
                keyboardType="numbers-and-punctuation"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={form.submit}
            />
            <AppButton
                label="Use where I am now"
                icon="crosshairs-gps"
                variant="outline"
                isBusy={isLocating}
                onPress={fillDevicePosition}
            />
            {deviceProblem ? <Callout tone="danger" message={deviceProblem} /> : null}
        </FormDialog>
    );
}
