import type { ReactNode } from 'react';
import ImHereCard from '../../components/car-line/ImHereCard';
import GuardianEmergencyAlerts from '../../components/emergency/GuardianEmergencyAlerts';
import RoleHomeScreen from '../../components/layout/RoleHomeScreen';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WideActionCard from '../../components/ui/WideActionCard';
import WardCard from '../../components/wards/WardCard';
import type { Ward } from '../../contract/wards';
import { useWards } from '../../hooks/use-wards';
import { openScreen } from '../../src/navigation/navigate';
import { sortWardsByUrgency } from '../../src/utils/wardOrder';

function renderWards(wards: Ward[]): ReactNode {
    if (wards.length === 0) {
        return (
            <EmptyState
                icon="account-child"
                title="No wards linked yet — ask your school for an invite code."
            />
        );
    }
    return (
        <>
            {sortWardsByUrgency(wards).map((ward) => (
                <WardCard key={ward.id} ward={ward} />
            ))}
            {wards.some((ward) => ward.mayCollect) && (
                <WideActionCard
                    title="Approved fetchers"
                    subtitle="The people and cabs you trust to collect"
                    icon="account-multiple-check"
                    onPress={() => openScreen('Fetchers')}
                />
            )}
        </>
    );
}

export default function GuardianHomeScreen(): ReactNode {
    const wards = useWards();
    return (
        <RoleHomeScreen>
            <GuardianEmergencyAlerts />
            <ImHereCard />
            <QueryBoundary query={wards} subject="your wards">
                {renderWards}
            </QueryBoundary>
        </RoleHomeScreen>
    );
}
