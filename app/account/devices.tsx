import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import ActionButton from '../../components/ui/ActionButton';
import AppText from '../../components/ui/AppText';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import Pill from '../../components/ui/Pill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { SignedInDevice } from '../../contract/profile';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { listDevices, signOutDevice } from '../../src/services/profileApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';

export default function DevicesScreen(): ReactNode {
    const { account } = useIdentity();
    const { formatDateTime } = useFormatters();
    const query = useApiQuery(listDevices, {});
    const remoteSignOut = useApiMutation(signOutDevice, {
        onSuccess: () => showToast('success', 'That device is signed out.'),
    });

    async function confirmSignOut({ sessionId, name }: SignedInDevice): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Sign out ${name}?`,
            message: 'It loses access at once.',
            confirmLabel: 'Sign out device',
            isDestructive: true,
        });
        if (isConfirmed) remoteSignOut.run({ sessionId });
    }

    function renderDevice(device: SignedInDevice): ReactNode {
        const isCurrent = device.sessionId === account.sessionId;
        const signOutButton = (
            <ActionButton
                label="Sign out"
                accessibilityLabel={`Sign out ${device.name}`}
                variant="dangerOutline"
                size="compact"
                isBusy={remoteSignOut.pendingInput?.sessionId === device.sessionId}
                onPress={() => confirmSignOut(device)}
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
                {isCurrent && <Pill label="This device" icon="check-circle" tone="success" />}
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
