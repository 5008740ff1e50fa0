import type { ReactNode } from 'react';
import type { Emergency } from '../../contract/emergencies';
import { formatList } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { playResultHaptic } from '../../src/device/haptics';
import { releaseEmergency } from '../../src/services/emergenciesApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { useGateStore } from '../../src/state/gateStore';
import AppButton from '../ui/AppButton';

type Props = { emergency: Emergency };

export default function EmergencyReleaseButton({ emergency }: Props): ReactNode {
    const { id: emergencyId, fetcherId, fetcherName, studentName, guardians } = emergency;
    const teamId = useGateStore((state) => state.teamId);
    const release = useApiMutation(releaseEmergency, {
        onSuccess: () => {
            playResultHaptic(true);
            showToast('success', `${studentName} left with ${fetcherName}.`);
        },
    });

    async function confirmIdCheck(): Promise<void> {
        const objectorNames = guardians
            .filter(({ objectedAt }) => objectedAt)
            .map(({ name }) => name);
        const objection = objectorNames.length > 0 ? `${formatList(objectorNames)} objected. ` : '';
        const isConfirmed = await requestConfirmation({
            title: 'Check their ID',
            message: `${objection}Release ${studentName} only if the ID shows ${fetcherName}.`,
            confirmLabel: 'ID matches, release',
        });
        if (isConfirmed) release.run({ emergencyId, fetcherId, hasCheckedId: true, teamId });
    }

    return (
        <AppButton
            label="Release"
            icon="card-account-details"
            variant="success"
            size="gate"
            isBusy={release.isPending}
            onPress={confirmIdCheck}
        />
    );
}
