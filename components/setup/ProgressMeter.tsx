import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { colors, radii, spacing } from '../../src/theme';

type Props = {
    label: string;
    /** From 0 to 1. */
    fraction: number;
};

export default function ProgressMeter({ label, fraction }: Props): ReactNode {
    return (
        // In a browser, Paper's bar takes the whole height of its parent.
        <View style={styles.frame}>
            <ProgressBar
                aria-label={label}
                progress={fraction}
                color={colors.navy}
                style={styles.track}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: spacing.md },
    track: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.border },
});
