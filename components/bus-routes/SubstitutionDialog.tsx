import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { substitutionFieldsSchema, type BusRoute } from '../../contract/bus-routes';
import { useApiForm } from '../../hooks/use-api-form';
import { useToday } from '../../hooks/use-server-time';
import { setSubstitution } from '../../src/services/busRoutesApi';
import AppText from '../ui/AppText';
import CalendarField from '../ui/CalendarField';
import FormDialog from '../ui/FormDialog';
import FormTextField from '../ui/FormTextField';
import DriverField from './DriverField';

const formSchema = substitutionFieldsSchema.refine(({ driverId, vehicle }) => driverId ?? vehicle, {
    path: ['driverId'],
    error: 'Choose another driver, or enter another vehicle.',
});

type Props = { busRoute: BusRoute; onClose: () => void };

export default function SubstitutionDialog({ busRoute, onClose }: Props): ReactNode {
    const today = useToday();
    const form = useApiForm({
        schema: formSchema,
        defaultValues: { date: today, driverId: null, vehicle: null },
        save: (fields) => setSubstitution({ routeId: busRoute.id, ...fields }),
        onSaved: onClose,
    });
    return (
        <FormDialog title="Substitute for a day" form={form} submitLabel="Save" onClose={onClose}>
            <AppText>The route’s families and both drivers are told.</AppText>
            <Controller
                control={form.control}
                name="date"
                render={({ field, fieldState }) => (
                    <CalendarField
                        label="Date"
                        value={field.value}
                        onChange={field.onChange}
                        isDateDisabled={(date) => date < today}
                        error={fieldState.error?.message}
                    />
                )}
            />
            <Controller
                control={form.control}
                name="driverId"
                render={({ field, fieldState }) => (
                    <DriverField
                        noneTitle="The usual driver"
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
                hint={`Leave it empty for ${busRoute.vehicle}.`}
                isNullable
            />
        </FormDialog>
    );
}
