import type { ReactNode } from 'react';
import { openScreen } from '../../src/navigation/navigate';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

type Props = { emergencyId: string };

export default function EmergencyLink({ emergencyId }: Props): ReactNode {
    return (
        <Callout tone="danger" title="An emergency pickup was raised today">
            <AppButton
                label="Open emergency pickup"
                variant="dangerOutline"
                onPress={() => openScreen('Emergency', { emergencyId })}
            />
        </Callout>
    );
}
