import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Emergency } from '../../contract/emergencies';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { withdrawEmergency } from '../../src/services/emergenciesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';
import WrapRow from '../ui/WrapRow';
import ChangeEmergencyDialog from './ChangeEmergencyDialog';

type Props = { emergency: Emergency };

export default function EmergencyActions({ emergency }: Props): ReactNode {
    const [isChanging, setIsChanging] = useState(false);
    const withdrawal = useApiMutation(withdrawEmergency);

    async function confirmWithdrawal(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Withdraw this emergency pickup?',
            message: `${emergency.studentName} goes back to the usual plan, and the guardians are told.`,
            confirmLabel: 'Withdraw it',
            isDestructive: true,
        });
        if (isConfirmed) withdrawal.run({ emergencyId: emergency.id });
    }

    return (
        <WrapRow>
            <AppButton
                label="Change"
                variant="outline"
                onPress={() => setIsChanging(true)}
                style={styles.action}
            />
            <AppButton
                label="Withdraw"
                variant="dangerOutline"
                isBusy={withdrawal.isPending}
                onPress={confirmWithdrawal}
                style={styles.action}
            />
            {isChanging && (
                <ChangeEmergencyDialog emergency={emergency} onClose={() => setIsChanging(false)} />
            )}
        </WrapRow>
    );
}

const styles = StyleSheet.create({
    action: { flexGrow: 1 },
});
