import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { confirmArrival } from '../../src/services/wardsApi';
import AppButton from '../ui/AppButton';

type Props = {
    studentId: string;
    /** The guardian's user in the ward's school. */
    userId: string;
    accessibilityLabel?: string;
};

export default function ArrivedHomeButton({
    studentId,
    userId,
    accessibilityLabel,
}: Props): ReactNode {
    const arrival = useApiMutation(() => confirmArrival({ studentId }, { userId }));
    return (
        <AppButton
            label="Arrived home"
            accessibilityLabel={accessibilityLabel}
            icon="home-heart"
            variant="success"
            isBusy={arrival.isPending}
            onPress={() => arrival.run(undefined)}
        />
    );
}
