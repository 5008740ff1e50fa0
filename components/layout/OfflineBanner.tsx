import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../contract/text';
import { useAlertAnnouncement } from '../../hooks/use-alert-announcement';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useIsQueueDelayed, useWaitingActionCount } from '../../hooks/use-offline-queue';
import { spacing, tones } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ConflictBanner from './ConflictBanner';

/** The state of the connection and of the offline queue, above every signed-in screen. */
export default function OfflineBanner(): ReactNode {
    const isOffline = useIsOffline();
    const isQueueDelayed = useIsQueueDelayed();
    const waitingCount = useWaitingActionCount();
    const offlinePhrase = isOffline && 'You are offline';
    useAlertAnnouncement(offlinePhrase);
    const phrases = [
        offlinePhrase,
        isQueueDelayed &&
            waitingCount > 0 &&
            `${formatCount(waitingCount, 'action')} waiting to sync`,
    ].filter(Boolean);

    return (
        <>
            {phrases.length > 0 && (
                <View style={styles.banner} role="alert">
                    <Icon name="cloud-off-outline" size={18} color={tones.warning.foreground} />
                    <AppText
                        variant="caption"
                        color={tones.warning.foreground}
                        maxFontSizeMultiplier={1.5}
                        style={styles.text}
                    >
                        {phrases.join(' · ')}
                    </AppText>
                </View>
            )}
            <ConflictBanner />
        </>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        backgroundColor: tones.warning.background,
    },
    text: { flexShrink: 1, fontWeight: '700' },
});
