import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import type { Pickup } from '../../contract/pickups';
import type { CollectableWard, Ward } from '../../contract/wards';
import { colors, spacing } from '../../src/theme';
import type { Formatters } from '../../src/utils/formatting';
import { formatPlan, MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { formatDismissal } from '../../src/utils/planLabels';
import AppText from '../ui/AppText';
import WrapRow from '../ui/WrapRow';
import WardFact from './WardFact';

type Props = { ward: Ward; formatters: Formatters };

function renderCollector(pickup: Pickup, collectedBy: CollectableWard['collectedBy']): ReactNode {
    const isOpen = OPEN_STATUSES.includes(pickup.status);
    if (collectedBy?.isRestricted && !isOpen) {
        return (
            <WardFact
                isStrong
                icon="shield-alert"
                tone="danger"
                text={`Left with ${collectedBy.name}, who may not collect`}
            />
        );
    }
    if (collectedBy && !isOpen) {
        return (
            <WardFact
                isStrong
                icon="account-check"
                text={`Collected by ${collectedBy.name} · ${collectedBy.relation}`}
            />
        );
    }
    const isEmergency = isOpen && pickup.emergency;
    const isGuardianPickup = pickup.mode === 'guardian' && !pickup.collectorName;
    return (
        <WardFact
            isStrong
            icon={isEmergency ? 'alert-octagon' : MODE_APPEARANCES[pickup.mode].icon}
            tone={isEmergency ? 'danger' : undefined}
            text={isGuardianPickup ? 'Guardian pickup' : formatPlan(pickup)}
        />
    );
}

function formatSchedule(pickup: Pickup, formatters: Formatters): string | null {
    if (OPEN_STATUSES.includes(pickup.status)) return formatDismissal(pickup, formatters);
    return pickup.releasedAt && `Left at ${formatters.formatTime(pickup.releasedAt)}`;
}

/** Who collects the ward today and when, or who did, and the time of the last update. */
export default function PickupFacts({ ward, formatters }: Props): ReactNode {
    if (!ward.pickup) return null;
    const updateTime = (
        <AppText variant="caption" color={colors.textTertiary}>
            {`Updated ${formatters.formatTime(ward.pickup.updatedAt)}`}
        </AppText>
    );
    if (!ward.mayCollect) return updateTime;
    const { pickup, collectedBy } = ward;
    if (pickup.status === 'cancelled' && pickup.outcome !== 'walked_home') return updateTime;
    const schedule = formatSchedule(pickup, formatters);
    return (
        <View style={styles.facts}>
            {renderCollector(pickup, collectedBy)}
            <WrapRow style={styles.times}>
                {schedule ? <WardFact icon="clock-outline" text={schedule} /> : null}
                {updateTime}
            </WrapRow>
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { gap: spacing.xs },
    times: { justifyContent: 'space-between', rowGap: spacing.xs },
});
