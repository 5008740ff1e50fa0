import type { ReactNode } from 'react';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import type { CollectableWard } from '../../contract/wards';
import { openScreen } from '../../src/navigation/navigate';
import MessageDriverButton from '../messages/MessageDriverButton';
import AppButton from '../ui/AppButton';
import ArrivedHomeButton from './ArrivedHomeButton';

type Props = { ward: CollectableWard };

export default function WardMainAction({ ward }: Props): ReactNode {
    const studentId = ward.id;
    const status = ward.pickup?.status;
    if (status === 'on_bus') return <MessageDriverButton studentId={studentId} />;
    if (status === 'released')
        return <ArrivedHomeButton studentId={studentId} userId={ward.guardianId} />;
    return (
        <AppButton
            label={
                status && OPEN_STATUSES.includes(status) ? 'Arrange pickup' : 'Arrange another day'
            }
            icon="account-switch"
            onPress={() => openScreen('ArrangePickup', { studentId })}
        />
    );
}
