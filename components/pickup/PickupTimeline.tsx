import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickupEvent } from '../../contract/pickups';
import { useFormatters } from '../../hooks/use-formatters';
import { spacing } from '../../src/theme';
import { formatEventDetail, getEventAppearance } from '../../src/utils/pickupLabels';
import AppText from '../ui/AppText';
import TimelineRow from '../ui/TimelineRow';

type Props = { events: PickupEvent[] };

export default function PickupTimeline({ events }: Props): ReactNode {
    const { formatTime } = useFormatters();
    if (events.length === 0)
        return <AppText>Nothing yet. Each step appears here as it happens.</AppText>;
    return (
        <View style={styles.timeline}>
            {events.map((event) => (
                <TimelineRow
                    key={event.id}
                    time={formatTime(event.deviceTime ?? event.serverTime)}
                    detail={formatEventDetail(event)}
                    {...getEventAppearance(event)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    timeline: { gap: spacing.sm },
});
