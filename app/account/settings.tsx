import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import BiometricSwitch from '../../components/account/BiometricSwitch';
import DeletionDialog from '../../components/account/DeletionDialog';
import PrivacyPanel from '../../components/account/PrivacyPanel';
import RolesPanel from '../../components/account/RolesPanel';
import SignOutButton from '../../components/account/SignOutButton';
import TaskScreen from '../../components/layout/TaskScreen';
import NotificationToggles from '../../components/notifications/NotificationToggles';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import TonePill from '../../components/ui/TonePill';
import { useIdentity } from '../../hooks/use-identity';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';

export default function SettingsScreen(): ReactNode {
    const { account, user } = useIdentity();
    const [isDeletionOpen, setIsDeletionOpen] = useState(false);
    return (
        <TaskScreen title="Settings">
            <Panel>
                <ListRow
                    leading={<Avatar name={user.name} photoUrl={user.photoUrl} size={56} />}
                    title={user.name}
                    subtitle={account.email}
                    onPress={() => openScreen('Profile')}
                >
                    <AppText variant="overline">Edit profile</AppText>
                </ListRow>
            </Panel>
            <RolesPanel />
            <NotificationToggles />
            <PrivacyPanel />
            <Panel title="Security and data">
                <BiometricSwitch />
                <ListRow
                    icon="devices"
                    title="Signed-in devices"
                    onPress={() => openScreen('Devices')}
                />
                <ListRow
                    icon="delete-outline"
                    title={user.deletionRequestedAt ? 'Data deletion' : 'Request data deletion'}
                    onPress={() => setIsDeletionOpen(true)}
                >
                    {user.deletionRequestedAt !== null && (
                        <TonePill label="Requested" icon="delete-clock" tone="warning" />
                    )}
                </ListRow>
            </Panel>
            <SignOutButton />
            <AppText variant="caption" color={colors.navy} isCentered>
                {`Bellward ${Constants.expoConfig?.version ?? ''}`}
            </AppText>
            {isDeletionOpen && <DeletionDialog onClose={() => setIsDeletionOpen(false)} />}
        </TaskScreen>
    );
}
