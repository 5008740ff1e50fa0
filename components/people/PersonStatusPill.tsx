import type { ReactNode } from 'react';
import type { SchoolPerson } from '../../contract/people';
import Pill from '../ui/Pill';

type Props = { person: Pick<SchoolPerson, 'active' | 'hasJoined'> };

export default function PersonStatusPill({ person }: Props): ReactNode {
    if (!person.active) return <Pill label="Deactivated" icon="account-off" tone="neutral" />;
    if (!person.hasJoined) return <Pill label="Not joined" icon="email-outline" tone="info" />;
    return <Pill label="Joined" icon="check-circle" tone="success" />;
}
