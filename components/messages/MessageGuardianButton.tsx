import type { ReactNode } from 'react';
import { useOpenThread } from '../../hooks/use-threads';
import ActionButton from '../ui/ActionButton';

type Props = { studentId: string; guardianId: string; name: string };

export default function MessageGuardianButton({ studentId, guardianId, name }: Props): ReactNode {
    const openThread = useOpenThread();
    return (
        <ActionButton
            label="Message"
            accessibilityLabel={`Message ${name}`}
            icon="message-text"
            variant="outline"
            size="compact"
            isBusy={openThread.isPending}
            onPress={() => openThread.run({ studentId, personId: guardianId })}
        />
    );
}
