import type { ReactNode } from 'react';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import type { CollectableWard } from '../../contract/wards';
import { openScreen } from '../../src/navigation/navigate';
import MessageDriverButton from '../messages/MessageDriverButton';
import AppButton from '../ui/AppButton';
import ArrivedHomeButton from './ArrivedHomeButton';

type Props = { ward: CollectableWard };

export default function WardMainAction({ ward }: Props): ReactNode {
    const { id: studentId, guardianId, pickup } = ward;
    if (pickup?.status === 'on_bus') return <MessageDriverButton studentId={studentId} />;
    if (pickup?.status === 'released')
        return <ArrivedHomeButton studentId={studentId} userId={guardianId} />;
    const canArrangeToday = pickup && OPEN_STATUSES.includes(pickup.status) && !pickup.emergency;
    return (
        <AppButton
            label={canArrangeToday ? 'Arrange pickup' : 'Arrange another day'}
            icon="account-switch"
            onPress={() => openScreen('ArrangePickup', { studentId })}
        />
    );
}
