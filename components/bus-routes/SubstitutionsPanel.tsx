import { useState, type ReactNode } from 'react';
import type { RouteDetail } from '../../contract/bus-routes';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { setSubstitution } from '../../src/services/busRoutesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import RoundButton from '../ui/RoundButton';
import SubstitutionDialog from './SubstitutionDialog';

type Props = { busRoute: RouteDetail };

export default function SubstitutionsPanel({ busRoute }: Props): ReactNode {
    const { formatDate } = useFormatters();
    const [isAdding, setIsAdding] = useState(false);
    const removal = useApiMutation(setSubstitution);

    async function confirmRemoval(date: string): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Remove the substitute on ${formatDate(date)}?`,
            message: `${busRoute.driverName} drives ${busRoute.vehicle} as usual, and the families are told.`,
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) removal.run({ routeId: busRoute.id, date, driverId: null, vehicle: null });
    }

    return (
        <Panel title="Substitutes">
            {busRoute.substitutions.length === 0 && (
                <AppText>Name another driver or vehicle for one day.</AppText>
            )}
            {busRoute.substitutions.map(({ date, driverName, vehicle }) => (
                <ListRow
                    key={date}
                    icon="account-switch"
                    title={formatDate(date)}
                    subtitle={`${driverName ?? busRoute.driverName} · ${vehicle ?? busRoute.vehicle}`}
                    trailing={
                        <RoundButton
                            icon="trash-can-outline"
                            label={`Remove the substitute on ${formatDate(date)}`}
                            onPress={() => confirmRemoval(date)}
                        />
                    }
                />
            ))}
            <AppButton
                label="Name a substitute"
                icon="account-switch"
                variant="outline"
                onPress={() => setIsAdding(true)}
            />
            {isAdding && (
                <SubstitutionDialog busRoute={busRoute} onClose={() => setIsAdding(false)} />
            )}
        </Panel>
    );
}
