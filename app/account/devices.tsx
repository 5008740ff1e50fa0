import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import AppText from '../../components/ui/AppText';
import ConfirmedActionButton from '../../components/ui/ConfirmedActionButton';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import TonePill from '../../components/ui/TonePill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { SignedInDevice } from '../../contract/profile';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { listDevices, signOutDevice } from '../../src/services/profileApi';
import { showToast } from '../../src/services/toasts';

export default function DevicesScreen(): ReactNode {
    const { account } = useIdentity();
    const { formatDateTime } = useFormatters();
    const query = useApiQuery(listDevices, {});

    function renderDevice(device: SignedInDevice): ReactNode {
        const isCurrent = device.sessionId === account.sessionId;
        const signOutButton = (
            <ConfirmedActionButton
                label="Sign out"
                accessibilityLabel={`Sign out ${device.name}`}
                size="compact"
                confirmation={{
                    title: `Sign out ${device.name}?`,
                    message: 'It loses access at once.',
                    confirmLabel: 'Sign out device',
                    isDestructive: true,
                }}
                action={() => signOutDevice({ sessionId: device.sessionId })}
                onSuccess={() => showToast('success', 'That device is signed out.')}
            />
        );
        return (
            <ListRow
                key={device.sessionId}
                icon="devices"
                title={device.name}
                subtitle={`Since ${formatDateTime(device.signedInAt)}`}
                trailing={!isCurrent && signOutButton}
            >
                {isCurrent && <TonePill label="This device" icon="check-circle" tone="success" />}
            </ListRow>
        );
    }

    return (
        <TaskScreen title="Signed-in devices" overline="Settings">
            <QueryBoundary query={query} subject="your devices">
                {(devices) => (
                    <Panel>
                        <AppText>
                            Sign out any device that you have lost or do not recognise.
                        </AppText>
                        {devices.map(renderDevice)}
                    </Panel>
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
