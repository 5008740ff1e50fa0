import type { ReactNode } from 'react';
import type { AlertedGuardian } from '../../contract/emergencies';
import { useFormatters } from '../../hooks/use-formatters';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';

type Props = { guardians: AlertedGuardian[] };

export default function AlertedGuardiansPanel({ guardians }: Props): ReactNode {
    const { formatTime } = useFormatters();
    return (
        <Panel title="Guardians alerted">
            {guardians.length === 0 && (
                <AppText>No guardian is linked to this child. Ask the office whom to call.</AppText>
            )}
            {guardians.map(({ id, name, relation, seenAt, isExcluded, mayCollect }) => (
                <ListRow key={id} title={name} subtitle={relation}>
                    <WrapRow>
                        {seenAt ? (
                            <TonePill
                                tone="success"
                                icon="eye-check"
                                label={`Seen at ${formatTime(seenAt)}`}
                            />
                        ) : (
                            <TonePill tone="neutral" icon="eye-off" label="Not seen yet" />
                        )}
                        {(isExcluded || !mayCollect) && (
                            <TonePill tone="danger" icon="cancel" label="May not collect" />
                        )}
                    </WrapRow>
                </ListRow>
            ))}
        </Panel>
    );
}
