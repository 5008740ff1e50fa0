import type { ReactNode } from 'react';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import type { Ward } from '../../contract/wards';
import type { Formatters } from '../../src/utils/formatting';
import { formatPlan, MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { formatDismissal } from '../../src/utils/planLabels';
import WardFact from './WardFact';

type Props = { ward: Ward; formatters: Formatters };

/** Who collects the ward today and when, or who did. */
export default function PickupFacts({ ward, formatters }: Props): ReactNode {
    if (!ward.mayCollect || !ward.pickup) return null;
    const { pickup, collectedBy } = ward;
    const isOpen = OPEN_STATUSES.includes(pickup.status);
    const isEmergency = isOpen && pickup.emergency;
    const isGuardianPickup = pickup.mode === 'guardian' && !pickup.collectorName;
    if (pickup.status === 'cancelled' && pickup.outcome !== 'walked_home') return null;
    return (
        <>
            {collectedBy && !isOpen ? (
                <WardFact
                    isStrong
                    icon="account-check"
                    text={`Collected by ${collectedBy.name} · ${collectedBy.relation}`}
                />
            ) : (
                <WardFact
                    isStrong
                    icon={isEmergency ? 'alert-octagon' : MODE_APPEARANCES[pickup.mode].icon}
                    tone={isEmergency ? 'danger' : undefined}
                    text={isGuardianPickup ? 'Guardian pickup' : formatPlan(pickup)}
                />
            )}
            {isOpen && <WardFact icon="clock-outline" text={formatDismissal(pickup, formatters)} />}
            {!isOpen && pickup.releasedAt ? (
                <WardFact
                    icon="clock-outline"
                    text={`Left at ${formatters.formatTime(pickup.releasedAt)}`}
                />
            ) : null}
        </>
    );
}
