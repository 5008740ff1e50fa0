import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { useOpenThread } from '../../hooks/use-threads';
import { getWardCallTarget } from '../../src/services/messagesApi';
import { spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import WrapRow from '../ui/WrapRow';
import CallButton from './CallButton';

type Props = { studentId: string };

/** Reaches a ward's teachers, or the office when the class has none. */
export default function WardContactButtons({ studentId }: Props): ReactNode {
    // Persisted, because a call is what still works when there is no data signal.
    const { data, isError } = useApiQuery(
        getWardCallTarget,
        { studentId },
        { topics: ['people'], isPersisted: true },
    );
    const { officePhone } = useIdentity().school;
    const fallbackTarget = isError && { name: 'office', phone: officePhone, isOffice: true };
    const callTarget = data?.callTarget ?? fallbackTarget;
    const openThread = useOpenThread();
    return (
        <WrapRow>
            <AppButton
                label="Message teacher"
                icon="message-text"
                variant="outline"
                size="compact"
                isBusy={openThread.isPending}
                onPress={() => openThread.run({ studentId, personId: null })}
                style={styles.button}
            />
            {callTarget && (
                <CallButton
                    label={callTarget.isOffice ? 'Call office' : 'Call'}
                    name={callTarget.isOffice ? 'office' : callTarget.name}
                    phone={callTarget.phone}
                    style={styles.button}
                />
            )}
        </WrapRow>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
