import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { WardEmergency } from '../../contract/emergencies';
import type { School } from '../../contract/session';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { respondToEmergency } from '../../src/services/emergenciesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { getFormatters } from '../../src/utils/formatting';
import CallButton from '../messages/CallButton';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import WrapRow from '../ui/WrapRow';

type Props = { emergency: WardEmergency; userId: string; school: School };

function describeEmergency({ details, state }: WardEmergency): string {
    if (!details) return 'The school has changed today’s pickup.';
    const predicate = state === 'open' ? 'will collect' : 'was named to collect';
    return `${details.fetcherName} (${details.fetcherRelation}) ${predicate}. Reason: ${details.reason}`;
}

export default function WardEmergencyCard({ emergency, userId, school }: Props): ReactNode {
    const { id: emergencyId, studentName, raisedByName, raisedAt, seenAt, objectedAt } = emergency;
    const respond = useApiMutation((response: 'seen' | 'objection') =>
        respondToEmergency({ emergencyId, response }, { userId }),
    );

    async function confirmObjection(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Object to this pickup?',
            message:
                'The office and the gate are warned at once and given your number. This does not stop the release, so call the school too.',
            confirmLabel: 'Send objection',
            isDestructive: true,
        });
        if (isConfirmed) respond.run('objection');
    }

    return (
        <Callout
            tone="danger"
            title={`Emergency pickup for ${studentName}`}
            message={describeEmergency(emergency)}
        >
            <AppText variant="caption">
                {`Raised by ${raisedByName} at ${getFormatters(school.timezone).formatTime(raisedAt)}.`}
                {emergency.isExcluded && ' Your own pass will not release them meanwhile.'}
            </AppText>
            {objectedAt ? (
                <AppText variant="strong">You objected. The office has been alerted.</AppText>
            ) : null}
            {!seenAt && (
                <AppButton
                    label="I have seen this"
                    isBusy={respond.pendingInput === 'seen'}
                    onPress={() => respond.run('seen')}
                />
            )}
            <WrapRow>
                <CallButton
                    name="the school"
                    label="Call the school"
                    phone={school.officePhone}
                    style={styles.action}
                />
                {!objectedAt && (
                    <AppButton
                        label="I object"
                        variant="dangerOutline"
                        size="compact"
                        isBusy={respond.pendingInput === 'objection'}
                        onPress={confirmObjection}
                        style={styles.action}
                    />
                )}
            </WrapRow>
        </Callout>
    );
}

const styles = StyleSheet.create({
    action: { flexGrow: 1 },
});
