import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UpcomingPickup } from '../../contract/plans';
import { useFormatters } from '../../hooks/use-formatters';
import type { WardParams } from '../../src/navigation/routes/family';
import { spacing } from '../../src/theme';
import {
    formatPlan,
    getStatusAppearance,
    MODE_APPEARANCES,
    type StatusAppearance,
} from '../../src/utils/pickupLabels';
import { formatDismissal } from '../../src/utils/planLabels';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import UpcomingPickupActions from './UpcomingPickupActions';

const APPEARANCE_BY_SOURCE: Record<UpcomingPickup['planSource'], StatusAppearance> = {
    emergency: { label: 'Set by the school', icon: 'alert-octagon', tone: 'danger' },
    arrangement: { label: 'This day only', icon: 'calendar-edit', tone: 'info' },
    weekly: { label: 'Every week', icon: 'calendar-sync', tone: 'neutral' },
    default: { label: 'Usual plan', icon: 'calendar-blank', tone: 'neutral' },
};

type Props = { params: WardParams; pickup: UpcomingPickup; isToday: boolean };

export default function UpcomingPickupRow({ params, pickup, isToday }: Props): ReactNode {
    const formatters = useFormatters();
    const dateLabel = isToday ? 'Today' : formatters.formatDate(pickup.date);
    const appearance = pickup.isReportedAbsent
        ? getStatusAppearance('cancelled', 'absent')
        : APPEARANCE_BY_SOURCE[pickup.planSource];
    return (
        <View style={styles.row}>
            <WrapRow style={styles.header}>
                <AppText variant="heading">{dateLabel}</AppText>
                <TonePill {...appearance} />
            </WrapRow>
            {!pickup.isReportedAbsent && (
                <ListRow
                    icon={MODE_APPEARANCES[pickup.mode].icon}
                    title={formatPlan({ ...pickup, emergency: pickup.planSource === 'emergency' })}
                    subtitle={formatDismissal(pickup, formatters)}
                />
            )}
            <UpcomingPickupActions params={params} pickup={pickup} dateLabel={dateLabel} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.sm, paddingVertical: spacing.xs },
    header: { justifyContent: 'space-between' },
});
