import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { busRouteEndpoints, type AssignedRider, type BusRoute } from '../../contract/bus-routes';
import { useApiForm } from '../../hooks/use-api-form';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { assignRiders, removeRider } from '../../src/services/busRoutesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { formatStopTitle } from '../../src/utils/runLabels';
import FormSelectField from '../ui/FormSelectField';
import AppButton from '../ui/AppButton';
import FormDialog from '../ui/FormDialog';
import SwitchRow from '../ui/SwitchRow';

type Props = { busRoute: BusRoute; rider: AssignedRider; onClose: () => void };

export default function EditRiderDialog({ busRoute, rider, onClose }: Props): ReactNode {
    const { studentId, stopId, mustBeMet } = rider;
    const removal = useApiMutation(removeRider, { onSuccess: onClose });
    const form = useApiForm({
        schema: busRouteEndpoints.assignRiders.input,
        defaultValues: {
            routeId: busRoute.id,
            studentIds: [studentId],
            stopId: stopId ?? '',
            mustBeMet,
        },
        save: assignRiders,
        onSaved: onClose,
    });

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Take ${rider.name} off ${busRoute.name}?`,
            message: 'A guardian collects them from today, and the family is told.',
            confirmLabel: 'Take off',
            isDestructive: true,
        });
        if (isConfirmed) removal.run({ routeId: busRoute.id, studentId });
    }

    return (
        <FormDialog title={rider.name} form={form} submitLabel="Save" onClose={onClose}>
            <FormSelectField
                control={form.control}
                name="stopId"
                label="Stop"
                choices={busRoute.stops.map((stop) => ({
                    value: stop.id,
                    title: formatStopTitle(stop),
                }))}
            />
            <Controller
                control={form.control}
                name="mustBeMet"
                render={({ field }) => (
                    <SwitchRow
                        title="Must be met"
                        subtitle="An adult has to be at the stop."
                        isOn={!!field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <AppButton
                label="Take off this route"
                variant="dangerOutline"
                isBusy={removal.isPending}
                onPress={confirmRemoval}
            />
        </FormDialog>
    );
}
