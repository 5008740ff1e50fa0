import type { ReactNode } from 'react';
import OpenEmergencies from '../../components/emergency/OpenEmergencies';
import RoleHomeScreen from '../../components/layout/RoleHomeScreen';
import AlertsButton from '../../components/notifications/AlertsButton';
import BreakdownPanels from '../../components/overview/BreakdownPanels';
import DayCounts from '../../components/overview/DayCounts';
import LatePickupsCallout from '../../components/overview/LatePickupsCallout';
import MenuPanel from '../../components/overview/MenuPanel';
import UnresolvedDaysCallout from '../../components/overview/UnresolvedDaysCallout';
import SetupProgressCard from '../../components/setup/SetupProgressCard';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WideActionCard from '../../components/ui/WideActionCard';
import { useIdentity } from '../../hooks/use-identity';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { useRoster } from '../../hooks/use-roster';
import { DISMISSAL_SECTION } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import { buildPresenceBreakdowns } from '../../src/utils/rosterCounts';

export default function StaffHomeScreen(): ReactNode {
    const isAdmin = useIdentity().user.role === 'admin';
    const roster = useRoster();
    // The side rail already lists the menu, which leaves its space for more counts.
    const isDeskWidth = useIsDeskWidth();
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
                        {isDeskWidth && rows.length > 0 && (
                            <BreakdownPanels
                                breakdowns={buildPresenceBreakdowns(rows)}
                                minColumnWidth={230}
                            />
                        )}
                    </>
                )}
            </QueryBoundary>
            {!isDeskWidth && <MenuPanel section={DISMISSAL_SECTION} />}
        </RoleHomeScreen>
    );
}
