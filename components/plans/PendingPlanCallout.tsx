import type { ReactNode } from 'react';
import type { PlanSummary } from '../../contract/plans';
import { useApiMutation } from '../../hooks/use-api-mutation';
import type { WardParams } from '../../src/navigation/routes/family';
import { cancelLateChange } from '../../src/services/lateChangesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { formatPlan } from '../../src/utils/pickupLabels';
import ActionButton from '../ui/ActionButton';
import Callout from '../ui/Callout';

type Props = WardParams & { plan: PlanSummary };

export default function PendingPlanCallout({ plan, studentId, guardianId }: Props): ReactNode {
    const cancellation = useApiMutation(cancelLateChange);
    const passNote = plan.fetcherId ? ' Their pass can be shared after that.' : '';

    async function handleCancel(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Cancel this request?',
            message: 'Today’s plan will stay as it is now.',
            confirmLabel: 'Cancel request',
            cancelLabel: 'Keep waiting',
            isDestructive: true,
        });
        if (isConfirmed) cancellation.run({ studentId, guardianId });
    }

    return (
        <Callout
            tone="warning"
            icon="timer-sand"
            title="Waiting for the office"
            message={`Asked for: ${formatPlan(plan)}. It is past the school’s cut-off, so today’s plan stays as it is until the office approves.${passNote}`}
        >
            <ActionButton
                label="Cancel request"
                variant="outline"
                size="compact"
                isBusy={cancellation.isPending}
                onPress={handleCancel}
            />
        </Callout>
    );
}
