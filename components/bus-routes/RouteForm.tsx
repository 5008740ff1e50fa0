import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { routeFieldsSchema, routeKindSchema, type BusRoute } from '../../contract/bus-routes';
import { useApiForm } from '../../hooks/use-api-form';
import { closeScreen, replaceScreen } from '../../src/navigation/navigate';
import { saveRoute } from '../../src/services/busRoutesApi';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import FormScreen from '../layout/FormScreen';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import DriverField from './DriverField';
import StopListField from './StopListField';

type Props = { busRoute?: BusRoute };

export default function RouteForm({ busRoute }: Props): ReactNode {
    const [routeId] = useState(() => busRoute?.id ?? randomUUID());
    const form = useApiForm({
        schema: routeFieldsSchema,
        defaultValues: {
            name: busRoute?.name ?? '',
            kind: busRoute?.kind ?? 'bus',
            driverId: busRoute?.isDriverActive ? busRoute.driverId : '',
            vehicle: busRoute?.vehicle ?? '',
            stops:
                busRoute?.stops.map(({ id, label, lat, lng }) => ({
                    stopId: id,
                    label,
                    lat,
                    lng,
                })) ?? [],
        },
        save: (fields) => saveRoute({ routeId, ...fields }),
        onSaved: () => (busRoute ? closeScreen() : replaceScreen('Route', { routeId })),
    });
    const { field: kindField } = useController({ control: form.control, name: 'kind' });

    return (
        <FormScreen
            title={busRoute ? 'Edit route' : 'New route'}
            form={form}
            submitLabel="Save route"
        >
            <Panel>
                <WrapRow role="radiogroup" aria-label="Kind of route">
                    {routeKindSchema.options.map((kind) => (
                        <OptionChip
                            key={kind}
                            {...MODE_APPEARANCES[kind]}
                            isSelected={kind === kindField.value}
                            onPress={() => kindField.onChange(kind)}
                        />
                    ))}
                </WrapRow>
                <FormTextField control={form.control} name="name" label="Route name" />
                <Controller
                    control={form.control}
                    name="driverId"
                    render={({ field, fieldState }) => (
                        <DriverField
                            value={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
                <FormTextField
                    control={form.control}
                    name="vehicle"
                    label="Vehicle"
                    hint="What families look for, such as its number or plate."
                />
            </Panel>
            <Controller
                control={form.control}
                name="stops"
                render={({ field, fieldState }) => (
                    <StopListField
                        kind={kindField.value}
                        stops={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                    />
                )}
            />
        </FormScreen>
    );
}
