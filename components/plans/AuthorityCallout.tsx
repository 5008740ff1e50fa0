import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import Callout from '../ui/Callout';

type Props = { guardianName: string };

/** Reminds the office for whom it is acting. Draws nothing for a guardian. */
export default function AuthorityCallout({ guardianName }: Props): ReactNode {
    if (useIdentity().user.role === 'guardian') return null;
    return <Callout tone="info" icon="phone-in-talk" title={`On behalf of ${guardianName}`} />;
}
