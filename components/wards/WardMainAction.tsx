import type { ReactNode } from 'react';
import type { CollectableWard } from '../../contract/wards';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openScreen } from '../../src/navigation/navigate';
import { confirmArrival } from '../../src/services/wardsApi';
import ActionButton from '../ui/ActionButton';

type Props = { ward: CollectableWard };

export default function WardMainAction({ ward }: Props): ReactNode {
    const arrival = useApiMutation(confirmArrival);
    const studentId = ward.id;
    if (ward.pickup?.status === 'released') {
        return (
            <ActionButton
                label="Arrived home"
                icon="home-heart"
                variant="success"
                isBusy={arrival.isPending}
                onPress={() => arrival.run({ studentId })}
            />
        );
    }
    return (
        <ActionButton
            label="Arrange pickup"
            icon="account-switch"
            onPress={() => openScreen('ArrangePickup', { studentId })}
        />
    );
}
