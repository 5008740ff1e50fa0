import type { ReactNode } from 'react';
import type { UnjoinedPerson } from '../../contract/invites';
import { getLocalDate } from '../../contract/school-time';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import TonePill from '../ui/TonePill';

type Props = { person: UnjoinedPerson };

export default function InviteStatusPill({ person }: Props): ReactNode {
    const { school } = useIdentity();
    const { formatDate } = useFormatters();
    if (!person.lastInvitedAt)
        return <TonePill label="Not invited" icon="email-outline" tone="neutral" />;
    if (!person.hasUsableInvite)
        return <TonePill label="No valid invite" icon="clock-alert" tone="warning" />;
    const date = getLocalDate(new Date(person.lastInvitedAt), school.timezone);
    return <TonePill label={`Invited ${formatDate(date)}`} icon="email-check" tone="info" />;
}
