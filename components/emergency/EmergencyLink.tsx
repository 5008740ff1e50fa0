import type { ReactNode } from 'react';
import { openScreen } from '../../src/navigation/navigate';
import ActionButton from '../ui/ActionButton';
import Callout from '../ui/Callout';

type Props = { emergencyId: string };

export default function EmergencyLink({ emergencyId }: Props): ReactNode {
    return (
        <Callout tone="danger" title="An emergency pickup was raised today">
            <ActionButton
                label="Open emergency pickup"
                variant="dangerOutline"
                onPress={() => openScreen('Emergency', { emergencyId })}
            />
        </Callout>
    );
}
