import type { ReactNode } from 'react';
import type { BusRoute } from '../../contract/bus-routes';
import { formatCount } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { closeScreen } from '../../src/navigation/navigate';
import { deleteRoute } from '../../src/services/busRoutesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';

type Props = { busRoute: BusRoute };

export default function DeleteRouteButton({ busRoute }: Props): ReactNode {
    const { id: routeId, name, riderCount } = busRoute;
    const deletion = useApiMutation(deleteRoute, { onSuccess: closeScreen });

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Delete ${name}?`,
            message:
                riderCount > 0
                    ? `From today a guardian collects its ${formatCount(riderCount, 'rider')}, and the families are told.`
                    : 'Its stops are deleted with it.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) deletion.run({ routeId });
    }

    return (
        <AppButton
            label="Delete route"
            icon="trash-can-outline"
            variant="dangerOutline"
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
        />
    );
}
