import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlertAnnouncement } from '../../hooks/use-alert-announcement';
import { colors, spacing, tones } from '../../src/theme';
import AppText from './AppText';

export type FieldFrameProps = { label: string; hint?: string; error?: string };

type Props = FieldFrameProps & { children: ReactNode };

/** A field's label above it, and its error or hint below. */
export default function FieldFrame({ label, hint, error, children }: Props): ReactNode {
    useAlertAnnouncement(error && `${label}: ${error}`);
    return (
        <View style={styles.frame}>
            <AppText variant="caption" color={colors.goldDark} style={styles.label}>
                {label}
            </AppText>
            {children}
            {error ? (
                <AppText variant="caption" color={tones.danger.foreground} role="alert">
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: spacing.xs },
    label: { fontWeight: '800' },
});
