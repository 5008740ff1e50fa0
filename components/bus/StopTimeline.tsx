import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '../../contract/bus-routes';
import type { RunLocation } from '../../contract/runs';
import { spacing } from '../../src/theme';
import StopRow from './StopRow';

type Props = {
    stops: readonly Stop[];
    location: RunLocation | null;
    getDetail: (stop: Stop) => string | null;
};

export default function StopTimeline({ stops, location, getDetail }: Props): ReactNode {
    return (
        <View style={styles.timeline}>
            {stops.map((stop) => (
                <StopRow key={stop.id} stop={stop} location={location} detail={getDetail(stop)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ timeline: { gap: spacing.sm } });
