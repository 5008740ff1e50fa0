import type { ReactNode } from 'react';
import OpenEmergencies from '../../components/emergency/OpenEmergencies';
import RoleHomeScreen from '../../components/layout/RoleHomeScreen';
import AlertsButton from '../../components/notifications/AlertsButton';
import DayCounts from '../../components/overview/DayCounts';
import LatePickupsCallout from '../../components/overview/LatePickupsCallout';
import MenuPanel from '../../components/overview/MenuPanel';
import UnresolvedDaysCallout from '../../components/overview/UnresolvedDaysCallout';
import SetupProgressCard from '../../components/setup/SetupProgressCard';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WideActionCard from '../../components/ui/WideActionCard';
import { useIdentity } from '../../hooks/use-identity';
import { useRoster } from '../../hooks/use-roster';
import { DISMISSAL_SECTION } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';

export default function StaffHomeScreen(): ReactNode {
    const isAdmin = useIdentity().user.role === 'admin';
    const roster = useRoster();
    return (
        <RoleHomeScreen isWide headerAction={<AlertsButton />}>
            <OpenEmergencies />
            <SetupProgressCard />
            <WideActionCard
                title="Verify a fetcher"
                subtitle="Scan a pass or enter a PIN"
                icon="qrcode-scan"
                onPress={() => openScreen('Verify')}
            />
            {isAdmin && <UnresolvedDaysCallout />}
            <QueryBoundary query={roster} subject="today’s counts">
                {({ rows }) => (
                    <>
                        <LatePickupsCallout rows={rows} />
                        <DayCounts rows={rows} />
                    </>
                )}
            </QueryBoundary>
            <MenuPanel section={DISMISSAL_SECTION} />
        </RoleHomeScreen>
    );
}
