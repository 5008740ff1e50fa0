import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import { openDialer } from '../../src/services/dialer';
import RoundButton from '../ui/RoundButton';

/** A driver's header action. Draws nothing when the school has no office number. */
export default function CallOfficeButton(): ReactNode {
    const { officePhone } = useIdentity().school;
    if (!officePhone) return null;
    return (
        <RoundButton icon="phone" label="Call the office" onPress={() => openDialer(officePhone)} />
    );
}
