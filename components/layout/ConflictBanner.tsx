import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatCount } from '../../contract/text';
import { useAlertAnnouncement } from '../../hooks/use-alert-announcement';
import { dismissRefusedActions } from '../../src/services/offlineQueue';
import type { ActionKind } from '../../src/services/offlineQueueStorage';
import { useOfflineQueueStore } from '../../src/state/offlineQueueStore';
import { spacing, tones } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const LABEL_BY_KIND: Record<ActionKind, string> = {
    clock_in: 'Clock in',
    board: 'Board',
    drop: 'Drop',
    unmet: 'Nobody met',
};

const { foreground, background } = tones.danger;

/** Lists the queued actions that the server refused, by child and cause, until they are dismissed. */
export default function ConflictBanner(): ReactNode {
    const actions = useOfflineQueueStore((state) => state.refusedActions);
    const conflicts = actions.flatMap(({ actionId, kind, conflicts: actionConflicts }) =>
        actionConflicts.map((conflict) => ({ ...conflict, actionId, kind })),
    );
    const title =
        conflicts.length > 0 &&
        `${formatCount(conflicts.length, 'action was', 'actions were')} not saved`;

    useAlertAnnouncement(title);

    if (!title) return null;
    return (
        <View style={styles.banner} role="alert">
            <View style={styles.header}>
                <Icon name="alert-octagon" color={foreground} />
                <AppText
                    variant="strong"
                    color={foreground}
                    maxFontSizeMultiplier={1.2}
                    style={styles.title}
                >
                    {title}
                </AppText>
                <AppButton
                    label="Dismiss"
                    variant="dangerOutline"
                    size="compact"
                    onPress={() => dismissRefusedActions(actions)}
                />
            </View>
            <ScrollView tabIndex={0} contentContainerStyle={styles.conflicts}>
                {conflicts.map(({ actionId, kind, pickupId, studentName, message }) => (
                    <View key={`${actionId}:${pickupId}`}>
                        <AppText variant="caption" color={foreground} style={styles.subject}>
                            {`${LABEL_BY_KIND[kind]} · ${studentName}`}
                        </AppText>
                        <AppText variant="caption" color={foreground}>
                            {message}
                        </AppText>
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        maxHeight: '35%',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        backgroundColor: background,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    conflicts: { gap: spacing.sm },
    subject: { fontWeight: '800' },
});
