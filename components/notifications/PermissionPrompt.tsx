import type { ReactNode } from 'react';
import { usePushPermission } from '../../hooks/use-push-permission';
import { getDevices } from '../../src/device/devices';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

/** Offers to turn system notifications on. Draws nothing once they are. */
export default function PermissionPrompt(): ReactNode {
    const { permission, requestPermission } = usePushPermission();
    const { openSettings } = getDevices().push;
    if (!permission || permission === 'granted') return null;
    const enableNotifications = permission === 'undetermined' ? requestPermission : openSettings;
    return (
        <Callout
            tone="info"
            icon="bell-off"
            title="Notifications are off"
            message={
                enableNotifications
                    ? 'You see alerts only while Bellward is on screen.'
                    : 'You see alerts only while Bellward is on screen. Allow notifications in your browser’s settings for this site.'
            }
        >
            {enableNotifications && (
                <AppButton
                    label="Turn on notifications"
                    variant="outline"
                    size="compact"
                    onPress={enableNotifications}
                />
            )}
        </Callout>
    );
}
