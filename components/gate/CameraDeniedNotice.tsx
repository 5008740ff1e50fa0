import { useState, type ReactNode } from 'react';
import { openAppSettings } from '../../src/device/app-settings';
import { showErrorToast } from '../../src/services/toasts';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

const BROWSER_HELP = 'Select the icon beside the address bar, allow Camera, then reload this page.';

export default function CameraDeniedNotice(): ReactNode {
    const [needsBrowserHelp, setNeedsBrowserHelp] = useState(false);

    function openSettings(): void {
        openAppSettings().then((isOpen) => setNeedsBrowserHelp(!isOpen), showErrorToast);
    }

    return (
        <Callout
            tone="warning"
            icon="camera-off"
            title="Camera access is off"
            message={needsBrowserHelp ? BROWSER_HELP : 'Allow it in Settings to scan passes.'}
        >
            {!needsBrowserHelp && (
                <AppButton
                    label="Open Settings"
                    icon="cog"
                    variant="outline"
                    onPress={openSettings}
                />
            )}
        </Callout>
    );
}
