import type { ReactNode } from 'react';
import type { PlannableWard } from '../../contract/plans';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { giveWalkerConsent, withdrawWalkerConsent } from '../../src/services/plansApi';
import { showPlanResult } from '../../src/services/planToasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';

type Props = { ward: PlannableWard; guardianId?: string };

/** Gives the ward's consent to walk home, or withdraws the one on record. */
export default function WalkerConsentButton({ ward, guardianId }: Props): ReactNode {
    const input = { studentId: ward.id, guardianId };
    const grant = useApiMutation(giveWalkerConsent, {
        onSuccess: (result) => showPlanResult(result, 'Consent is on record.'),
    });
    const withdrawal = useApiMutation(withdrawWalkerConsent, {
        onSuccess: (result) => showPlanResult(result, 'Consent withdrawn.'),
    });

    async function handleGive(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Let ${ward.name} walk home?`,
            message:
                'On days planned for walking, staff will sign them out with no adult. The consent goes on record under the guardian’s name.',
            confirmLabel: 'Give consent',
        });
        if (isConfirmed) grant.run(input);
    }

    async function handleWithdraw(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Withdraw consent to walk?',
            message: `Every day planned for walking goes back to the usual plan for ${ward.name}.`,
            confirmLabel: 'Withdraw',
            isDestructive: true,
        });
        if (isConfirmed) withdrawal.run(input);
    }

    return ward.walkerConsent ? (
        <AppButton
            label="Withdraw consent"
            variant="dangerOutline"
            isBusy={withdrawal.isPending}
            onPress={handleWithdraw}
        />
    ) : (
        <AppButton
            label={`Give consent for ${ward.name}`}
            variant="outline"
            isBusy={grant.isPending}
            onPress={handleGive}
        />
    );
}
