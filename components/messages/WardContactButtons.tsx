import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/use-api-query';
import { useOpenThread } from '../../hooks/use-threads';
import { getWardCallTarget } from '../../src/services/messagesApi';
import ActionButton from '../ui/ActionButton';
import WrapRow from '../ui/WrapRow';
import CallButton from './CallButton';

type Props = { studentId: string };

/** Reaches a ward's teachers, or the office when the class has none. */
export default function WardContactButtons({ studentId }: Props): ReactNode {
    // Persisted, because a call is what still works when there is no data signal.
    const { data } = useApiQuery(
        getWardCallTarget,
        { studentId },
        { topics: ['people'], isPersisted: true },
    );
    const openThread = useOpenThread();
    return (
        <WrapRow>
            <ActionButton
                label="Message teacher"
                icon="message-text"
                variant="outline"
                size="compact"
                isBusy={openThread.isPending}
                onPress={() => openThread.run({ studentId, personId: null })}
                style={styles.button}
            />
            {data?.callTarget && (
                <CallButton
                    label={data.callTarget.isOffice ? 'Call office' : 'Call'}
                    name={data.callTarget.isOffice ? 'office' : data.callTarget.name}
                    phone={data.callTarget.phone}
                    style={styles.button}
                />
            )}
        </WrapRow>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
