import type { ReactNode } from 'react';
import type { UnjoinedPerson } from '../../contract/invites';
import { getLocalDate } from '../../contract/school-time';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import Pill from '../ui/Pill';

type Props = { person: UnjoinedPerson };

export default function InviteStatusPill({ person }: Props): ReactNode {
    const { school } = useIdentity();
    const { formatDate } = useFormatters();
    if (!person.lastInvitedAt)
        return <Pill label="Not invited" icon="email-outline" tone="neutral" />;
    if (!person.hasUsableInvite)
        return <Pill label="Invite expired" icon="clock-alert" tone="warning" />;
    const date = getLocalDate(new Date(person.lastInvitedAt), school.timezone);
    return <Pill label={`Invited ${formatDate(date)}`} icon="email-check" tone="info" />;
}
