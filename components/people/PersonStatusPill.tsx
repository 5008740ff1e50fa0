import type { ReactNode } from 'react';
import type { SchoolPerson } from '../../contract/people';
import TonePill from '../ui/TonePill';

type Props = { person: Pick<SchoolPerson, 'active' | 'hasJoined'> };

export default function PersonStatusPill({ person }: Props): ReactNode {
    if (!person.active) return <TonePill label="Deactivated" icon="account-off" tone="neutral" />;
    if (!person.hasJoined) return <TonePill label="Not joined" icon="email-outline" tone="info" />;
    return <TonePill label="Joined" icon="check-circle" tone="success" />;
}
