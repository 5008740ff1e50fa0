import type { ReactNode } from 'react';
import RoleHomeScreen from '../../components/layout/RoleHomeScreen';
import MenuPanel from '../../components/overview/MenuPanel';
import WideActionCard from '../../components/ui/WideActionCard';
import { DISMISSAL_SECTION } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';

export default function StaffHomeScreen(): ReactNode {
    return (
        <RoleHomeScreen isWide>
            <WideActionCard
                title="Verify a fetcher"
                subtitle="Scan a pass or enter a PIN"
                icon="qrcode-scan"
                onPress={() => openScreen('Verify')}
            />
            <MenuPanel section={DISMISSAL_SECTION} />
        </RoleHomeScreen>
    );
}
