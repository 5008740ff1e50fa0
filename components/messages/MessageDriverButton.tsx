import type { ReactNode } from 'react';
import { useWardRide } from '../../hooks/use-runs';
import { useOpenThread } from '../../hooks/use-threads';
import AppButton from '../ui/AppButton';

type Props = { studentId: string };

/** Reaches whoever is driving the ward now, who may be a substitute. */
export default function MessageDriverButton({ studentId }: Props): ReactNode {
    const driverId = useWardRide(studentId).data?.ride?.run.driverId;
    const openThread = useOpenThread();
    return (
        <AppButton
            label="Message driver"
            icon="message-text"
            isDisabled={!driverId}
            isBusy={openThread.isPending}
            onPress={() => driverId && openThread.run({ studentId, personId: driverId })}
        />
    );
}
