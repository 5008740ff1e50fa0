import type { ReactNode } from 'react';
import type { PlanSummary } from '../../contract/plans';
import type { WardParams } from '../../src/navigation/routes/family';
import { cancelLateChange } from '../../src/services/lateChangesApi';
import { formatPlan } from '../../src/utils/pickupLabels';
import Callout from '../ui/Callout';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';

type Props = WardParams & { plan: PlanSummary };

export default function PendingPlanCallout({ plan, studentId, guardianId }: Props): ReactNode {
    const passNote = plan.fetcherId ? ' Their pass can be shared after that.' : '';
    return (
        <Callout
            tone="warning"
            icon="timer-sand"
            title="Waiting for the office"
            message={`Asked for: ${formatPlan(plan)}. It is past the school’s cut-off, so today’s plan stays as it is until the office approves.${passNote}`}
        >
            <ConfirmedActionButton
                label="Cancel request"
                variant="outline"
                size="compact"
                confirmation={{
                    title: 'Cancel this request?',
                    message: 'Today’s plan will stay as it is now.',
                    confirmLabel: 'Cancel request',
                    cancelLabel: 'Keep waiting',
                    isDestructive: true,
                }}
                action={() => cancelLateChange({ studentId, guardianId })}
            />
        </Callout>
    );
}
