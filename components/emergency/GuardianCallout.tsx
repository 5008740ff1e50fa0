import type { ReactNode } from 'react';
import type { AlertedGuardian } from '../../contract/emergencies';
import CallButton from '../messages/CallButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import type { IconName } from '../ui/Icon';
import ListRow from '../ui/ListRow';

type Props = { title: string; icon: IconName; guardians: AlertedGuardian[] };

/** A warning with the numbers to call about it. Draws nothing when `guardians` is empty. */
export default function GuardianCallout({ title, icon, guardians }: Props): ReactNode {
    if (guardians.length === 0) return null;
    return (
        <Callout tone="danger" icon={icon} title={title}>
            {guardians.map(({ id, name, phone, mayCollect }) => (
                <ListRow
                    key={id}
                    title={name}
                    subtitle={phone ?? 'No number on file'}
                    trailing={<CallButton name={name} phone={phone} />}
                >
                    {!mayCollect && (
                        <AppText variant="caption">Do not tell them who collects.</AppText>
                    )}
                </ListRow>
            ))}
        </Callout>
    );
}
