import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { markSent } from '../../src/services/carLineApi';
import AppButton from '../ui/AppButton';

type Props = {
    row: RosterRow;
    /** Null makes it the button that takes "Sent" back. */
    destination: string | null;
};

export default function SentButton({ row, destination }: Props): ReactNode {
    const mutation = useApiMutation(markSent);
    const label = destination ? 'Sent' : 'Not sent';
    return (
        <AppButton
            label={label}
            accessibilityLabel={`${label}: ${row.studentName}`}
            icon={destination ? 'check' : undefined}
            variant={destination ? 'solid' : 'outline'}
            size="compact"
            isBusy={mutation.isPending}
            onPress={() => mutation.run({ pickupId: row.id, sentTo: destination })}
        />
    );
}
