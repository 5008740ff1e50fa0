import type { ComponentProps, ReactNode } from 'react';
import type { UpcomingPickup } from '../../contract/plans';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openScreen } from '../../src/navigation/navigate';
import type { WardParams } from '../../src/navigation/routes/family';
import { withdrawAbsence, withdrawArrangement } from '../../src/services/plansApi';
import { showPlanResult } from '../../src/services/planToasts';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';
import WrapRow from '../ui/WrapRow';

type Props = { params: WardParams; pickup: UpcomingPickup; dateLabel: string };

export default function UpcomingPickupActions({ params, pickup, dateLabel }: Props): ReactNode {
    const { date, fetcherId } = pickup;
    const input = { ...params, date };
    const arrangementWithdrawal = useApiMutation(withdrawArrangement, {
        onSuccess: (result) => showPlanResult(result, 'Back on the usual plan.'),
    });
    const absenceWithdrawal = useApiMutation(withdrawAbsence, {
        onSuccess: () => showToast('success', 'Absence taken back.'),
    });

    async function handleWithdrawArrangement(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Withdraw this arrangement?',
            message: `${dateLabel} goes back to the usual plan, and the other guardians are told.`,
            confirmLabel: 'Withdraw',
            isDestructive: true,
        });
        if (isConfirmed) arrangementWithdrawal.run(input);
    }

    async function handleWithdrawAbsence(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Take back this absence?',
            message: `${dateLabel} becomes a normal school day again, and the other guardians are told.`,
            confirmLabel: 'Take back',
        });
        if (isConfirmed) absenceWithdrawal.run(input);
    }

    function renderButton(buttonProps: ComponentProps<typeof AppButton>): ReactNode {
        return (
            <AppButton
                variant="outline"
                size="compact"
                accessibilityLabel={`${buttonProps.label}, ${dateLabel}`}
                {...buttonProps}
            />
        );
    }

    if (pickup.isReportedAbsent) {
        return (
            <WrapRow>
                {renderButton({
                    label: 'Take back absence',
                    isBusy: absenceWithdrawal.isPending,
                    onPress: handleWithdrawAbsence,
                })}
            </WrapRow>
        );
    }
    if (!pickup.canArrange) return null;
    return (
        <WrapRow>
            {fetcherId !== null &&
                renderButton({
                    label: 'Pass',
                    icon: 'qrcode',
                    variant: 'solid',
                    onPress: () => openScreen('SharedPass', { fetcherId, date }),
                })}
            {renderButton({ label: 'Change', onPress: () => openScreen('ArrangePickup', input) })}
            {pickup.planSource === 'arrangement' &&
                renderButton({
                    label: 'Withdraw',
                    variant: 'dangerOutline',
                    isBusy: arrangementWithdrawal.isPending,
                    onPress: handleWithdrawArrangement,
                })}
        </WrapRow>
    );
}
