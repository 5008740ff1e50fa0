import type { ReactNode } from 'react';
import type { EmergencyState } from '../../contract/emergencies';
import type { StatusAppearance } from '../../src/utils/pickupLabels';
import TonePill from '../ui/TonePill';

const APPEARANCE_BY_STATE: Record<EmergencyState, StatusAppearance> = {
    open: { label: 'Waiting to be collected', icon: 'clock-outline', tone: 'warning' },
    blocked: { label: 'This person may no longer collect', icon: 'shield-alert', tone: 'danger' },
    departed: { label: 'Left school', icon: 'check-circle', tone: 'success' },
    withdrawn: { label: 'Withdrawn', icon: 'close-circle', tone: 'neutral' },
    expired: { label: 'The day has ended', icon: 'calendar-remove', tone: 'neutral' },
};

type Props = { state: EmergencyState };

export default function EmergencyStatePill({ state }: Props): ReactNode {
    return <TonePill {...APPEARANCE_BY_STATE[state]} />;
}
