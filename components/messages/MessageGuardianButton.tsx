import type { ReactNode } from 'react';
import { useOpenThread } from '../../hooks/use-threads';
import AppButton from '../ui/AppButton';

type Props = { studentId: string; guardianId: string; name: string };

export default function MessageGuardianButton({ studentId, guardianId, name }: Props): ReactNode {
    const openThread = useOpenThread();
    return (
        <AppButton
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
