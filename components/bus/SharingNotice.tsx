import type { ReactNode } from 'react';
import type { RunDetail } from '../../contract/runs';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openAppSettings } from '../../src/device/app-settings';
import { startLocationUpdates } from '../../src/services/locationSharing';
import { startRun } from '../../src/services/runsApi';
import { showErrorToast, showToast } from '../../src/services/toasts';
import { useLocationSharingStore } from '../../src/state/locationSharingStore';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import WrapRow from '../ui/WrapRow';

type Props = { run: RunDetail };

async function openSettings(): Promise<void> {
    if (await openAppSettings()) return;
    showToast('info', 'Select the icon beside the address bar and allow Location.');
}

/** Says why an active run's position is not going out from this device. */
export default function SharingNotice({ run }: Props): ReactNode {
    const isDenied = useLocationSharingStore(({ status }) => status === 'denied');
    const move = useApiMutation(startRun);

    if (run.isOnOtherDevice) {
        return (
            <Callout
                tone="info"
                icon="cellphone-marker"
                title="Your other device shares the location"
            >
                <AppButton
                    label="Share from this one"
                    variant="outline"
                    isBusy={move.isPending}
                    onPress={() => move.run({ runId: run.id })}
                />
            </Callout>
        );
    }
    if (!isDenied) return null;
    return (
        <Callout
            tone="warning"
            icon="map-marker-off"
            title="Location is off"
            message="The run goes on, but families cannot see where you are. Turn on location, and allow precise location."
        >
            <WrapRow>
                <AppButton
                    label="Open Settings"
                    variant="outline"
                    size="compact"
                    onPress={() => openSettings().catch(showErrorToast)}
                />
                <AppButton
                    label="Try again"
                    variant="outline"
                    size="compact"
                    onPress={startLocationUpdates}
                />
            </WrapRow>
        </Callout>
    );
}
