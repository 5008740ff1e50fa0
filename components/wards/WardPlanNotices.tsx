import type { ReactNode } from 'react';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import type { CollectableWard } from '../../contract/wards';
import { openScreen } from '../../src/navigation/navigate';
import PendingPlanCallout from '../plans/PendingPlanCallout';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

type Props = { ward: CollectableWard };

/** What a guardian still needs to know or do about today's plan. */
export default function WardPlanNotices({ ward: { id, pickup, pendingPlan } }: Props): ReactNode {
    if (!pickup || !OPEN_STATUSES.includes(pickup.status)) return null;
    const { fetcherId, date, emergency, emergencyReason } = pickup;
    return (
        <>
            {emergency && (
                <Callout
                    tone="danger"
                    title="The school changed today’s plan"
                    message={emergencyReason ?? undefined}
                />
            )}
            {!emergency && fetcherId !== null && (
                <AppButton
                    label="Open their pass"
                    icon="qrcode"
                    variant="outline"
                    onPress={() => openScreen('SharedPass', { fetcherId, date })}
                />
            )}
            {pendingPlan && <PendingPlanCallout studentId={id} plan={pendingPlan} />}
        </>
    );
}
