import type { ReactNode } from 'react';
import type { CollectableWard } from '../../contract/wards';
import { openScreen } from '../../src/navigation/navigate';
import AppButton from '../ui/AppButton';
import ArrivedHomeButton from './ArrivedHomeButton';

type Props = { ward: CollectableWard };

export default function WardMainAction({ ward }: Props): ReactNode {
    const studentId = ward.id;
    if (ward.pickup?.status === 'released')
        return <ArrivedHomeButton studentId={studentId} userId={ward.guardianId} />;
    return (
        <AppButton
            label="Arrange pickup"
            icon="account-switch"
            onPress={() => openScreen('ArrangePickup', { studentId })}
        />
    );
}
